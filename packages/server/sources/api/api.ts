import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Actor } from '@/app/identity/actor';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** Who may call a route. `insights` is viewers and admins. */
export type Access = 'public' | 'signedIn' | 'insights' | 'admin' | 'apiKey';

declare module 'fastify' {
    interface FastifyContextConfig {
        access?: Access;
    }
    interface FastifyRequest {
        /** Set on every route that isn't public. */
        actor: Actor;
    }
    interface FastifyInstance {
        /** Every route as `METHOD /path`, with who may call it. */
        routeAccess: Map<string, Access>;
    }
}
