import { eq } from 'drizzle-orm';
import { fingerprint } from '@/app/knowledge/fingerprint';
import { inBatches } from '@/app/knowledge/inBatches';
import { type PassageContent, passagesCut } from '@/app/knowledge/passagesCut';
import { embedPassages } from '@/embedding/embed';
import type { Services } from '@/services';
import { documents, passages } from '@/storage/schema';

/** Small, so that no statement or turn at the embedding process keeps anyone else waiting. */
const BATCH = 12;

export interface DocumentText {
    id: string;
    title: string;
    text: string;
}

/** Takes a document out of search, and forgets its text. */
export async function documentClear({ db }: Services, id: string): Promise<void> {
    await db.update(documents).set({ passageCount: 0, text: null, version: null }).where(eq(documents.id, id));
    await db.delete(passages).where(eq(passages.documentId, id));
}

/**
 * Scans, cuts and embeds a cleared document, which becomes searchable only at the end. It is scanned whole,
 * so that a marking or a patient's context on one page covers the passages of the others.
 */
export async function documentIndex(services: Services, document: DocumentText, signal: AbortSignal): Promise<void> {
    const { db, cipher, scanner } = services;
    const { id, text } = document;
    const [detections] = await scanner.scan([text], { background: true, signal });
    if (!detections) throw new Error('The scanner gave no result');

    let passageCount = 0;
    for (const batch of inBatches(passagesCut(text, detections), BATCH)) {
        passageCount += await passagesStore(services, document, batch, signal);
    }
    signal.throwIfAborted();
    await db
        .update(documents)
        .set({ passageCount, text: cipher.seal(text, `documents.text:${id}`) })
        .where(eq(documents.id, id));
}

async function passagesStore(
    services: Services,
    { id: documentId, title }: DocumentText,
    batch: PassageContent[],
    signal: AbortSignal,
): Promise<number> {
    const subject = title.replace(/\.\w+$/, '').replace(/[-_]+/g, ' ');
    const vectors = await embedPassages(
        services,
        batch.map(({ text }) => `${subject}\n${text}`),
        signal,
    );
    const rows = batch.map((content, at) => {
        // Derived from the text, so that a citation outlives an edit elsewhere, and a repeated passage is stored once.
        const id = fingerprint(services, [documentId, content.text]);
        const embedding = Array.from(vectors[at] as Float32Array);
        return { id, documentId, embedding, content: services.cipher.seal(content, `passages.content:${id}`) };
    });
    await services.db.insert(passages).values(rows).onConflictDoNothing();
    return rows.length;
}
