import type { FindingType } from '@gateway/contract';
import type { Detection } from '../detection';
import { byPosition, joinSpans } from '../terms/spans';
import { movedTo, type Pause } from './rule';

/** From the surest reading of a stretch of text to the least sure. */
const EXACT: FindingType[] = [
    'IBAN',
    'CARD',
    'CREDENTIAL',
    'EMAIL',
    'RECORD_ID',
    'GOV_ID',
    'INSURANCE_ID',
    'BANK_ACCOUNT',
    'BIRTH_DATE',
    'CARD_CODE',
    'CARD_EXPIRY',
    'IP_ADDRESS',
    'PHONE',
];
/** The edges of these are guesses, so they give way to whatever they overlap. */
const GUESSED: FindingType[] = ['ADDRESS', 'PERSON', 'CONDITION', 'DRUG', 'PROCEDURE'];

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}\p{Cs}]/u;

/** The stretches of `found` that nothing has taken, less the signs at each cut. */
function freeParts(text: string, found: Detection, taken: Uint8Array): Detection[] {
    const parts: Detection[] = [];
    for (let at = found.start; at < found.end; at++) {
        if (taken[at]) continue;
        let start = at;
        while (at < found.end && !taken[at]) at++;
        let end = at;
        if (start > found.start) while (start < end && !WORD_CHARACTER.test(text.charAt(start))) start++;
        if (end < found.end) while (start < end && !WORD_CHARACTER.test(text.charAt(end - 1))) end--;
        if (start < end) parts.push(end - start === found.end - found.start ? found : movedTo(found, { start, end }));
    }
    return parts;
}

/** A placeholder that someone typed hides nothing more. */
const PLACEHOLDER = /\[(?:[A-Z]+(?:_[A-Z]+)?_\d{1,9}|REDACTED)\]/g;

/** Gives each character its surest reading, and sorts the result. A confidential block leaves its contents alone. */
export async function settleOverlaps(text: string, detections: Detection[], pause: Pause): Promise<Detection[]> {
    if (detections.length === 0) return [];
    const taken = new Uint8Array(text.length);
    for (const { 0: found, index } of text.matchAll(PLACEHOLDER)) taken.fill(1, index, index + found.length);
    const types = new Set(detections.map(({ type }) => type));
    const ofType = (wanted: FindingType): Detection[] =>
        types.has(wanted) ? joinSpans(detections.filter(({ type }) => type === wanted)) : [];

    const settled = ofType('CONFIDENTIAL');
    for (const type of [...EXACT, ...GUESSED]) {
        const isGuessed = GUESSED.includes(type);
        for (const found of ofType(type)) {
            const parts = freeParts(text, found, taken);
            for (const part of isGuessed || parts.length === 0 ? parts : [found]) settled.push(part);
            taken.fill(1, found.start, found.end);
        }
        if (types.has(type)) await pause();
    }
    return settled.sort(byPosition);
}
