import { and, eq, type SQL } from 'drizzle-orm';
import { STOP_TOPIC } from '@/app/chat/runningTurns';
import type { Actor } from '@/app/identity/actor';
import { messageOwned } from '@/app/messages/messageOwned';
import type { Services } from '@/services';
import { turns } from '@/storage/schema';

/** Asks whichever instance runs the turn to stop it, and says whether there was one. */
export async function turnStopWhere({ db, notifier }: Services, which: SQL | undefined): Promise<boolean> {
    const [turn] = await db
        .update(turns)
        .set({ stopRequested: true })
        .where(which)
        .returning({ replyId: turns.replyId });
    if (turn) notifier.publish(STOP_TOPIC, turn.replyId);
    return turn !== undefined;
}

/** Stopping one's own reply after it has ended does nothing. */
export async function turnStop(services: Services, actor: Actor, replyId: string): Promise<void> {
    const wasRunning = await turnStopWhere(services, and(eq(turns.replyId, replyId), eq(turns.userId, actor.id)));
    if (!wasRunning) await messageOwned(services, actor, replyId);
}
