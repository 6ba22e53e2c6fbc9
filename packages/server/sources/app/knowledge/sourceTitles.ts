import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { isReadable } from '@/app/knowledge/readRights';
import type { Services } from '@/services';
import { documents, passages } from '@/storage/schema';

/** The titles of those cited passages that still exist and that the actor may still read. */
export async function sourceTitles(
    { db, cipher }: Services,
    actor: Actor,
    ids: readonly string[],
): Promise<Map<string, string>> {
    if (ids.length === 0) return new Map();
    const rows = await db
        .select({ id: passages.id, documentId: documents.id, title: documents.title })
        .from(passages)
        .innerJoin(documents, eq(documents.id, passages.documentId))
        .where(and(inArray(passages.id, [...ids]), isReadable(actor)));
    return new Map(rows.map(({ id, documentId, title }) => [id, cipher.open(title, `documents.title:${documentId}`)]));
}
