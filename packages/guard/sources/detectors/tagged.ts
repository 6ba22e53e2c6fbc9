import type { Detection } from '../detection';
import type { Tagger, TagLabel } from '../tagger/types';
import { isNamesake } from './names/isNamesake';
import { finding, type Pause } from './rule';
import { slicesOf } from './slices';

const SLICE = 4_000;

const REASONS: Record<TagLabel, string> = {
    PERSON: "Reads as a person's name",
    ADDRESS: 'Reads as a postal address',
    CONDITION: "A condition, in a text about a person's health",
    DRUG: "A medicine, in a text about a person's health",
    PROCEDURE: "A procedure, in a text about a person's health",
};

/** What the statistical model finds in normalised `text`. */
export async function tagged(text: string, tagger: Tagger, pause: Pause): Promise<Detection[]> {
    const found: Detection[] = [];
    for (const slice of slicesOf(text, SLICE)) {
        for (const span of slice.place(await tagger.tag(slice.text))) {
            if (span.label !== 'PERSON' || !isNamesake(text, span))
                found.push(finding(span.label, span, REASONS[span.label]));
        }
        await pause();
    }
    return found;
}
