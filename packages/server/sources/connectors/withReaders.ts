import { type SourceDocument, SourceError } from '@/connectors/connector';

const AT_ONCE = 4;

/** Asks who may read each document. Where the source won't say, nobody may. */
export async function withReaders(
    listed: readonly Omit<SourceDocument, 'groupIds'>[],
    readersOf: (key: string) => Promise<string[]>,
): Promise<SourceDocument[]> {
    const documents: SourceDocument[] = [];
    for (let at = 0; at < listed.length; at += AT_ONCE) {
        const batch = listed.slice(at, at + AT_ONCE).map(async (document) => {
            const groupIds = await readersOf(document.key).catch((error) => {
                if (error instanceof SourceError && (error.status === 403 || error.status === 404)) return [];
                throw error;
            });
            return { ...document, groupIds };
        });
        documents.push(...(await Promise.all(batch)));
    }
    return documents;
}
