import { setTimeout as sleep } from 'node:timers/promises';
import { eq, inArray } from 'drizzle-orm';
import { memoryForget } from '@/app/chat/conversationMemory';
import { turnClaim } from '@/app/chat/turnClaim';
import { turnStopWhere } from '@/app/chat/turnStop';
import { conversationOwned } from '@/app/conversations/conversationOwned';
import { filesDiscardWrite } from '@/app/files/filesDiscard';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';
import { attachments, conversations, messages, submissions, turns } from '@/storage/schema';
import { writeTogether } from '@/storage/writeTogether';

/** Deletes a conversation's messages, originals and attachments at once, leaving only the fact that it existed. */
export async function conversationDelete(services: Services, actor: Actor, id: string): Promise<void> {
    const { db } = services;
    // A running turn would write to it afterwards, so it is stopped and waited out. A dead instance's lease lapses.
    while (!(await turnClaim(services, actor, { conversationId: id, replyId: crypto.randomUUID() }))) {
        await conversationOwned(services, actor, id);
        await turnStopWhere(services, eq(turns.conversationId, id));
        await sleep(100);
    }
    memoryForget(services, id);
    const messageIds = db.select({ id: messages.id }).from(messages).where(eq(messages.conversationId, id));
    const attached = await db
        .select({ fileId: attachments.fileId })
        .from(attachments)
        .where(inArray(attachments.messageId, messageIds));
    await writeTogether(db, [
        db.delete(messages).where(eq(messages.conversationId, id)).getSQL(),
        db.delete(submissions).where(eq(submissions.conversationId, id)).getSQL(),
        db.delete(turns).where(eq(turns.conversationId, id)).getSQL(),
        filesDiscardWrite(attached.map(({ fileId }) => fileId)),
        db
            .update(conversations)
            .set({ deletedAt: new Date(), maskedTitle: null, restoredTitle: null, titleExpiresAt: null, counters: {} })
            .where(eq(conversations.id, id))
            .getSQL(),
    ]);
}
