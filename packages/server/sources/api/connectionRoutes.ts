import {
    connectionCreateSchema,
    connectionSchema,
    connectionSettingsSchema,
    connectionUpdateSchema,
    idParamsSchema,
    pageSchema,
    sourceSchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { connectionDelete, connectionSyncNow, connectionUpdate } from '@/app/knowledge/connectionChange';
import { connectionCreate } from '@/app/knowledge/connectionCreate';
import { connectionSettingsGet, connectionSettingsUpdate } from '@/app/knowledge/connectionSettings';
import { connectionsList } from '@/app/knowledge/connectionsList';
import { sourceOpen } from '@/app/knowledge/sourceOpen';
import type { Services } from '@/services';

const config = { access: 'admin' } as const;
const signedIn = { access: 'signedIn' } as const;
const params = idParamsSchema;
const response = { 200: connectionSchema };

export function connectionRoutes(api: Api, services: Services): void {
    api.get(
        '/connections',
        {
            config: signedIn,
            schema: {
                summary: 'The connections that you may search; for admins, all',
                response: { 200: pageSchema(connectionSchema) },
            },
        },
        async ({ actor }) => ({ items: await connectionsList(services, actor), nextCursor: null }),
    );

    api.post(
        '/connections',
        { config, schema: { summary: 'Add a connection and sync it', body: connectionCreateSchema, response } },
        ({ actor, body }) => connectionCreate(services, actor, body),
    );

    api.patch(
        '/connections/:id',
        {
            config,
            schema: {
                summary: 'Rename, disable or enable a connection',
                params,
                body: connectionUpdateSchema,
                response,
            },
        },
        (request) => connectionUpdate(services, request.actor, request.params.id, request.body),
    );

    api.get(
        '/connections/:id/settings',
        {
            config,
            schema: {
                summary: "A connection's settings, without its secret",
                params,
                response: { 200: connectionSettingsSchema },
            },
        },
        (request) => connectionSettingsGet(services, request.params.id),
    );

    api.put(
        '/connections/:id/settings',
        {
            config,
            schema: {
                summary: "Replace a connection's name, settings and mapping, and sync it",
                params,
                body: connectionSettingsSchema,
                response,
            },
        },
        (request) => connectionSettingsUpdate(services, request.actor, request.params.id, request.body),
    );

    api.post(
        '/connections/:id/sync',
        { config, schema: { summary: 'Sync a connection now', params, response } },
        (request) => connectionSyncNow(services, request.actor, request.params.id),
    );

    api.delete(
        '/connections/:id',
        { config, schema: { summary: 'Remove a connection, with all that was indexed from it', params } },
        async (request, reply) => {
            await connectionDelete(services, request.actor, request.params.id);
            return reply.code(204).send();
        },
    );

    api.get(
        '/sources/:id',
        {
            config: signedIn,
            schema: { summary: 'The document of a cited passage', params, response: { 200: sourceSchema } },
        },
        (request) => sourceOpen(services, request.actor, request.params.id),
    );
}
