import { type MarkedText, maskAll } from '@gateway/guard';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type OpenMessage, partIdentity } from '@/app/messages/openMessage';
import { searchWords } from '@/app/vault/searchWords';
import { expiryOf, type Owner, vaultValuesOf, vaultWrite } from '@/app/vault/vault';
import type { Services } from '@/services';
import { attachments, findings, messages } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

type Writes = (SQL | undefined)[];
type MessageFields = Partial<typeof messages.$inferInsert>;

/** Inserts a message in its masked form, with its findings, attachments and vault entries. */
export function messageInsertWrites(
    services: Services,
    owner: Owner,
    message: OpenMessage,
    fields: MessageFields = {},
): Writes {
    const { id, role, position, status, createdAt, parts, fileIds } = message;
    const masked = parts.map(maskAll);
    const sealPart = (part: number): Buffer => services.cipher.seal(masked[part]?.text, partIdentity(id, part));
    const { conversationId } = owner;
    return [
        insertRows(messages, [
            {
                id,
                conversationId,
                role,
                position,
                status,
                createdAt,
                ...textFields(services, owner, id, masked[0]),
                ...fields,
            },
        ]),
        insertRows(
            attachments,
            fileIds.map((fileId, at) => ({
                messageId: id,
                position: at,
                fileId,
                storedName: sealPart(2 * at + 1),
                storedText: sealPart(2 * at + 2),
                expiresAt: expiryOf(createdAt),
            })),
        ),
        findingsWrite(id, masked),
        vaultWrite(services, owner, id, vaultValuesOf(parts, createdAt)),
    ];
}

/** Fills in a reply's row. Safe to repeat.  */
export function replyTextWrites(
    services: Services,
    owner: Owner,
    reply: Pick<OpenMessage, 'id' | 'createdAt'>,
    body: MarkedText,
    fields: MessageFields,
): Writes {
    const masked = maskAll(body);

    return [
        services.db
            .update(messages)
            .set({ ...textFields(services, owner, reply.id, masked), ...fields })
            .where(eq(messages.id, reply.id))
            .getSQL(),
        findingsWrite(reply.id, [masked]),
        vaultWrite(services, owner, reply.id, vaultValuesOf([body], reply.createdAt)),
    ];
}

function textFields(
    services: Services,
    owner: Owner,
    id: string,
    masked?: MarkedText,
): { storedText: Buffer; searchWords: Buffer } {
    const text = masked?.text ?? '';
    return {
        storedText: services.cipher.seal(text, partIdentity(id, 0)),
        searchWords: searchWords(services, owner.userId, text),
    };
}

function findingsWrite(messageId: string, masked: MarkedText[]): SQL | undefined {
    const rows = masked.flatMap(({ marks }, part) =>
        marks.map(({ start, end, type, categories, action, placeholder, confirmed }) => {
            return { messageId, part, start, end, type, categories, action, placeholder, userOverride: confirmed };
        }),
    );
    return insertRows(findings, rows)?.append(sql` on conflict do nothing`);
}
