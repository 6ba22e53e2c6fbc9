import type { Role } from '@gateway/contract';
import type { Access, Api } from '@/api/api';
import { apiKeyAuthenticate, sessionAuthenticate } from '@/app/identity/authenticate';
import { forbidden, GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

const ROLES_ALLOWED: Partial<Record<Access, Role[]>> = { admin: ['admin'], insights: ['admin', 'viewer'] };

/** Checks each route's `config.access` before its body is read. A route without one stops the start. */
export function enforceAccess(api: Api, services: Services): void {
    api.decorateRequest('actor');
    api.decorate('routeAccess', new Map());
    api.addHook('onRoute', ({ method, url, config }) => {
        if (!config?.access) throw new Error(`${method} ${url} doesn't say who may call it`);
        for (const name of [method].flat()) api.routeAccess.set(`${name} ${url}`, config.access);
    });

    api.addHook('onRequest', async (request) => {
        const { access = 'public' } = request.routeOptions.config;
        if (access === 'public') return;
        const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
        const authenticate = access === 'apiKey' ? apiKeyAuthenticate : sessionAuthenticate;
        const actor = token && (await authenticate(services, token));
        if (!actor) {
            throw access === 'apiKey'
                ? new GatewayError(
                      401,
                      'invalid_api_key',
                      'This API key is unknown, revoked or lapsed. Sign in to the app to renew or replace it.',
                  )
                : new GatewayError(401, 'no_session', 'Sign in to continue');
        }
        if (ROLES_ALLOWED[access]?.includes(actor.role) === false) throw forbidden("Your role doesn't allow this");
        request.actor = actor;
    });
}
