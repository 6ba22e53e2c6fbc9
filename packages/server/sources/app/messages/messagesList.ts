import type { Message, Page, PageQuery } from '@gateway/contract';

import { and, desc, eq, lt } from 'drizzle-orm';
import { conversationOwned } from '@/app/conversations/conversationOwned';
import type { Actor } from '@/app/identity/actor';
import { sourceTitles } from '@/app/knowledge/sourceTitles';
import { type MessageRow, messagesOpen } from '@/app/messages/messagesOpen';
import { attachmentsOf, bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import { bubbleOf } from '@/app/messages/promptBubble';
import { type Cacheable, cacheableText } from '@/app/policy/cacheableText';

import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { messages } from '@/storage/schema';

const UNREADABLE_SOURCE = 'Source no longer available';

/** The newest page of a conversation, oldest first. The cursor leads back in time. */
export async function messagesList(
    services: Services,
    actor: Actor,
    conversationId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
    if (cursor !== undefined && !/^\d{1,15}$/.test(cursor))
        throw badInput('cursor: use the nextCursor of the page before');
    await conversationOwned(services, actor, conversationId);
    const newest = await services.db
        .select()
        .from(messages)
        .where(
            and(
                eq(messages.conversationId, conversationId),
                cursor ? lt(messages.position, Number(cursor)) : undefined,
            ),
        )
        .orderBy(desc(messages.position))
        .limit(limit + 1);
    const rows = newest.slice(0, limit).reverse();
    const sourceIds = [...new Set(rows.flatMap((row) => row.sourceIds))];
    const [cacheable, opened, titles] = await Promise.all([
        cacheableText(services, [conversationId]),
        messagesOpen(services, rows),
        sourceIds.length > 0 ? sourceTitles(services, actor, sourceIds) : new Map<string, string>(),
    ]);
    return {
        items: opened.map((message) => asMessage(message, titles, cacheable)),
        nextCursor: newest.length > limit ? String(rows[0]?.position) : null,
    };
}

function asMessage(message: MessageRow & OpenMessage, titles: Map<string, string>, cacheable: Cacheable): Message {
    const { id, conversationId, role, status, notices, error, modelUsed } = message;
    const body = bodyOf(message);
    const restored = body.marks.flatMap(({ start, end, action, lost, placeholder }) => {
        return action === 'mask' && !lost && placeholder ? [{ start, end, placeholder }] : [];
    });
    return {
        id,
        role,
        status,
        notices,
        error,
        modelUsed,
        ...(role === 'user' ? { ...bubbleOf(body), restored: [] } : { text: body.text, findings: [], restored }),
        // The app keeps this on disk, so a reply that couldn't be scanned gives none.
        maskedText: message.scanned ? cacheable(conversationId, body) : '',
        attachments: attachmentsOf(message).map(({ fileId, name }) => ({
            fileId,
            name: name.text,
            maskedName: cacheable(conversationId, name),
        })),
        sources: message.sourceIds.map((sourceId, at) => ({
            index: at + 1,
            id: sourceId,
            title: titles.get(sourceId) ?? UNREADABLE_SOURCE,
        })),
        createdAt: message.createdAt.toISOString(),
    };
}
