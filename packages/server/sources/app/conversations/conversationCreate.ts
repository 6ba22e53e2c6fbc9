import type { Conversation, ConversationCreate } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import type { ConversationRow } from '@/app/conversations/conversationOwned';
import { asConversation } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import { perInstance, type Services } from '@/services';
import { conversations } from '@/storage/schema';

const insertion = perInstance(({ db }) =>
    db
        .insert(conversations)
        .values({
            userId: sql.placeholder('userId'),
            modelId: sql.placeholder('modelId'),
            assistantId: sql.placeholder('assistantId'),
            useCompanyData: sql.placeholder('useCompanyData'),
        })
        .returning()
        .prepare('conversation_create'),
);

/** The model and assistant are only preferences here: each turn checks the right to them. */
export async function conversationCreate(
    services: Services,
    actor: Actor,
    choices: ConversationCreate,
): Promise<Conversation> {
    const { modelId = null, assistantId = null, useCompanyData = false } = choices;
    const [row] = await insertion(services).execute({ userId: actor.id, modelId, assistantId, useCompanyData });
    return asConversation(services, row as ConversationRow);
}
