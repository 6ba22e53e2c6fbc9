import type { Conversation, ConversationCreate } from '@gateway/contract';
import type { ConversationRow } from '@/app/conversations/conversationOwned';
import { asConversation } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';
import { conversations } from '@/storage/schema';

/** The model and assistant are only preferences here: each turn checks the right to them. */
export async function conversationCreate(
    services: Services,
    actor: Actor,
    choices: ConversationCreate,
): Promise<Conversation> {
    const [row] = await services.db
        .insert(conversations)
        .values({ ...choices, userId: actor.id })
        .returning();
    return asConversation(services, row as ConversationRow);
}
