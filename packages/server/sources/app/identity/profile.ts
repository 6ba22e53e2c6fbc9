import type { Profile, Theme } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { groupsList } from '@/app/identity/groups';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { users } from '@/storage/schema';

export async function profileGet(services: Services, { id }: Pick<Actor, 'id'>): Promise<Profile> {
    const [user] = await services.db.select().from(users).where(eq(users.id, id));
    if (!user) throw notFound('User');
    const { email, role, theme, recentModelIds, groupIds } = user;
    const groups = await groupsList(services, groupIds);
    return { id, email, role, theme, recentModelIds, groups, tenant: services.tenant };
}

export async function profileUpdate(services: Services, actor: Actor, theme: Theme): Promise<Profile> {
    await services.db.update(users).set({ theme }).where(eq(users.id, actor.id));
    return profileGet(services, actor);
}
