import { type Conversation, LIMITS } from '@gateway/contract';
import { type MarkedText, maskAll } from '@gateway/guard';
import type { ConversationRow } from '@/app/conversations/conversationOwned';
import type { Cacheable } from '@/app/policy/cacheableText';
import { expiryOf } from '@/app/vault/vault';
import type { Services } from '@/services';

export type TitleFields = Pick<ConversationRow, 'maskedTitle' | 'restoredTitle' | 'titleExpiresAt'>;

function startOf(text: string, maxChars: number): string {
    const line = text
        .trimStart()
        .slice(0, maxChars * 10)
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
    if (line.length <= maxChars) return line;
    const lastSpace = line.lastIndexOf(' ', maxChars - 1);
    return `${line.slice(0, lastSpace > maxChars / 2 ? lastSpace : maxChars - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The start of a text as a title. Its restored form expires like any original. */
export function titleFields(
    { cipher }: Services,
    conversationId: string,
    marked: MarkedText,
    writtenAt: Date,
): TitleFields {
    return {
        // Longer than it is shown, so that a later term is found where the title cuts it.
        maskedTitle: cipher.seal(
            startOf(maskAll(marked).text, LIMITS.titleChars + LIMITS.termChars),
            `conversations.maskedTitle:${conversationId}`,
        ),
        restoredTitle: cipher.seal(
            startOf(marked.text, LIMITS.titleChars),
            `conversations.restoredTitle:${conversationId}`,
        ),
        titleExpiresAt: expiryOf(writtenAt),
    };
}

/** Only a conversation with no title yet needs no `cacheable`. */
export function asConversation({ cipher }: Services, row: ConversationRow, cacheable?: Cacheable): Conversation {
    const { id, modelId, assistantId, useCompanyData, restoredTitle, titleExpiresAt } = row;
    const storedTitle = row.maskedTitle ? cipher.open(row.maskedTitle, `conversations.maskedTitle:${id}`) : '';
    const isRestorable = restoredTitle && titleExpiresAt && titleExpiresAt > new Date();
    const title = isRestorable
        ? cipher.open(restoredTitle, `conversations.restoredTitle:${id}`)
        : startOf(storedTitle, LIMITS.titleChars);
    const maskedTitle = startOf(cacheable?.(id, { text: storedTitle, marks: [] }) ?? '', LIMITS.titleChars);
    return { id, title, maskedTitle, modelId, assistantId, useCompanyData, updatedAt: row.updatedAt.toISOString() };
}
