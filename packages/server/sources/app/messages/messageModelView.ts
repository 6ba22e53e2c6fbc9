import type { ModelView } from '@gateway/contract';
import { outgoingText } from '@gateway/guard';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { messageOwned } from '@/app/messages/messageOwned';
import { messagesOpen } from '@/app/messages/messagesOpen';
import { attachmentsOf, bodyOf } from '@/app/messages/openMessage';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { messages } from '@/storage/schema';

/** The turn that a message belongs to, as the model saw and wrote it. */
export async function messageModelView(services: Services, actor: Actor, id: string): Promise<ModelView> {
    const row = await messageOwned(services, actor, id);
    const isPrompt = row.role === 'user';
    const neighbours = await services.db
        .select()
        .from(messages)
        .where(
            and(eq(messages.conversationId, row.conversationId), (isPrompt ? gt : lt)(messages.position, row.position)),
        )
        .orderBy(isPrompt ? messages.position : desc(messages.position))
        .limit(1);
    const turn = await messagesOpen(services, [row, ...neighbours.filter(({ role }) => role !== row.role)], {
        withContent: true,
    });
    const prompt = turn.find(({ role }) => role === 'user');
    const reply = turn.find(({ role }) => role === 'assistant');
    if (prompt?.status !== 'complete') throw new GatewayError(409, 'not_sent', 'No model has seen this message');
    return {
        modelUsed: reply?.modelUsed ?? null,
        prompt: outgoingText(bodyOf(prompt)).text,
        attachments: attachmentsOf(prompt).map(({ name, content }) => ({
            name: outgoingText(name).text,
            text: outgoingText(content).text,
        })),
        sourceCount: reply?.sourceIds.length ?? 0,
        reply: reply ? outgoingText(bodyOf(reply)).text : '',
    };
}
