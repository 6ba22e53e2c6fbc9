import type { HistoryItem } from '@/app/chat/conversationMemory';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { GatewayError } from '@/gatewayError';

const MESSAGE_OVERHEAD_TOKENS = 5;
const NOTE_TOKENS = 150;

/** The tokens that a request may take, leaving room for the placeholder note and a reply. */
export function inputRoom({ contextTokens }: StoredModel): number {
    return contextTokens - NOTE_TOKENS - Math.min(4_096, Math.floor(contextTokens / 4));
}

export function tooLongFor({ displayName }: StoredModel): GatewayError {
    const message = `This message and what comes with it are too long for ${displayName}. Shorten it, choose a larger model, or add the file to an assistant, which searches it.`;
    return new GatewayError(413, 'too_long', message);
}

/** With OpenAI's status and code, on which its clients shorten their history. */
export function apiTooLongFor({ displayName }: StoredModel): GatewayError {
    const message = `The request is too long for the context of ${displayName}. Shorten it, or choose a larger model.`;
    return new GatewayError(400, 'context_length_exceeded', message);
}

/** The newest whole turns that fit in `room`. */
export function newestTurns(history: readonly HistoryItem[], room: number): readonly HistoryItem[] {
    let start = history.length;
    let used = 0;
    for (let at = history.length - 1; at >= 0; at--) {
        const { role, text } = history[at] as HistoryItem;
        used += text.tokens + MESSAGE_OVERHEAD_TOKENS;
        if (used > room) break;
        if (role === 'user') start = at;
    }
    return history.slice(start);
}
