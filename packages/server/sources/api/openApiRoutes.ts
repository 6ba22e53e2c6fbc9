import swagger from '@fastify/swagger';
import { chatEventSchemas, errorReplySchema } from '@gateway/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Access, Api } from '@/api/api';
import { installedVersion } from '@/paths';

const AUDIENCES: Record<Access, string> = {
    public: 'Open to anyone.',
    signedIn: 'Needs a session.',
    insights: 'For viewers and admins.',
    admin: 'For admins.',
    apiKey: 'Needs an API key.',
};

/** Serves the OpenAPI document of every route that is added after it, made from the routes' own schemas. */
export async function openApiRoutes(api: Api): Promise<void> {
    const shapes = [
        ['Error', errorReplySchema] as const,
        ...Object.entries(chatEventSchemas).map(([name, schema]) => [`ChatEvent.${name}`, schema] as const),
    ];
    await api.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'AI Gateway', version: installedVersion() },
            components: {
                securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
                schemas: Object.fromEntries(shapes.map(([name, schema]) => [name, z.toJSONSchema(schema) as object])),
            },
        },
        transform(input) {
            const { url, schema } = jsonSchemaTransform(input);
            const access = input.route.config?.access ?? 'public';
            return {
                url,
                schema: {
                    ...schema,
                    description: AUDIENCES[access],
                    security: access === 'public' ? [] : [{ bearer: [] }],
                },
            };
        },
    });
    api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () => api.swagger());
}
