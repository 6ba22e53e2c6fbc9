import type { ModelDetail } from '@gateway/contract';
import type { StoredModel } from '@/app/models/modelsAllowed';

export function modelDetail({ apiKey, tenantId: _tenant, createdAt: _created, ...shown }: StoredModel): ModelDetail {
    return { ...shown, hasKey: apiKey !== null };
}
