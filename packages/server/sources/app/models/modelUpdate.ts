import { isDeepStrictEqual } from 'node:util';
import type { ModelDetail, ModelUpdate } from '@gateway/contract';
import { and, eq } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { groupsRequire } from '@/app/identity/groups';
import { grantWords } from '@/app/models/grantWords';
import { modelDetail } from '@/app/models/modelDetail';
import { modelFind, modelKeySeal } from '@/app/models/modelEndpoint';
import { badInput, GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { models } from '@/storage/schema';

/** An empty `apiKey` removes the key; an absent one keeps it, but only for the address that it was given for. */
export async function modelUpdate(
    services: Services,
    actor: Actor,
    id: string,
    input: ModelUpdate,
): Promise<ModelDetail> {
    const model = await modelFind(services, id);
    const { apiKey, ...fields } = input;
    const changes: Omit<ModelUpdate, 'apiKey'> = Object.fromEntries(
        Object.entries(fields).filter(
            ([field, value]) => !isDeepStrictEqual(value, model[field as keyof typeof fields]),
        ),
    );
    if (apiKey === undefined) {
        if (Object.keys(changes).length === 0) return modelDetail(model);
        if (changes.baseUrl && model.apiKey) throw badInput('apiKey: Enter the key again to use it with a new address');
    }

    const { baseUrl, enabled, allowedGroupIds, ...others } = changes;
    const groups = allowedGroupIds && (await groupsRequire(services, allowedGroupIds));
    const words = [
        enabled !== undefined && (enabled ? 'enabled' : 'disabled'),
        baseUrl && `moved to ${new URL(baseUrl).host}`,
        apiKey !== undefined && (apiKey ? 'new key' : 'no key'),
        groups && grantWords(groups),
        ...Object.entries(others).map(([field, value]) => `${field} set to ${value}`),
    ];
    const detail = `Changed ${model.displayName}: ${words.filter(Boolean).join('; ')}`;
    const row = {
        ...changes,
        allowedGroupIds: groups?.map((group) => group.id),
        // Key and address are written as a pair, so that two admins' edits can't send one's key to the other's address.
        ...((baseUrl || apiKey !== undefined) && { apiKey: modelKeySeal(services, id, apiKey ?? '') }),
    };
    return auditChange(services, actor, { type: 'model_change', modelId: id, detail }, async (tx) => {
        const unmoved = and(eq(models.id, id), eq(models.baseUrl, model.baseUrl));
        const [updated] = await tx.update(models).set(row).where(unmoved).returning();
        if (!updated)
            throw new GatewayError(409, 'changed', 'Someone else just changed this model. Reload it and try again.');
        return modelDetail(updated);
    });
}
