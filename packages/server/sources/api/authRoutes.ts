import {
    authExchangeSchema,
    authInfoSchema,
    authResolvedSchema,
    authResolveSchema,
    signedInSchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { sessionEnd } from '@/app/identity/sessions';
import { signInExchange } from '@/app/identity/signInExchange';
import { signInResolve } from '@/app/identity/signInResolve';
import type { Services } from '@/services';

const config = { access: 'public' } as const;

export function authRoutes(api: Api, services: Services): void {
    const { tenant } = services;

    api.get(
        '/auth/info',
        { config, schema: { summary: 'Whether this is the demo', response: { 200: authInfoSchema } } },
        async () => ({
            demoDomain: tenant.isDemo ? tenant.domain : null,
        }),
    );

    api.post(
        '/auth/resolve',
        {
            config,
            schema: {
                summary: 'Find the identity provider of a domain',
                body: authResolveSchema,
                response: { 200: authResolvedSchema },
            },
        },
        ({ body, host }) => signInResolve(services, body.domain, host),
    );

    api.post(
        '/auth/exchange',
        {
            config,
            schema: {
                summary: "Trade the identity provider's answer for a session",
                body: authExchangeSchema,
                response: { 200: signedInSchema },
            },
        },
        ({ body }) => signInExchange(services, body),
    );

    api.post(
        '/auth/sign-out',
        { config: { access: 'signedIn' }, schema: { summary: 'End this session' } },
        async ({ headers }, reply) => {
            await sessionEnd(services, headers.authorization?.split(' ').at(-1) ?? '');
            return reply.code(204).send();
        },
    );
}
