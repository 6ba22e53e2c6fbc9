import type { Notice } from '@gateway/contract';

import { and, eq, inArray } from 'drizzle-orm';
import type { TurnAssistant } from '@/app/assistants/assistantForTurn';
import { filesAwaitIndexed } from '@/app/files/filesIndex';
import type { Actor } from '@/app/identity/actor';
import { hitsRank, PASSED_TO_MODEL } from '@/app/knowledge/hitsRank';
import type { PassageContent } from '@/app/knowledge/passagesCut';
import { type Hit, passagesNearest } from '@/app/knowledge/passagesNearest';
import { isSearchableConnection, type SearchScope } from '@/app/knowledge/readRights';
import { embedQuestion } from '@/embedding/embed';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import type { Services } from '@/services';
import { connections, documents, passages } from '@/storage/schema';

export interface FoundPassage extends PassageContent {
    id: string;
    title: string;
}

export interface SearchRequest {
    question: string;
    useCompanyData: boolean;
    assistant: TurnAssistant | null;
    signal: AbortSignal;
}

export interface SearchResult {
    passages: FoundPassage[];
    notice?: Notice;
}

type SealedHit = Hit & { documentId: string; title: Buffer; content: Buffer; modifiedAt: Date };

/** "Summarise the file" is near no passage in meaning, and yet is a question about an assistant's files. */
const ABOUT_THE_FILES = /\b(files?|documents?|pdfs?|attach\w+|summar\w+|overview)\b/i;

const NO_CONNECTIONS: Notice = { code: 'no_connections', message: 'Company search needs an admin-connected source' };
const NO_RESULTS: Notice = { code: 'no_results', message: 'Nothing relevant was found in the documents you may read' };
const STILL_INDEXING: Notice = {
    code: 'search_unavailable',
    message: "Some of the assistant's files are still being indexed, and weren't searched",
};

/** The best passages for the question, among those that the actor may read. The policy hasn't been applied yet. */
export async function passagesSearch(services: Services, actor: Actor, request: SearchRequest): Promise<SearchResult> {
    const scope = await scopeOf(services, actor, request);
    if (scope.connectionIds.length + scope.fileIds.length === 0) return { passages: [], notice: NO_CONNECTIONS };
    try {
        const vector = await embedQuestion(services, request.question, request.signal);
        const areFilesIndexed = await filesAwaitIndexed(services, scope.fileIds, request.signal);
        const found = await bestPassages(services, scope, request.question, vector);
        if (!areFilesIndexed) return { passages: found, notice: STILL_INDEXING };
        return found.length > 0 ? { passages: found } : { passages: [], notice: NO_RESULTS };
    } catch (error) {
        if (!(error instanceof SearchUnavailable)) throw error;
        return { passages: [], notice: { code: 'search_unavailable', message: error.message } };
    }
}

/** An assistant's files come with it, but its connections are searched with the asker's own rights. */
async function scopeOf(
    { db }: Services,
    actor: Actor,
    { useCompanyData, assistant }: SearchRequest,
): Promise<SearchScope> {
    const chosen = useCompanyData ? undefined : inArray(connections.id, assistant?.connectionIds ?? []);
    const rows = await db
        .select({ id: connections.id })
        .from(connections)
        .where(and(isSearchableConnection(actor), chosen));
    return { groupIds: actor.groupIds, connectionIds: rows.map(({ id }) => id), fileIds: assistant?.fileIds ?? [] };
}

async function bestPassages(
    services: Services,
    scope: SearchScope,
    question: string,
    vector: Float32Array,
): Promise<FoundPassage[]> {
    let best = hitsRank(await hitsOf(services, scope, vector), new Date());
    if (best.length === 0 && scope.fileIds.length > 0 && ABOUT_THE_FILES.test(question)) {
        best = (await hitsOf(services, { ...scope, connectionIds: [] }, vector)).slice(0, PASSED_TO_MODEL);
    }
    return best.map(({ id, documentId, title, content }) => {
        const passage = services.cipher.open<PassageContent>(content, `passages.content:${id}`);
        return { id, title: services.cipher.open(title, `documents.title:${documentId}`), ...passage };
    });
}

async function hitsOf({ db }: Services, scope: SearchScope, vector: Float32Array): Promise<SealedHit[]> {
    const nearest = await passagesNearest(db, scope, vector);
    const { id: documentId, title, modifiedAt } = documents;
    const rows = await db
        .select({ id: passages.id, content: passages.content, documentId, title, modifiedAt })
        .from(passages)
        .innerJoin(documents, eq(documentId, passages.documentId))
        .where(
            inArray(
                passages.id,
                nearest.map(({ id }) => id),
            ),
        );
    return nearest.flatMap((hit) => rows.filter(({ id }) => id === hit.id).map((row) => ({ ...row, ...hit })));
}
