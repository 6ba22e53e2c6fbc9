import {
    apiKeyCreatedSchema,
    apiKeyCreateSchema,
    apiKeySchema,
    groupSchema,
    idParamsSchema,
    pageSchema,
    profileSchema,
    profileUpdateSchema,
    userIdSchema,
    userQuerySchema,
    userSchema,
    userUpdateSchema,
} from '@gateway/contract';
import { z } from 'zod';
import type { Api } from '@/api/api';
import { apiKeyCreate, apiKeyRevoke, apiKeysList } from '@/app/identity/apiKeys';
import { groupsList } from '@/app/identity/groups';
import { profileGet, profileUpdate } from '@/app/identity/profile';
import { userSetDisabled, usersList } from '@/app/identity/users';
import type { Services } from '@/services';

const signedIn = { access: 'signedIn' } as const;
const admin = { access: 'admin' } as const;

export function userRoutes(api: Api, services: Services): void {
    api.get(
        '/me',
        { config: signedIn, schema: { summary: 'Your profile', response: { 200: profileSchema } } },
        ({ actor }) => profileGet(services, actor),
    );

    api.patch(
        '/me',
        {
            config: signedIn,
            schema: { summary: 'Change your theme', body: profileUpdateSchema, response: { 200: profileSchema } },
        },
        ({ actor, body }) => profileUpdate(services, actor, body.theme),
    );

    api.get(
        '/groups',
        {
            config: signedIn,
            schema: { summary: "The organisation's groups", response: { 200: pageSchema(groupSchema) } },
        },
        async () => ({ items: await groupsList(services), nextCursor: null }),
    );

    api.get(
        '/users',
        {
            config: admin,
            schema: {
                summary: 'Everyone who has signed in',
                querystring: userQuerySchema,
                response: { 200: pageSchema(userSchema) },
            },
        },
        ({ query }) => usersList(services, query),
    );

    api.patch(
        '/users/:id',
        {
            config: admin,
            schema: {
                summary: 'Disable or enable a user',
                params: z.object({ id: userIdSchema }),
                body: userUpdateSchema,
                response: { 200: userSchema },
            },
        },
        ({ actor, params, body }) => userSetDisabled(services, actor, params.id, body.disabled),
    );

    api.get(
        '/api-keys',
        { config: signedIn, schema: { summary: 'Your API keys', response: { 200: pageSchema(apiKeySchema) } } },
        async ({ actor }) => ({ items: await apiKeysList(services, actor), nextCursor: null }),
    );

    api.post(
        '/api-keys',
        {
            config: signedIn,
            schema: {
                summary: 'Create an API key, which is shown once',
                body: apiKeyCreateSchema,
                response: { 200: apiKeyCreatedSchema },
            },
        },
        ({ actor, body }) => apiKeyCreate(services, actor, body.name),
    );

    api.delete(
        '/api-keys/:id',
        { config: signedIn, schema: { summary: 'Revoke one of your API keys', params: idParamsSchema } },
        async ({ actor, params }, reply) => {
            await apiKeyRevoke(services, actor, params.id);
            return reply.code(204).send();
        },
    );
}
