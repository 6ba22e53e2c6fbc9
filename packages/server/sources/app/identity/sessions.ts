import { randomUUID } from 'node:crypto';
import type { Role, SignedIn } from '@gateway/contract';
import { addHours } from 'date-fns';
import { and, eq, lt, not, sql } from 'drizzle-orm';
import { groupsEnsure } from '@/app/identity/groups';
import { profileGet } from '@/app/identity/profile';
import { sessionTokenRead, sessionTokenSign } from '@/app/identity/sessionToken';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { sessions, users } from '@/storage/schema';

const SESSION_HOURS = 8;

/** Who the identity provider says someone is, in our terms. */
export interface Identity {
    subject: string;
    email: string;
    role: Role;
    groupNames: string[];
}

/** Replaces the user's role and groups, for their other sessions and API keys too, and opens a session. */
export async function sessionStart(services: Services, identity: Identity): Promise<SignedIn> {
    const { subject: userId, email, role } = identity;
    const groupIds = (await groupsEnsure(services, identity.groupNames)).map(({ id }) => id);
    const rights = { email, role, groupIds, lastSignInAt: sql`now()` };
    const session = { id: randomUUID(), userId, expiresAt: addHours(Date.now(), SESSION_HOURS) };

    await services.db.transaction(async (tx) => {
        const [admitted] = await tx
            .insert(users)
            .values({ id: userId, tenantId: services.tenant.id, ...rights })
            .onConflictDoUpdate({ target: users.id, set: rights, setWhere: not(users.disabled) })
            .returning({ id: users.id });
        if (!admitted) throw new GatewayError(403, 'user_disabled', 'Your account is disabled. Ask your admin.');
        // An expired session stays while a phone's alerts hang on it.
        const isSpent = and(lt(sessions.expiresAt, sql`now()`), sql`id not in (select session_id from devices)`);
        await tx.delete(sessions).where(and(eq(sessions.userId, userId), isSpent));
        await tx.insert(sessions).values(session);
    });

    return {
        token: await sessionTokenSign(services, session, role),
        expiresAt: session.expiresAt.toISOString(),
        user: await profileGet(services, { id: userId }),
    };
}

export async function sessionEnd(services: Services, token: string): Promise<void> {
    const id = await sessionTokenRead(services, token);
    if (id) await services.db.delete(sessions).where(eq(sessions.id, id));
}
