import type { Detection } from '../detection';
import { countUpTo } from '../normalise/view';
import type { Tagger } from '../tagger/types';
import { KnownValues } from '../terms/knownValues';
import type { Pause } from './rule';
import { slicesOf } from './slices';

const SLICE = 16_000;
/** Their rules find these wherever they stand. */
const SELF_EVIDENT = new Set(['CONFIDENTIAL', 'EMAIL', 'IP_ADDRESS']);

/** Everywhere else that the sorted values in `found` stand in normalised `text`, and for a name, its parts. */
export async function mentionsOf(text: string, found: Detection[], tagger: Tagger, pause: Pause): Promise<Detection[]> {
    const known = new KnownValues((word) => tagger.isOrdinaryWord(word));
    const added = new Set<string>();
    for (const { start, end, type, category } of found) {
        const value = text.slice(start, end);
        if (SELF_EVIDENT.has(type) || added.has(value)) continue;
        added.add(value);
        known.add({ text: value, type, category });
        await pause();
    }
    const starts = found.map(({ start }) => start);
    const mentions: Detection[] = [];
    for (const slice of added.size > 0 ? slicesOf(text, SLICE) : []) {
        for (const mention of slice.place(known.find(slice.text))) {
            const same = found[countUpTo(starts, mention.start) - 1];
            if (same?.type !== mention.type || same.end < mention.end) mentions.push(mention);
        }
        await pause();
    }
    return mentions;
}
