import { eq } from 'drizzle-orm';
import { groupsEnsure } from '@/app/identity/groups';
import { modelsFromSettings } from '@/app/models/modelsFromSettings';
import type { Services } from '@/services';
import { tenants } from '@/storage/schema';

/** Brings the database in step with the organisation's file, at each start. */
export async function organisationApply(services: Services): Promise<void> {
    const { organisation } = services.settings;
    if (!organisation) return;
    const { name, signIn, models } = organisation;
    await services.db
        .update(tenants)
        .set({ name, idpConnection: signIn.issuer })
        .where(eq(tenants.id, services.tenant.id));
    // So that an admin can grant access before a group's first member signs in.
    await groupsEnsure(services, Object.values(signIn.groups ?? {}));
    await modelsFromSettings(services, models);
}
