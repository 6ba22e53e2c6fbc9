import { MODEL_FORBIDDEN } from '@gateway/contract';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { GatewayError } from '@/gatewayError';

export function modelForbidden(): GatewayError {
    return new GatewayError(403, MODEL_FORBIDDEN.code, MODEL_FORBIDDEN.message);
}

export function modelChosen(allowed: readonly StoredModel[], id: string): StoredModel {
    const model = allowed.find((candidate) => candidate.id === id);
    if (!model) throw modelForbidden();
    return model;
}
