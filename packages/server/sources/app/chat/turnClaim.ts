import { and, eq, sql } from 'drizzle-orm';
import { conversationOwned } from '@/app/conversations/conversationOwned';
import type { Actor } from '@/app/identity/actor';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { executePrepared } from '@/storage/executePrepared';
import { submissions } from '@/storage/schema';

export const LEASE_END = sql`now() + interval '15 seconds'`;

export interface TurnKey {
    conversationId: string;
    replyId: string;
    requestId?: string;
}

export type Claim = { revision: number; counters: Record<string, number>; isTitled: boolean };

/** Takes the conversation for one turn, unless it isn't the actor's, is busy, or has had this request before. */
export async function turnClaim(
    { db }: Services,
    actor: Actor,
    { conversationId, replyId, requestId }: TurnKey,
): Promise<Claim | undefined> {
    const [claim] = await executePrepared<Claim>(
        db,
        sql`
        with claimed as (
            insert into turns (conversation_id, reply_id, user_id, lease_ends_at)
            select id, ${replyId}, user_id, ${LEASE_END} from conversations
            where id = ${conversationId} and user_id = ${actor.id} and deleted_at is null
                and not exists (select from submissions where conversation_id = id and request_id = ${requestId ?? null})
            on conflict (conversation_id) do update
                set reply_id = excluded.reply_id, lease_ends_at = excluded.lease_ends_at, stop_requested = false
                where turns.lease_ends_at < now()
            returning conversation_id
        )
        update conversations set revision = revision + 1 from claimed where id = claimed.conversation_id
        returning revision, counters, is_titled as "isTitled"`,
    );
    return claim;
}

/** Why `turnClaim` failed. */
export async function claimRefusal(
    services: Services,
    actor: Actor,
    { conversationId, requestId }: TurnKey,
): Promise<GatewayError> {
    await conversationOwned(services, actor, conversationId);
    const isRepeat = and(eq(submissions.conversationId, conversationId), eq(submissions.requestId, requestId ?? ''));
    return (await services.db.$count(submissions, isRepeat)) > 0
        ? new GatewayError(409, 'repeated_request', 'This request was already received')
        : new GatewayError(
              409,
              'turn_running',
              'A reply is still being written in this conversation. Stop it, or wait for it.',
          );
}
