import { LIMITS } from '@gateway/contract';
import type { MarkedText } from '@gateway/guard';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { searchWords } from '@/app/vault/searchWords';
import type { Services } from '@/services';
import { vaultEntries } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

export interface VaultValue {
    placeholder: string;
    original: string;
    expiresAt: Date;
}

export interface Owner {
    conversationId: string;
    userId: string;
}

export function expiryOf(writtenAt: Date): Date {
    return new Date(writtenAt.getTime() + LIMITS.vaultDays * 86_400_000);
}

const identityOf = (messageId: string, placeholder: string): string => `vault:${messageId}:${placeholder}`;

/** The originals under the texts' marks, for a message written at `writtenAt`. */
export function vaultValuesOf(texts: readonly MarkedText[], writtenAt: Date): VaultValue[] {
    const expiresAt = expiryOf(writtenAt);
    return texts.flatMap(({ text, marks }) =>
        marks.flatMap(({ placeholder, lost, start, end }) =>
            lost || !placeholder ? [] : [{ placeholder, original: text.slice(start, end), expiresAt }],
        ),
    );
}

export function vaultWrite(
    services: Services,
    owner: Owner,
    messageId: string,
    values: readonly VaultValue[],
): SQL | undefined {
    const distinct = new Map(values.map((value) => [value.placeholder, value]));
    const rows = [...distinct.values()].map(({ placeholder, expiresAt, original }) => ({
        messageId,
        placeholder,
        conversationId: owner.conversationId,
        originalValueEncrypted: services.cipher.seal(original, identityOf(messageId, placeholder)),
        searchWords: searchWords(services, owner.userId, original),
        expiresAt,
    }));
    return insertRows(vaultEntries, rows)?.append(sql` on conflict do nothing`);
}

/** A conversation's unexpired values, the longest-lived entry of each; all of them unless `placeholders` are named. */
export async function vaultRead(
    { db, cipher }: Services,
    conversationId: string,
    placeholders?: string[],
): Promise<Map<string, VaultValue>> {
    if (placeholders?.length === 0) return new Map();
    const { messageId, placeholder, originalValueEncrypted, expiresAt } = vaultEntries;
    const rows = await db
        .selectDistinctOn([placeholder], { messageId, placeholder, originalValueEncrypted, expiresAt })
        .from(vaultEntries)
        .where(
            and(
                eq(vaultEntries.conversationId, conversationId),
                gt(expiresAt, new Date()),
                placeholders && sql`${placeholder} = any(${sql.param(placeholders)}::text[])`,
            ),
        )
        .orderBy(placeholder, sql`${expiresAt} desc`);
    return new Map(
        rows.map((row) => {
            const original = cipher.open(row.originalValueEncrypted, identityOf(row.messageId, row.placeholder));
            return [row.placeholder, { original, placeholder: row.placeholder, expiresAt: row.expiresAt }];
        }),
    );
}
