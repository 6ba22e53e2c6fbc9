export const PASSED_TO_MODEL = 6;
const RELEVANCE_FLOOR = 0.25;
const SHARE_OF_BEST = 0.75;
const DAY_MS = 86_400_000;

/**
 * The six best by relevance × recency. Weak hits go first: recency spans a wider range than relevance,
 * so a fresh memo on another subject would otherwise beat an old, exact answer.
 */
export function hitsRank<Hit extends { relevance: number; modifiedAt: Date }>(hits: readonly Hit[], now: Date): Hit[] {
    const least = Math.max(RELEVANCE_FLOOR, ...hits.map(({ relevance }) => relevance * SHARE_OF_BEST));
    const score = ({ relevance, modifiedAt }: Hit): number => {
        const days = Math.max(0, now.getTime() - modifiedAt.getTime()) / DAY_MS;
        return relevance / (1 + days / 90);
    };
    return hits
        .filter(({ relevance }) => relevance >= least)
        .sort((a, b) => score(b) - score(a))
        .slice(0, PASSED_TO_MODEL);
}
