import { type Conversation, type ConversationQuery, type Page, timeSchema, uuidSchema } from '@gateway/contract';
import { foldForMatch } from '@gateway/guard';
import { and, desc, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { ownedBy } from '@/app/conversations/conversationOwned';
import { asConversation } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import { cacheableText } from '@/app/policy/cacheableText';
import { searchWords, splitSearchWords } from '@/app/vault/searchWords';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { conversations } from '@/storage/schema';

const SEARCH_BATCH = 500;

const cursorAt = ({ updatedAt, id }: Conversation): string => `${updatedAt}_${id}`;

/** The actor's conversations by last activity. Titles are encrypted, so a search reads on until the page is full. */
export async function conversationsList(
    services: Services,
    actor: Actor,
    { q = '', cursor, limit }: ConversationQuery,
): Promise<Page<Conversation>> {
    const wanted = foldForMatch(q).trim();
    const hasAllWords = containsAll(splitSearchWords(searchWords(services, actor.id, wanted)));
    const batchSize = wanted ? SEARCH_BATCH : limit + 1;

    const found: Conversation[] = [];
    for (let from = cursor; found.length <= limit; ) {
        const rows = await services.db
            .select({ ...getTableColumns(conversations), hasAllWords })
            .from(conversations)
            .where(and(ownedBy(actor), from ? olderThan(from) : undefined))
            .orderBy(desc(conversations.updatedAt), desc(conversations.id))
            .limit(batchSize);
        const cacheable = await cacheableText(
            services,
            rows.map(({ id }) => id),
        );
        for (const row of rows) {
            const conversation = asConversation(services, row, cacheable);
            if (row.hasAllWords || foldForMatch(conversation.title).includes(wanted)) found.push(conversation);
            from = cursorAt(conversation);
        }
        if (rows.length < batchSize) break;
    }
    const items = found.slice(0, limit);
    return { items, nextCursor: found.length > limit ? cursorAt(items.at(-1) as Conversation) : null };
}

function olderThan(cursor: string): SQL {
    const [updatedAt, id] = cursor.split('_');
    if (cursor.startsWith('0000') || !timeSchema.safeParse(updatedAt).success || !uuidSchema.safeParse(id).success) {
        throw badInput('cursor: use the nextCursor of the page before');
    }
    return sql`(${conversations.updatedAt}, ${conversations.id}) < (${updatedAt}::timestamptz, ${id}::uuid)`;
}

function containsAll(words: Buffer[]): SQL<boolean> {
    const checks = words.map((word) => {
        const holdsWord = sql`conversation_id = conversations.id and position(${word}::bytea in search_words) > 0`;
        return sql`(exists (select from messages where ${holdsWord}) or exists (select from vault_entries where ${holdsWord} and expires_at > now()))`;
    });
    return sql<boolean>`${and(...checks) ?? sql`false`}`;
}
