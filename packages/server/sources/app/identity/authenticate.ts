import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { apiKeyHash } from '@/app/identity/apiKeys';
import { sessionTokenRead } from '@/app/identity/sessionToken';
import { perInstance, type Services } from '@/services';
import { apiKeys, sessions, users } from '@/storage/schema';

const actorColumns = {
    id: users.id,
    email: users.email,
    role: users.role,
    groupIds: users.groupIds,
    recentModelIds: users.recentModelIds,
};

const actorOfSession = perInstance(({ db }) =>
    db
        .select(actorColumns)
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(eq(sessions.id, sql.placeholder('id')), gt(sessions.expiresAt, sql`now()`), not(users.disabled)))
        .prepare('actor_of_session'),
);

// Someone who leaves can no longer sign in, so their keys lapse even if no admin disables them.
const actorOfKey = perInstance(({ db }) =>
    db
        .select(actorColumns)
        .from(apiKeys)
        .innerJoin(users, eq(users.id, apiKeys.userId))
        .where(
            and(
                eq(apiKeys.hash, sql.placeholder('hash')),
                gt(users.lastSignInAt, sql`now() - interval '30 days'`),
                not(users.disabled),
            ),
        )
        .prepare('actor_of_key'),
);

export async function sessionAuthenticate(services: Services, token: string): Promise<Actor | undefined> {
    const id = await sessionTokenRead(services, token);
    return id ? (await actorOfSession(services).execute({ id }))[0] : undefined;
}

export async function apiKeyAuthenticate(services: Services, key: string): Promise<Actor | undefined> {
    return (await actorOfKey(services).execute({ hash: apiKeyHash(key) }))[0];
}
