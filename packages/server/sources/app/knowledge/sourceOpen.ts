import type { Source } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import type { PassageContent } from '@/app/knowledge/passagesCut';
import { isReadable } from '@/app/knowledge/readRights';
import { forbidden, GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { documents, passages } from '@/storage/schema';

/** The document of a cited passage, if the actor may read it now. */
export async function sourceOpen({ db, cipher }: Services, actor: Actor, id: string): Promise<Source> {
    const [row] = await db
        .select({
            passage: { id: passages.id, content: passages.content },
            document: documents,
            mayRead: isReadable(actor),
        })
        .from(passages)
        .innerJoin(documents, eq(documents.id, passages.documentId))
        .where(eq(passages.id, id));
    if (row && !row.mayRead) throw forbidden("You don't have access to this document");
    if (!row?.document.text) throw new GatewayError(404, 'not_found', 'This document has been changed or removed');
    const { passage, document } = row;
    const { start, text } = cipher.open<PassageContent>(passage.content, `passages.content:${passage.id}`);
    return {
        title: cipher.open(document.title, `documents.title:${document.id}`),
        text: cipher.open(row.document.text, `documents.text:${document.id}`),
        passage: { start, end: start + text.length },
    };
}
