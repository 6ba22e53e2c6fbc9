import { fetch } from 'expo/fetch';
import { authHeaders, connectionFailure, refusal } from './client';
import { gatewayOrigin } from './gatewayOrigin';

/** Posts to a route that answers with an event stream. Refusals reject as they do for REST calls. */
export async function openStream(
    path: string,
    body: unknown,
    signal: AbortSignal,
): Promise<ReadableStream<Uint8Array>> {
    const auth = authHeaders();
    const response = await fetch(gatewayOrigin + path, {
        method: 'POST',
        headers: { ...auth, 'Content-Type': 'application/json', Accept: 'text/event-stream' },
        body: JSON.stringify(body),
        signal,
    }).catch((error: unknown) => {
        throw signal.aborted ? error : connectionFailure();
    });
    if (!response.ok) throw refusal(response.status, await response.json().catch(() => null), auth);
    if (!response.body) throw connectionFailure();
    return response.body;
}
