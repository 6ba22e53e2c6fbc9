import { randomUUID } from 'node:crypto';
import type { ChatEvent, Stage } from '@gateway/contract';
import { type SQL, sql } from 'drizzle-orm';
import { STOPPED, whileRunning } from '@/app/chat/runningTurns';
import { type Claim, claimRefusal, turnClaim } from '@/app/chat/turnClaim';
import type { Actor } from '@/app/identity/actor';
import { asGatewayError } from '@/asGatewayError';
import type { Services } from '@/services';

/** Where a turn's events go. */
export interface ChatListener {
    dropped: AbortSignal;
    emit(event: ChatEvent): void;
    /** Resolves once the reader has taken what was emitted. */
    caughtUp(signal: AbortSignal): Promise<void>;
}

export type LastEvent = Extract<ChatEvent, { event: 'done' | 'blocked' | 'error' }>;

/** A turn that holds its conversation. */
export interface Turn extends Claim {
    actor: Actor;
    userId: string;
    conversationId: string;
    messageId: string;
    replyId: string;
    signal: AbortSignal;
    listener: ChatListener;
    /** Set by whoever commits `releaseWrite`. */
    isReleased: boolean;
}

export function releaseWrite({ replyId }: Pick<Turn, 'replyId'>): SQL {
    return sql`delete from turns where reply_id = ${replyId}`;
}

export function emitStage({ listener, messageId, replyId }: Turn, stage: Stage): void {
    listener.emit({ event: 'stage', data: { stage, messageId, replyId } });
}

/** Runs `work` as the conversation's only turn, and frees the conversation whatever happens. */
export function turnHold<Result>(
    services: Services,
    actor: Actor,
    ids: { conversationId: string; messageId: string; requestId?: string },
    listener: ChatListener,
    work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
    const key = { ...ids, replyId: randomUUID() };
    return whileRunning(services, key.replyId, listener.dropped, async (signal) => {
        const claim = await turnClaim(services, actor, key);
        if (!claim) throw await claimRefusal(services, actor, key);
        const turn: Turn = { ...claim, ...key, actor, userId: actor.id, signal, listener, isReleased: false };
        try {
            return await work(turn);
        } finally {
            // If this fails too, the lease lapses.
            if (!turn.isReleased) await services.db.execute(releaseWrite(turn)).catch(() => undefined);
        }
    });
}

/** Starts the event stream. From here on, a failure is the stream's last event instead of an HTTP error. */
export async function turnStream(services: Services, turn: Turn, work: () => Promise<LastEvent>): Promise<LastEvent> {
    emitStage(turn, 'scanning');
    try {
        return await work();
    } catch (error) {
        if (turn.signal.reason === STOPPED)
            return { event: 'done', data: { replyId: turn.replyId, status: 'stopped', modelUsed: null } };
        const { code, message } = asGatewayError(turn.signal.reason ?? error, services.log);
        return { event: 'error', data: { code, message } };
    }
}
