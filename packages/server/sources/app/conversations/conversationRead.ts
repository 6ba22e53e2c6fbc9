import type { Conversation } from '@gateway/contract';
import { conversationOwned } from '@/app/conversations/conversationOwned';
import { asConversation } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import { cacheableText } from '@/app/policy/cacheableText';
import type { Services } from '@/services';

export async function conversationRead(services: Services, actor: Actor, id: string): Promise<Conversation> {
    const row = await conversationOwned(services, actor, id);
    return asConversation(services, row, await cacheableText(services, [row.id]));
}
