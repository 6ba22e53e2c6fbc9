import { assistantInputSchema, assistantSchema, idParamsSchema, pageSchema } from '@gateway/contract';
import type { Api } from '@/api/api';
import { assistantCreate, assistantDelete, assistantUpdate } from '@/app/assistants/assistantSave';
import { assistantGet, assistantsList } from '@/app/assistants/assistantsList';
import type { Services } from '@/services';

const config = { access: 'signedIn' } as const;
const params = idParamsSchema;
const body = assistantInputSchema;
const response = { 200: assistantSchema };

export function assistantRoutes(api: Api, services: Services): void {
    api.get(
        '/assistants',
        {
            config,
            schema: {
                summary: 'Your assistants, and those shared with you',
                response: { 200: pageSchema(assistantSchema) },
            },
        },
        async ({ actor }) => ({ items: await assistantsList(services, actor), nextCursor: null }),
    );

    api.post('/assistants', { config, schema: { summary: 'Create an assistant', body, response } }, (request) =>
        assistantCreate(services, request.actor, request.body),
    );

    api.get('/assistants/:id', { config, schema: { summary: 'One assistant', params, response } }, (request) =>
        assistantGet(services, request.actor, request.params.id),
    );

    api.put(
        '/assistants/:id',
        { config, schema: { summary: 'Change one of your assistants', params, body, response } },
        (request) => assistantUpdate(services, request.actor, request.params.id, request.body),
    );

    api.delete(
        '/assistants/:id',
        { config, schema: { summary: 'Delete one of your assistants, with its files', params } },
        async (request, reply) => {
            await assistantDelete(services, request.actor, request.params.id);
            return reply.code(204).send();
        },
    );
}
