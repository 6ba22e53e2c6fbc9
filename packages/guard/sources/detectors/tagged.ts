import type { Detection } from '../detection';
import type { Span } from '../normalise/view';
import type { TaggedSpan, Tagger, TagLabel } from '../tagger/types';
import { isNamesake } from './names/isNamesake';
import { isStrayWord } from './names/isStrayWord';
import { separateNames } from './names/separateNames';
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

const namesIn = (text: string, span: TaggedSpan, tagger: Tagger): Span[] =>
    separateNames(text, span, tagger).filter(
        (name) => !isNamesake(text, name) && !isStrayWord(text, { ...name, score: span.score }, tagger),
    );

/** What the statistical model finds in normalised `text`. */
export async function tagged(text: string, tagger: Tagger, pause: Pause): Promise<Detection[]> {
    const found: Detection[] = [];
    for (const slice of slicesOf(text, SLICE)) {
        for (const span of slice.place(await tagger.tag(slice.text))) {
            const spans = span.label === 'PERSON' ? namesIn(text, span, tagger) : [span];
            for (const one of spans) found.push(finding(span.label, one, REASONS[span.label]));
        }
        await pause();
    }
    return found;
}
