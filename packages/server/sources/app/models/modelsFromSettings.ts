import { eq } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { groupsEnsure } from '@/app/identity/groups';
import { modelCreate } from '@/app/models/modelCreate';
import { modelEndpoint } from '@/app/models/modelEndpoint';
import { modelUpdate } from '@/app/models/modelUpdate';
import { GatewayError } from '@/gatewayError';
import type { Organisation } from '@/organisation';
import type { Services } from '@/services';
import { models } from '@/storage/schema';

/** Who the audit feed names for these changes. */
const SETTINGS_FILE: Actor = {
    id: 'organisation-settings',
    email: '',
    role: 'admin',
    groupIds: [],
    recentModelIds: [],
};

async function modelApply(
    services: Services,
    { id, groups, apiKey, ...fields }: Organisation['models'][number],
): Promise<void> {
    const [stored] = await services.db.select().from(models).where(eq(models.id, id));
    if (!stored) {
        const allowedGroupIds = (await groupsEnsure(services, groups)).map((group) => group.id);
        await modelCreate(services, SETTINGS_FILE, { ...fields, id, apiKey, allowedGroupIds });
        return;
    }
    const keyStands = stored.baseUrl === fields.baseUrl && modelEndpoint(services, stored).apiKey === apiKey;
    await modelUpdate(services, SETTINGS_FILE, id, keyStands ? fields : { ...fields, apiKey });
}

/** The file decides how a model is reached. Once it exists, admins decide who may use it, and whether it is on. */
export async function modelsFromSettings(services: Services, wanted: Organisation['models']): Promise<void> {
    for (const model of wanted) {
        await modelApply(services, model).catch((error) => {
            const anotherInstanceWasFirst = error instanceof GatewayError && error.status === 409;
            if (!anotherInstanceWasFirst) throw error;
        });
    }
}
