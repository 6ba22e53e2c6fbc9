import { Agent, type Dispatcher, EnvHttpProxyAgent, fetch as undiciFetch } from 'undici';

/** Without `connections`, each open stream gets a connection of its own. */
const POOL = { connect: { timeout: 10_000 }, keepAliveTimeout: 4_000, headersTimeout: 60_000, bodyTimeout: 60_000 };

export function isLoopback(hostname: string): boolean {
    return /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(hostname);
}

/** Honours HTTP_PROXY, HTTPS_PROXY and NO_PROXY, never proxies loopback, and follows no redirect. */
export function createOutbound(environment: Record<string, string | undefined>): Dispatcher {
    const variable = (name: string): string => environment[name] || environment[name.toUpperCase()] || '';
    // As curl does, take "proxy:3128" to mean http.
    const proxy = (name: string): string => variable(name).replace(/^(?!\w+:\/\/)(?=.)/, 'http://');
    const direct = new Agent(POOL);
    const [httpProxy, httpsProxy] = [proxy('http_proxy'), proxy('https_proxy')];
    if (!httpProxy && !httpsProxy) return direct;

    const proxied = new EnvHttpProxyAgent({ ...POOL, httpProxy, httpsProxy, noProxy: variable('no_proxy') });
    return proxied.compose(
        (dispatch) => (options, handler) =>
            isLoopback(new URL(String(options.origin)).hostname)
                ? direct.dispatch(options, handler)
                : dispatch(options, handler),
    );
}

/** The connections of every call that leaves the gateway. Pass it to undici's `request` as `dispatcher`. */
export const outbound = createOutbound(process.env);

/** `fetch` over those connections. A redirect is returned, not followed. */
export function outboundFetch(url: string | URL, init: RequestInit = {}): Promise<Response> {
    const options = { redirect: 'manual', ...init, dispatcher: outbound } as Parameters<typeof undiciFetch>[1];
    return undiciFetch(url, options) as unknown as Promise<Response>;
}
