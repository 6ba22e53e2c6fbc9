import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { conversations } from '@/storage/schema';

export type ConversationRow = typeof conversations.$inferSelect;

export function ownedBy(actor: Actor): SQL | undefined {
    return and(eq(conversations.userId, actor.id), isNull(conversations.deletedAt));
}

export async function conversationOwned({ db }: Services, actor: Actor, id: string): Promise<ConversationRow> {
    const [row] = await db
        .select()
        .from(conversations)
        .where(and(eq(conversations.id, id), ownedBy(actor)));
    if (!row) throw notFound('Conversation');
    return row;
}
