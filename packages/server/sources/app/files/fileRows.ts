import type { UploadedFile } from '@gateway/contract';
import { and, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';
import { assistants, files } from '@/storage/schema';

export const isUsedByAssistant = sql`exists (select from ${assistants} where ${assistants.fileIds} @> array[${files.id}])`;

/** Those of the files that are the actor's and haven't expired. */
export function ownFiles(actor: Actor, ids: readonly string[]): SQL {
    const isKept = or(gt(files.expiresAt, sql`now()`), isUsedByAssistant);
    return and(inArray(files.id, [...ids]), eq(files.ownerId, actor.id), isKept) as SQL;
}

export async function filesDescribe({ db, cipher }: Services, which: SQL): Promise<UploadedFile[]> {
    const { id, name, sizeBytes, status, error, warning } = files;
    const rows = await db.select({ id, name, sizeBytes, status, error, warning }).from(files).where(which);
    return rows.map((row) => ({
        ...row,
        name: cipher.open(row.name, `files.name:${row.id}`),
        error: row.error ?? undefined,
        warning: row.warning ?? undefined,
    }));
}
