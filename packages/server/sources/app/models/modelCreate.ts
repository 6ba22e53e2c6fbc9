import type { ModelCreate, ModelDetail } from '@gateway/contract';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { groupsRequire } from '@/app/identity/groups';
import { grantWords } from '@/app/models/grantWords';
import { modelDetail } from '@/app/models/modelDetail';
import { modelKeySeal } from '@/app/models/modelEndpoint';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { models } from '@/storage/schema';

export async function modelCreate(services: Services, actor: Actor, input: ModelCreate): Promise<ModelDetail> {
    const groups = await groupsRequire(services, input.allowedGroupIds);
    const row = {
        ...input,
        tenantId: services.tenant.id,
        apiKey: modelKeySeal(services, input.id, input.apiKey),
        allowedGroupIds: groups.map(({ id }) => id),
    };
    const detail = `Added ${input.displayName} at ${new URL(input.baseUrl).host}, ${grantWords(groups)}`;
    return auditChange(services, actor, { type: 'model_change', modelId: input.id, detail }, async (tx) => {
        const [created] = await tx.insert(models).values(row).onConflictDoNothing().returning();
        if (!created) throw new GatewayError(409, 'already_exists', `There is already a model with the id ${input.id}`);
        return modelDetail(created);
    });
}
