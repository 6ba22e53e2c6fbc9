import type { Detection } from './detection';
import { LITERAL_RULES, RULES } from './detectors';
import { wholeAddress } from './detectors/address';
import { concernsPerson } from './detectors/health/concernsPerson';
import { mentionsOf } from './detectors/mentions';
import { wholeName } from './detectors/names/wholeName';
import { movedTo, type Pause, runRules } from './detectors/rule';
import { settleOverlaps } from './detectors/settleOverlaps';
import { tagged } from './detectors/tagged';
import { readingsOf } from './normalise/normalise';
import type { View } from './normalise/view';
import type { Tagger } from './tagger/types';

const isHealthTerm = ({ type }: Detection): boolean => type === 'CONDITION' || type === 'DRUG' || type === 'PROCEDURE';

function completed(text: string, found: Detection, tagger: Tagger): Detection {
    if (found.type === 'ADDRESS') return movedTo(found, wholeAddress(text, found));
    return found.type === 'PERSON' ? movedTo(found, wholeName(text, found, tagger)) : found;
}

async function detectIn(text: string, tagger: Tagger, pause: Pause): Promise<Detection[]> {
    const candidates = [...(await runRules(RULES, text, pause)), ...(await tagged(text, tagger, pause))];
    for (const [at, candidate] of candidates.entries()) {
        candidates[at] = completed(text, candidate, tagger);
        if (at % 256 === 0) await pause();
    }
    const settled = await settleOverlaps(text, candidates.splice(0), pause);
    const others = settled.filter((one) => !isHealthTerm(one));
    const found = (await concernsPerson(text, settled.filter(isHealthTerm), others, pause)) ? settled : others;
    return [...found, ...(await mentionsOf(text, found, tagger, pause))];
}

const splitsPair = (text: string, at: number): boolean => (text.codePointAt(at - 1) ?? 0) > 0xffff;

function inOriginal(text: string, view: View, detections: Detection[]): Detection[] {
    return detections.map((one) => {
        const { start, end } = view.toOriginal(one);
        return movedTo(one, {
            start: start - Number(splitsPair(text, start)),
            end: end + Number(splitsPair(text, end)),
        });
    });
}

/**
 * Everything sensitive in `text` but custom terms, in reading order. `pause` is called often, and lets the caller
 * interleave scans or abandon one by throwing.
 */
export async function detect(text: string, tagger: Tagger, pause: Pause = () => undefined): Promise<Detection[]> {
    const [view, literal] = readingsOf(text);
    const found = inOriginal(text, view, await detectIn(view.text, tagger, pause));
    const unescaped = literal ? inOriginal(text, literal, await runRules(LITERAL_RULES, literal.text, pause)) : [];
    return settleOverlaps(text, [...found, ...unescaped], pause);
}
