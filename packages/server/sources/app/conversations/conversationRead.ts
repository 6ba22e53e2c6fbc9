import type { Conversation } from '@gateway/contract';
import { conversationOwned } from '@/app/conversations/conversationOwned';
import { asConversation } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import { policyCurrent } from '@/app/policy/policyCurrent';
import type { Services } from '@/services';

export async function conversationRead(services: Services, actor: Actor, id: string): Promise<Conversation> {
    const [row, policy] = await Promise.all([conversationOwned(services, actor, id), policyCurrent(services)]);
    return asConversation(services, row, policy);
}
