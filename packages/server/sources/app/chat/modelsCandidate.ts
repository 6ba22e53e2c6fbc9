import { modelChosen } from '@/app/models/modelChosen';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { modelsRank } from '@/app/models/modelsRank';
import { GatewayError } from '@/gatewayError';

/** The models to try, in order: the chosen one alone or, for Auto, all that are allowed. */
export function modelsCandidate(
    allowed: StoredModel[],
    modelId: string | null,
    task: Parameters<typeof modelsRank>[1],
): StoredModel[] {
    if (modelId !== null) return [modelChosen(allowed, modelId)];
    if (allowed.length === 0)
        throw new GatewayError(403, 'no_models', 'No model is open to your groups. Ask an admin for access.');
    return modelsRank(allowed, task);
}
