import type { Page, PageQuery, User } from '@gateway/contract';
import { eq, sql } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { badInput, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { sessions, users } from '@/storage/schema';

function asUser({ id, email, role, groupIds, disabled, lastSignInAt }: typeof users.$inferSelect): User {
    return { id, email, role, groupIds, disabled, lastSignInAt: lastSignInAt.toISOString() };
}

/** By email, optionally only those whose email contains `q`. The cursor is the last user's id. */
export async function usersList(
    { db }: Services,
    { cursor, limit, q }: PageQuery & { q?: string },
): Promise<Page<User>> {
    const afterCursor = cursor ? sql`(email, id) > (select email, id from ${users} where id = ${cursor})` : sql`true`;
    const rows = await db
        .select()
        .from(users)
        .where(sql`${afterCursor} and strpos(lower(email), lower(${q ?? ''})) > 0`)
        .orderBy(users.email, users.id)
        .limit(limit + 1);
    const items = rows.slice(0, limit).map(asUser);
    return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** Disabling ends the user's sessions for good, and suspends their API keys until they are enabled again. */
export async function userSetDisabled(services: Services, actor: Actor, id: string, disabled: boolean): Promise<User> {
    if (disabled && id === actor.id) throw badInput("You can't disable yourself; ask another admin");
    const [user] = await services.db.select().from(users).where(eq(users.id, id));
    if (!user) throw notFound('User');
    const detail = `${disabled ? 'Disabled' : 'Enabled'} ${user.email}`;
    await auditChange(services, actor, { type: 'user_change', detail }, async (tx) => {
        await tx.update(users).set({ disabled }).where(eq(users.id, id));
        if (disabled) await tx.delete(sessions).where(eq(sessions.userId, id));
    });
    return asUser({ ...user, disabled });
}
