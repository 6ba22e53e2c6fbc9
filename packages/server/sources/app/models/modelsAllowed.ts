import { and, sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { perInstance, type Services } from '@/services';
import { models } from '@/storage/schema';

export type StoredModel = typeof models.$inferSelect;

const grantedModels = perInstance(({ db }) =>
    db
        .select()
        .from(models)
        .where(and(sql`${models.enabled}`, sql`${models.allowedGroupIds} && ${sql.placeholder('groupIds')}::uuid[]`))
        .orderBy(models.provider, models.displayName, models.id)
        .prepare('models_allowed'),
);

/** The enabled models that are granted to one of the actor's groups. Being an admin grants none. */
export function modelsAllowed(services: Services, actor: Actor): Promise<StoredModel[]> {
    return grantedModels(services).execute({ groupIds: actor.groupIds });
}
