import type { Detection } from '../detection';
import type { Tagger } from '../tagger/types';
import { KnownValues } from '../terms/knownValues';
import type { Pause } from './rule';
import { slicesOf } from './slices';

const SLICE = 32_000;

/** Everywhere else that the values in `found` stand in normalised `text`, and for a name, its parts. */
export async function mentionsOf(text: string, found: Detection[], tagger: Tagger, pause: Pause): Promise<Detection[]> {
    const known = new KnownValues((word) => tagger.isOrdinaryWord(word));
    const added = new Set<string>();
    for (const { start, end, type, category } of found) {
        const value = text.slice(start, end);
        if (type === 'CONFIDENTIAL' || added.has(value)) continue;
        added.add(value);
        known.add({ text: value, type, category });
        await pause();
    }
    const mentions: Detection[] = [];
    for (const slice of added.size > 0 ? slicesOf(text, SLICE) : []) {
        for (const mention of slice.place(known.find(slice.text))) mentions.push(mention);
        await pause();
    }
    return mentions;
}
