import { LIMITS, type Model } from '@gateway/contract';

export interface ModelGroups {
    recent: Model[];
    providers: { name: string; models: Model[] }[];
}

/** A recent model that the user may no longer use is left out. */
export function groupModels(models: Model[], recentIds: string[]): ModelGroups {
    const recent = recentIds.flatMap((id) => models.filter((model) => model.id === id)).slice(0, LIMITS.recentModels);
    const sorted = [...models].sort((a, b) => a.displayName.localeCompare(b.displayName));
    const names = [...new Set(models.map((model) => model.provider))].sort((a, b) => a.localeCompare(b));
    return {
        recent,
        providers: names.map((name) => ({ name, models: sorted.filter((model) => model.provider === name) })),
    };
}
