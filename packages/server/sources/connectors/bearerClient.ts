import { z } from 'zod';
import type { Reply, SourceHttp } from '@/connectors/sourceHttp';

const grantSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });
const RENEW_EARLY_MS = 60_000;

export type BearerGet = (url: string, headers?: Record<string, string>) => Promise<Reply>;

/** GETs from `origin` with an OAuth token, which is renewed when it is about to expire or is refused. */
export function bearerClient(
    http: SourceHttp,
    origin: string,
    grant: { url: string; form(): Promise<Record<string, string>> },
): BearerGet {
    let token = { value: '', renewAt: 0 };
    let renewal: Promise<void> | undefined;

    async function renew(): Promise<void> {
        const reply = await http.send(grant.url, async () => ({
            method: 'POST',
            body: new URLSearchParams(await grant.form()),
        }));
        const { access_token, expires_in } = http.json(reply, grantSchema);
        token = { value: access_token, renewAt: Date.now() + expires_in * 1_000 - RENEW_EARLY_MS };
    }

    async function current(): Promise<string> {
        if (Date.now() >= token.renewAt) {
            renewal ??= renew().finally(() => {
                renewal = undefined;
            });
            await renewal;
        }
        return token.value;
    }

    return async (url, headers) => {
        // Paging links come from the service, and the token must go nowhere else.
        if (!url.startsWith(`${origin}/`)) throw http.garbled();
        let used = '';
        const prepare = async (): Promise<RequestInit> => {
            used = await current();
            return { headers: { ...headers, authorization: `Bearer ${used}` } };
        };
        const reply = await http.send(url, prepare);
        if (reply.status !== 401) return reply;
        if (token.value === used) token.renewAt = 0;
        return http.send(url, prepare);
    };
}
