import { expect, test } from 'vitest';
import { hitsRank } from './hitsRank';

const now = new Date('2027-01-01');
const rank = (...hits: [relevance: number, days: number][]) =>
    hitsRank(
        hits.map(([relevance, days], at) => ({ at, relevance, modifiedAt: new Date(+now - days * 86_400_000) })),
        now,
    ).map(({ at }) => at);

test('the weight of a hit is 1 / (1 + days / 90)', () => {
    expect(rank([0.8, 9], [0.72, 0], [0.73, 0])).toEqual([2, 0, 1]);
});

test('a fresh memo on another subject does not beat an old, exact answer', () => {
    expect(rank([0.35, 0], [0.8, 2_000])).toEqual([1]);
});

test('a date in the future counts as today', () => {
    expect(rank([0.7, -89], [0.71, 0])).toEqual([1, 0]);
});

test('six at most, and none that is irrelevant', () => {
    expect(rank(...Array(20).fill([0.5, 0]))).toHaveLength(6);
    expect(rank([0.1, 0])).toEqual([]);
});
