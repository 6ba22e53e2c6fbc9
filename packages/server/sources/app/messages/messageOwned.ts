import { and, eq } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import type { MessageRow } from '@/app/messages/messagesOpen';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { conversations, messages } from '@/storage/schema';

export async function messageOwned({ db }: Services, actor: Actor, id: string): Promise<MessageRow> {
    const [row] = await db
        .select({ message: messages })
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(and(eq(messages.id, id), eq(conversations.userId, actor.id)));
    if (!row) throw notFound('Message');
    return row.message;
}
