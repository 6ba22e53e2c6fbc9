import { ALERT_CHANNEL } from '@gateway/contract';
import { z } from 'zod';
import { outboundFetch } from '@/outbound';
import type { Settings } from '@/settings';

const TIMEOUT_MS = 10_000;

/** A ticket or a receipt. Its `message` repeats the token, so it is never read. */
const outcomeSchema = z.object({
    status: z.enum(['ok', 'error']),
    id: z.string().optional(),
    details: z.object({ error: z.string().optional() }).optional(),
});
export type PushOutcome = z.infer<typeof outcomeSchema>;

export interface PushMessage {
    to: string;
    title: string;
    body: string;
    data: { alertId: string };
}

/** Rejects when a later try may succeed. Gives the refusal when none will. */
async function call<Data>(
    { pushAccessToken }: Settings,
    url: string | URL,
    body: unknown,
    dataSchema: z.ZodType<Data>,
): Promise<{ data: Data } | { refusal: PushOutcome }> {
    const response = await outboundFetch(url, {
        method: 'POST',
        headers: {
            'content-type': 'application/json',
            ...(pushAccessToken && { authorization: `Bearer ${pushAccessToken}` }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = z.object({ data: dataSchema }).safeParse(await response.json().catch(() => undefined));
    if (response.status === 429 || response.status >= 500)
        throw new Error(`The push service answered ${response.status}`);
    return reply.data ?? { refusal: { status: 'error', details: { error: `HTTP ${response.status}` } } };
}

/** Expo answers a lone message in another shape, so even one goes in an array. */
export async function pushSend(settings: Settings, message: PushMessage): Promise<PushOutcome> {
    const messages = [{ ...message, priority: 'high', sound: 'default', channelId: ALERT_CHANNEL }];
    const reply = await call(settings, settings.pushUrl, messages, z.tuple([outcomeSchema]));
    return 'data' in reply ? reply.data[0] : reply.refusal;
}

/** What Apple or Google said, or nothing if that isn't known yet. */
export async function pushReceipt(settings: Settings, ticketId: string): Promise<PushOutcome | undefined> {
    const url = new URL('getReceipts', settings.pushUrl);
    const reply = await call(settings, url, { ids: [ticketId] }, z.record(z.string(), outcomeSchema));
    return 'data' in reply ? reply.data[ticketId] : reply.refusal;
}
