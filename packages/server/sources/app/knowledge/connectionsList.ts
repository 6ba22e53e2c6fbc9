import type { Connection } from '@gateway/contract';
import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { isSearchableConnection } from '@/app/knowledge/readRights';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { connections, documents } from '@/storage/schema';

const PROBLEMS_SHOWN = 100;

/** Every connection for an admin. Others get those that they may search, without what went wrong. */
export async function connectionsList(services: Services, actor: Actor, which?: SQL): Promise<Connection[]> {
    const isAdmin = actor.role === 'admin';
    const { id, type, name, status, docCount, lastSyncAt, error } = connections;
    const rows = await services.db
        .select({ id, type, name, status, docCount, lastSyncAt, error })
        .from(connections)
        .where(and(isAdmin ? undefined : isSearchableConnection(actor), which))
        .orderBy(desc(connections.createdAt), id);
    const describe = async (row: (typeof rows)[number]): Promise<Connection> => ({
        ...row,
        lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
        error: isAdmin ? row.error : null,
        unreadable: isAdmin ? await problemsOf(services, row.id) : [],
    });
    return Promise.all(rows.map(describe));
}

export async function connectionGet(services: Services, actor: Actor, id: string): Promise<Connection> {
    const [connection] = await connectionsList(services, actor, eq(connections.id, id));
    if (!connection) throw notFound('Connection');
    return connection;
}

async function problemsOf({ db, cipher }: Services, connectionId: string): Promise<Connection['unreadable']> {
    const { id, title, problem } = documents;
    const rows = await db
        .select({ id, title, problem })
        .from(documents)
        .where(and(eq(documents.connectionId, connectionId), isNotNull(problem)))
        .orderBy(documents.passageCount, id)
        .limit(PROBLEMS_SHOWN);
    return rows.map((row) => ({
        title: cipher.open(row.title, `documents.title:${row.id}`),
        reason: row.problem ?? '',
    }));
}
