import type { Span } from '../normalise/view';
import { TITLES, wordSet } from './nameWords';

const GREETINGS = wordSet('hi hello hey dear thanks thank cheers regards cc bcc attn named');
const ADDRESSING = wordSet('tell told ask asked email emailed call called ring text ping remind invite contact met');
const NAME_VERBS = wordSet(`
    said says told tells asked asks wants wanted needs thinks thought wrote writes replied called phoned emailed
    agreed agrees knows knew mentioned complained confirmed sent signed left joined works lives`);
const DETERMINERS = wordSet('a an the my your our their his her its each every any no');
/** What follows a verb or an adjective that opens a sentence: "Will you", "Mark the", "Grant access". */
const OBJECTS = wordSet(`
    i you we they he she it me us them him there this that these those all both some up down out off as access
    permission permissions rights`);
const MONTHS = wordSet('january march april may june july august');
const TIME_WORDS = wordSet('in on by of since until till before after during next last this early late mid');

const REACH = 24;

function surroundingsOf(
    text: string,
    { start, end }: Span,
): Record<'left' | 'right' | 'before' | 'after' | 'sign', string> {
    const left = text.slice(Math.max(0, start - REACH), start);
    const right = text.slice(end, end + REACH);
    const [, previous = '', sign = ''] = /([\p{L}\d]+)([.,:])? +$/u.exec(left) ?? [];
    const before = previous.toLowerCase();
    const after = /^ +([\p{L}\d]+)/u.exec(right)?.[1]?.toLowerCase() ?? '';
    return { left, right, before, after, sign };
}

/** Whether the word at `span` is greeted, addressed, or does what only people do. */
export function actsAsPerson(text: string, span: Span): boolean {
    const { before, after } = surroundingsOf(text, span);
    return TITLES.has(before) || GREETINGS.has(before) || ADDRESSING.has(before) || NAME_VERBS.has(after);
}

/** Whether the ordinary word at `span` ("will", "grant") stands for a person here. */
export function usedAsName(text: string, { start, end }: Span): boolean {
    const word = text.slice(start, end);
    const { left, right, before, after, sign } = surroundingsOf(text, { start, end });
    const isCapitalised = /^\p{Lu}\p{Ll}/u.test(word);
    const hasObject = DETERMINERS.has(after) || OBJECTS.has(after);

    if (left.endsWith('@') || (TITLES.has(before) && (isCapitalised || !hasObject))) return true;
    if (MONTHS.has(word.toLowerCase()) && (TIME_WORDS.has(before) || /^\d/.test(before) || /^\d/.test(after))) {
        return false;
    }
    if (isCapitalised) {
        const opensSentence = /(?:^|[.!?:\n])[\s"'(*>-]*$/.test(left);
        return !(opensSentence && (hasObject || (word === 'Will' && /^ +\p{Lu}/u.test(right))));
    }
    if (DETERMINERS.has(before) && !sign) return false;
    if (/^'s\b/.test(right) || NAME_VERBS.has(after)) return true;
    if (GREETINGS.has(before)) return !hasObject;
    // "tell mark" addresses someone; in "the call will end", the cue is a noun.
    return ADDRESSING.has(before) && !/\b(?:an?|the|this|that|my|your|our|their|his|her) +\p{L}+ +$/iu.test(left);
}
