import { type Mark, unmaskAll } from '@gateway/guard';
import { and, gt, sql } from 'drizzle-orm';
import { type OpenMessage, partIdentity } from '@/app/messages/openMessage';
import { expiryOf, type VaultValue, vaultRead } from '@/app/vault/vault';
import type { Services } from '@/services';
import { attachments, findings, type messages } from '@/storage/schema';

export type MessageRow = typeof messages.$inferSelect;

interface Options {
    /** Reads the attachments' text as well as their names. */
    withContent?: boolean;
    /** The conversation's whole vault, where the caller has it. */
    vault?: Map<string, VaultValue>;
}

/** Decrypts one conversation's messages and puts back the originals that haven't expired. */
export async function messagesOpen(
    services: Services,
    rows: readonly MessageRow[],
    { withContent = false, vault }: Options = {},
): Promise<(MessageRow & OpenMessage)[]> {
    const conversationId = rows[0]?.conversationId;
    if (!conversationId) return [];
    const { db, cipher } = services;
    const now = new Date();
    const ids = sql`any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
    const { messageId, position, fileId, storedName, storedText } = attachments;
    const [findingRows, attachmentRows] = await Promise.all([
        db
            .select()
            .from(findings)
            .where(and(sql`${findings.messageId} = ${ids}`, withContent ? undefined : sql`(part = 0 or part % 2 = 1)`))
            .orderBy(findings.start),
        db
            .select({ messageId, position, fileId, storedName, ...(withContent && { storedText }) })
            .from(attachments)
            .where(and(sql`${messageId} = ${ids}`, gt(attachments.expiresAt, now)))
            .orderBy(position),
    ]);
    const values =
        vault ??
        (await vaultRead(services, conversationId, [
            ...new Set(findingRows.flatMap(({ placeholder }) => placeholder ?? [])),
        ]));

    const marksByPart = new Map<string, Mark[]>();
    for (const { messageId: id, part, userOverride, ...finding } of findingRows) {
        const marks = marksByPart.get(partIdentity(id, part)) ?? [];
        marks.push({ ...finding, confirmed: userOverride, lost: false });
        marksByPart.set(partIdentity(id, part), marks);
    }

    return rows.map((row) => {
        const attached = attachmentRows.filter((attachment) => attachment.messageId === row.id);
        const isExpired = expiryOf(row.createdAt) <= now;
        const parts = [
            row.storedText,
            ...attached.flatMap((attachment) => [attachment.storedName, attachment.storedText]),
        ].map((sealed, part) => {
            const identity = partIdentity(row.id, part);
            const masked = {
                text: sealed ? cipher.open(sealed, identity) : '',
                marks: marksByPart.get(identity) ?? [],
            };
            return unmaskAll(masked, (placeholder) => (isExpired ? undefined : values.get(placeholder)?.original));
        });
        return { ...row, parts, fileIds: attached.map((attachment) => attachment.fileId) };
    });
}
