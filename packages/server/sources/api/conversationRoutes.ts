import {
    conversationCreateSchema,
    conversationQuerySchema,
    conversationSchema,
    conversationUpdateSchema,
    idParamsSchema,
    messageSchema,
    modelViewSchema,
    originalsSchema,
    pageQuerySchema,
    pageSchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { conversationCreate } from '@/app/conversations/conversationCreate';
import { conversationDelete } from '@/app/conversations/conversationDelete';
import { conversationRead } from '@/app/conversations/conversationRead';
import { conversationsList } from '@/app/conversations/conversationsList';
import { conversationUpdate } from '@/app/conversations/conversationUpdate';
import { messageModelView } from '@/app/messages/messageModelView';
import { messageOriginals } from '@/app/messages/messageOriginals';
import { messagesList } from '@/app/messages/messagesList';
import type { Services } from '@/services';

const config = { access: 'signedIn' } as const;
const params = idParamsSchema;
const response = { 200: conversationSchema };

export function conversationRoutes(api: Api, services: Services): void {
    api.post(
        '/conversations',
        { config, schema: { summary: 'Start a conversation', body: conversationCreateSchema, response } },
        (request) => conversationCreate(services, request.actor, request.body),
    );

    api.get(
        '/conversations',
        {
            config,
            schema: {
                summary: 'List or search your conversations',
                querystring: conversationQuerySchema,
                response: { 200: pageSchema(conversationSchema) },
            },
        },
        (request) => conversationsList(services, request.actor, request.query),
    );

    api.get('/conversations/:id', { config, schema: { summary: 'Read a conversation', params, response } }, (request) =>
        conversationRead(services, request.actor, request.params.id),
    );

    api.patch(
        '/conversations/:id',
        {
            config,
            schema: {
                summary: 'Rename a conversation, or change its choices',
                params,
                body: conversationUpdateSchema,
                response,
            },
        },
        (request) => conversationUpdate(services, request.actor, request.params.id, request.body),
    );

    api.delete(
        '/conversations/:id',
        { config, schema: { summary: 'Delete a conversation and its originals', params } },
        async (request, reply) => {
            await conversationDelete(services, request.actor, request.params.id);
            return reply.code(204).send();
        },
    );

    api.get(
        '/conversations/:id/messages',
        {
            config,
            schema: {
                summary: 'Read its newest messages, oldest first',
                params,
                querystring: pageQuerySchema,
                response: { 200: pageSchema(messageSchema) },
            },
        },
        (request) => messagesList(services, request.actor, request.params.id, request.query),
    );

    api.get(
        '/messages/:id/originals',
        {
            config,
            schema: { summary: "Read what a message's placeholders hide", params, response: { 200: originalsSchema } },
        },
        (request) => messageOriginals(services, request.actor, request.params.id),
    );

    api.get(
        '/messages/:id/model-view',
        { config, schema: { summary: 'Read a turn as the model saw it', params, response: { 200: modelViewSchema } } },
        (request) => messageModelView(services, request.actor, request.params.id),
    );
}
