import { wordRunsIn, wordRunsOf } from '@gateway/guard';
import { type KnownValue, valueKey } from '@/app/policy/lessonsIn';
import { wordHasher } from '@/app/vault/searchWords';
import type { Services } from '@/services';

/** A run of a redacted value's words, with a keyed hash as its `text`. */
export interface Trace extends KnownValue {
    shape: number;
}

/** A name is followed by its parts too. A card is found by its form anyway, and its hash could be guessed. */
export function tracesOf(services: Services, conversationId: string, redacted: readonly KnownValue[]): Trace[] {
    const hashOf = wordHasher(services, conversationId);
    return redacted
        .filter(({ category }) => category !== 'PCI')
        .flatMap((value) =>
            [...wordRunsOf(value.text), ...(value.type === 'PERSON' ? wordRunsOf(value.text, 1) : [])].map(
                ({ key, shape }) => ({ ...value, text: hashOf(key), shape }),
            ),
        );
}

/** Gives the function that finds the traced values in a text. */
export function traceFinder(
    services: Services,
    conversationId: string,
    traces: readonly Trace[],
): (text: string) => KnownValue[] {
    const hashOf = wordHasher(services, conversationId);
    const shapes = new Set(traces.map(({ shape }) => shape));
    const byHash = new Map<string, Trace[]>();
    for (const trace of new Map(traces.map((each) => [valueKey(each), each])).values())
        byHash.set(trace.text, [...(byHash.get(trace.text) ?? []), trace]);
    return (text) =>
        wordRunsIn(text, shapes).flatMap((run) =>
            (byHash.get(hashOf(run.key)) ?? []).map((trace) => ({ ...trace, text: run.text })),
        );
}
