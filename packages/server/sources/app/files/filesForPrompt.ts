import { ownFiles } from '@/app/files/fileRows';
import type { Actor } from '@/app/identity/actor';
import { badInput, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { files } from '@/storage/schema';

export interface PromptFile {
    id: string;
    name: string;
    text: string;
}

/** The attachments' text, in the order given. It hasn't been scanned. */
export async function filesForPrompt(
    { db, cipher }: Services,
    actor: Actor,
    fileIds: readonly string[],
): Promise<PromptFile[]> {
    if (fileIds.length === 0) return [];
    const rows = await db.select().from(files).where(ownFiles(actor, fileIds));
    return fileIds.map((wanted) => {
        const row = rows.find(({ id }) => id === wanted.toLowerCase());
        if (!row) throw notFound('File');
        const { id, warning } = row;
        if (row.status === 'failed' || !row.text) throw badInput(`An attached file couldn't be read. ${row.error}`);
        const text = cipher.open(row.text, `files.text:${id}`);
        return {
            id,
            name: cipher.open(row.name, `files.name:${id}`),
            text: warning ? `${text}\n\n(${warning})` : text,
        };
    });
}
