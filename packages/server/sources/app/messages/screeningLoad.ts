import { Screening } from '@/app/policy/screening';
import type { VaultValue } from '@/app/vault/vault';

/** Picks up a conversation's screening from its vault. */
export function screeningLoad(vault: Map<string, VaultValue>, counters?: Record<string, number>): Screening {
    const screening = new Screening(counters);
    for (const { placeholder, original, type, category, recurs } of vault.values()) {
        screening.book.record(placeholder, original);
        if (recurs) screening.learn(original, type, category);
    }
    return screening;
}
