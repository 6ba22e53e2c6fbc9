import { type Message, MODEL_FORBIDDEN } from '@gateway/contract';
import { invalidateConversations } from '@/gateway/conversations';
import { refreshProfile } from '@/gateway/profile';
import { useSessionStore } from '@/state/sessionStore';
import { type ChatState, type Outgoing, updateChat } from './chatStore';
import { putBack } from './outgoing';
import { type EndedTurn, streamTurn, type TurnRequest } from './streamTurn';
import { refreshThread } from './thread';
import { beginTurn } from './turn';

/** Refusals that the same message would meet again. */
const FINAL_STATUSES = [400, 403, 404, 413];
const FINAL_CODES = ['too_long', MODEL_FORBIDDEN.code];

/** Runs one turn. Whatever the gateway doesn't keep of `outgoing` goes back to the composer. */
export async function runTurn(
    conversationId: string,
    prompt: Message,
    request: TurnRequest,
    outgoing?: Outgoing,
): Promise<void> {
    const ended = await streamTurn(conversationId, beginTurn(prompt), request);
    const { turn } = ended;
    if (outgoing && !turn.isStored) putBack(conversationId, outgoing);
    // The gateway deletes a blocked prompt's files.
    if (outgoing && turn.prompt.status === 'blocked') putBack(conversationId, { ...outgoing, attachments: [] });
    if (!useSessionStore.getState().session) return;

    const isPending = turn.prompt.status === 'pending';
    updateChat(conversationId, {
        turn: turn.isStored ? turn : undefined,
        endedAt: Date.now(),
        review: isPending && turn.warning ? { warning: turn.warning, outgoing } : undefined,
        problem: problemOf(ended, request),
        needsModel: turn.reply.error?.code === MODEL_FORBIDDEN.code,
    });
    await Promise.all([refreshThread(conversationId), invalidateConversations(), refreshProfile()]);
}

function problemOf({ turn, refusedWith = 0 }: EndedTurn, request: TurnRequest): ChatState['problem'] {
    const { error } = turn.reply;
    if (turn.isStored || !error) return undefined;
    const isFinal = FINAL_STATUSES.includes(refusedWith) || FINAL_CODES.includes(error.code);
    return { ...error, canResend: request.path === '/chat' && !isFinal };
}
