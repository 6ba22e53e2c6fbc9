import helmet from '@fastify/helmet';
import type { Api } from '@/api/api';

/** No CORS header is ever sent, so only the gateway's own origin can read a reply in a browser. */
export async function addSecurityHeaders(api: Api): Promise<void> {
    await api.register(helmet, {
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'none'"],
                scriptSrc: ["'self'"],
                // React Native for Web writes its styles at run time.
                styleSrc: ["'self'", "'unsafe-inline'"],
                imgSrc: ["'self'", 'data:'],
                fontSrc: ["'self'"],
                connectSrc: ["'self'"],
                baseUri: ["'none'"],
                formAction: ["'self'"],
                frameAncestors: ["'none'"],
            },
        },
        xFrameOptions: { action: 'deny' },
        strictTransportSecurity: { includeSubDomains: false },
    });
    // Replies hold restored values, which must stay out of a browser's or phone's disk cache.
    api.addHook('onRequest', (_request, reply, done) => {
        reply.header('cache-control', 'no-store');
        done();
    });
}
