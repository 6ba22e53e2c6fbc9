import {
    accessSchema,
    accessUpdateSchema,
    modelCreateSchema,
    modelDetailSchema,
    modelIdSchema,
    modelSchema,
    modelUpdateSchema,
    pageSchema,
} from '@gateway/contract';
import { z } from 'zod';
import type { Api } from '@/api/api';
import { accessGet, accessUpdate } from '@/app/models/access';
import { modelCreate } from '@/app/models/modelCreate';
import { modelDelete } from '@/app/models/modelDelete';
import { modelsAllowed } from '@/app/models/modelsAllowed';
import { modelUpdate } from '@/app/models/modelUpdate';
import type { Services } from '@/services';

const config = { access: 'admin' } as const;
const params = z.object({ id: modelIdSchema });

export function modelRoutes(api: Api, services: Services): void {
    api.get(
        '/models',
        {
            config: { access: 'signedIn' },
            schema: { summary: 'The models that you may use', response: { 200: pageSchema(modelSchema) } },
        },
        async ({ actor }) => ({ items: await modelsAllowed(services, actor), nextCursor: null }),
    );

    api.post(
        '/models',
        { config, schema: { summary: 'Add a model', body: modelCreateSchema, response: { 200: modelDetailSchema } } },
        ({ actor, body }) => modelCreate(services, actor, body),
    );

    api.patch(
        '/models/:id',
        {
            config,
            schema: {
                summary: 'Edit, disable or enable a model',
                params,
                body: modelUpdateSchema,
                response: { 200: modelDetailSchema },
            },
        },
        ({ actor, params: { id }, body }) => modelUpdate(services, actor, id, body),
    );

    api.delete('/models/:id', { config, schema: { summary: 'Remove a model', params } }, async (request, reply) => {
        await modelDelete(services, request.actor, request.params.id);
        return reply.code(204).send();
    });

    api.get(
        '/access',
        { config, schema: { summary: 'Every model and connection, with its groups', response: { 200: accessSchema } } },
        () => accessGet(services),
    );

    api.put(
        '/access',
        {
            config,
            schema: {
                summary: 'Set the groups of the models and connections named',
                body: accessUpdateSchema,
                response: { 200: accessSchema },
            },
        },
        ({ actor, body }) => accessUpdate(services, actor, body),
    );
}
