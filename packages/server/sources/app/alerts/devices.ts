import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { isActiveAdmin } from '@/app/alerts/alertRules';
import { sessionTokenRead } from '@/app/identity/sessionToken';
import type { Services } from '@/services';
import type { Database } from '@/storage/database';
import { devices, sessions, users } from '@/storage/schema';

/** A token belongs to whoever registered it last. Anyone may, so that a phone that changes hands stops getting alerts. */
export async function deviceRegister(services: Services, sessionToken: string, token: string): Promise<void> {
    const sessionId = await sessionTokenRead(services, sessionToken);
    if (!sessionId) return;
    await services.db
        .insert(devices)
        .values({ token, sessionId })
        .onConflictDoUpdate({ target: devices.token, set: { sessionId } });
}

export async function deviceForget({ db }: Services, token: string): Promise<void> {
    await db.delete(devices).where(eq(devices.token, token));
}

/**
 * The devices of those among `userIds` who may get alerts now. An expired session still gets them, or none would
 * arrive at night; but someone who has left can't sign in, so their devices lapse after 30 days.
 */
export function devicesOf(db: Database, userIds: string[]): Promise<{ token: string; userId: string }[]> {
    return db
        .select({ token: devices.token, userId: users.id })
        .from(devices)
        .innerJoin(sessions, eq(sessions.id, devices.sessionId))
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(inArray(users.id, userIds), isActiveAdmin, gt(users.lastSignInAt, sql`now() - interval '30 days'`)));
}
