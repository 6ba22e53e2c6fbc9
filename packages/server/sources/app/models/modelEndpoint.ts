import { eq } from 'drizzle-orm';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { notFound } from '@/gatewayError';
import { perInstance, type Services } from '@/services';
import { models } from '@/storage/schema';

/** Stored for the demo's stand-ins, whose port changes with each start. `.invalid` never resolves. */
export const STAND_IN_BASE_URL = 'http://stand-in.invalid/v1';

/** Stored addresses that this instance serves itself, and where. */
export const servedAddresses = perInstance(() => new Map<string, string>());

type ModelEndpoint = Pick<StoredModel, 'protocol' | 'baseUrl' | 'upstreamModel'> & { apiKey: string };

export function modelEndpoint(services: Services, model: StoredModel): ModelEndpoint {
    return {
        protocol: model.protocol,
        baseUrl: servedAddresses(services).get(model.baseUrl) ?? model.baseUrl,
        upstreamModel: model.upstreamModel,
        apiKey: model.apiKey ? services.cipher.open(model.apiKey, `models.apiKey:${model.id}`) : '',
    };
}

export function modelKeySeal({ cipher }: Services, modelId: string, apiKey: string): Buffer | null {
    return apiKey ? cipher.seal(apiKey, `models.apiKey:${modelId}`) : null;
}

export async function modelFind({ db }: Services, id: string): Promise<StoredModel> {
    const [model] = await db.select().from(models).where(eq(models.id, id));
    if (!model) throw notFound('Model');
    return model;
}
