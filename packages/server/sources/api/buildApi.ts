import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { addSecurityHeaders } from '@/api/addSecurityHeaders';
import type { Api } from '@/api/api';
import { asRefusal } from '@/api/asRefusal';
import { enforceAccess } from '@/api/enforceAccess';
import { openApiRoutes } from '@/api/openApiRoutes';
import { ROUTES } from '@/api/routes';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';

export async function buildApi(services: Services): Promise<Api> {
    function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
        const { status, code, message, options } = asRefusal(error, services.log);
        if (options.retryAfterSeconds) reply.header('retry-after', options.retryAfterSeconds);
        // OpenAI's clients retry every 5xx unless told, and a 502 is a provider's permanent refusal.
        if (status === 502) reply.header('x-should-retry', 'false');
        // They also read `type` and `param`.
        const openAiFields = request.url.startsWith('/v1/') && {
            type: status < 500 ? 'invalid_request_error' : 'server_error',
            param: null,
        };
        reply.code(status).send({ error: { code, message, ...openAiFields } });
    }

    // Fastify's own logger stays off: it would write addresses, which can hold search words.
    const api = Fastify({
        exposeHeadRoutes: false,
        routerOptions: { maxParamLength: 800 },
        frameworkErrors: refuse,
        requestTimeout: 300_000,
        // While it drains, routes answer in the usual way until their connection closes.
        return503OnClosing: false,
    }).withTypeProvider<ZodTypeProvider>();
    api.setValidatorCompiler(validatorCompiler);
    api.setSerializerCompiler(serializerCompiler);
    api.setErrorHandler(refuse);
    api.setNotFoundHandler((request, reply) => refuse(notFound('Route'), request, reply));
    await addSecurityHeaders(api);
    enforceAccess(api, services);
    await openApiRoutes(api);
    for (const addRoutes of ROUTES) await addRoutes(api, services);
    return api;
}
