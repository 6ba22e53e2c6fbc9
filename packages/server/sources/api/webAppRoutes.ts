import fastifyStatic from '@fastify/static';
import type { Api } from '@/api/api';
import type { Services } from '@/services';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

/** The web build. Its files have a hash in their names; every other address is a screen. */
export async function webAppRoutes(api: Api, { settings }: Services): Promise<void> {
    await api.register(fastifyStatic, { root: settings.webDir, serve: false, dotfiles: 'allow' });

    api.get('/', options, (_, reply) => reply.redirect('/app'));
    api.get('/app', options, (_, reply) => reply.sendFile('index.html'));
    api.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) => {
        if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
        return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html');
    });
}
