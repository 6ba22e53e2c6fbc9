import { type SQL, sql } from 'drizzle-orm';
import { isInScope, type SearchScope } from '@/app/knowledge/readRights';
import type { Database } from '@/storage/database';
import { documents, passages } from '@/storage/schema';

export const HITS = 20;
/** Up to this many readable passages, comparing them all is exact, and quicker than the index under a filter. */
const EXACT_UP_TO = 5_000;

export type Hit = {
    id: string;
    /** The cosine between the passage and the question. */
    relevance: number;
};

/** The 20 passages in scope that are nearest to `vector`, best first. Rights are applied before the limit. */
export async function passagesNearest(db: Database, scope: SearchScope, vector: Float32Array): Promise<Hit[]> {
    const inScope = isInScope(scope);
    const distance = sql`${passages.embedding} <#> ${`[${vector.join()}]`}::halfvec`;
    const { rows } = await db.execute<{ count: number }>(sql`
        select coalesce(sum(passage_count), 0)::float8 as count
        from (select ${documents.passageCount} from ${documents} where ${inScope} limit ${EXACT_UP_TO + 1}) as readable`);
    if ((rows[0]?.count ?? 0) > EXACT_UP_TO) {
        const hits = await throughIndex(db, inScope, distance);
        // The index gives up when everything near the question is closed to this user.
        if (hits.length === HITS) return hits;
    }
    return comparingAll(db, inScope, distance);
}

async function comparingAll(db: Database, inScope: SQL, distance: SQL): Promise<Hit[]> {
    // "offset 0" keeps the planner from reading the whole table, or the vector index, to apply the rights afterwards.
    const { rows } = await db.execute<Hit>(sql`
        select own.id, own.relevance from ${documents}, lateral (
            select ${passages.id}, -(${distance}) as relevance
            from ${passages} where ${passages.documentId} = ${documents.id} offset 0) as own
        where ${inScope} order by own.relevance desc limit ${HITS}`);
    return rows;
}

function throughIndex(db: Database, inScope: SQL, distance: SQL): Promise<Hit[]> {
    return db.transaction(async (tx) => {
        await tx.execute(sql`select set_config('hnsw.iterative_scan', 'relaxed_order', true),
            set_config('hnsw.ef_search', '100', true), set_config('enable_sort', 'off', true), set_config('jit', 'off', true)`);
        const { rows } = await tx.execute<Hit>(sql`
            select ${passages.id}, -(${distance}) as relevance
            from ${passages} join ${documents} on ${documents.id} = ${passages.documentId}
            where ${inScope} order by ${distance} limit ${HITS}`);
        return rows.sort((a, b) => b.relevance - a.relevance);
    });
}
