import type { Span } from '../../normalise/view';
import type { Tagger } from '../../tagger/types';
import { ORDINARY_NAME_WORDS, WORD_LIKE_NAMES } from '../../terms/nameWords';
import { actsAsPerson } from '../../terms/usedAsName';
import { before, regex } from '../rule';

type Guess = Span & { score: number };

const ABBREVIATION = /^(?:i\. ?e|e\. ?g|p\. ?s|n\. ?b|r\. ?i\. ?p|[ecp]\. ?s\. ?t|n't)$/i;
const AFTER_DETERMINER = /\b(?:an?|the|any|this|that|such|each|every|no) $/i;
const OPENS_SENTENCE = /(?:^|[.!?] |\n)$/;

const TITLE = /^(?:#{1,6} )?[\p{L}\d]+(?:[ _/-]{1,3}[\p{L}\d]+){1,6}(?:\.[a-z]{2,4})?$|^\p{L}+\.[a-z]{2,4}$/u;
/** A sentence is no title, and a document of these kinds is usually titled with its subject's name. */
const NO_PLAIN_TITLE = regex('i')`
    (?<![a-z])(?:is|was|has|had|will|can|to|from|with|by|[a-z]{3,20}ed|cv|resume|appraisal|review|letter|referral|notes|contract
    |offer|payslip|complaint|statement|discharge|results|interview|reference|application|passport|file|case|estate)(?![a-z])`;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

/** The first line or Markdown heading that holds `span`, if it is as short as a title. */
function titleAround(text: string, span: Span): string | undefined {
    const left = before(text, span.start, 80).split('\n').at(-1) as string;
    const line = (left + text.slice(span.start, span.end + 80).split('\n')[0]).trim();
    return (left.length === span.start || line.startsWith('#')) && TITLE.test(line) ? line : undefined;
}

function isPlainTitle(text: string, span: Span, tagger: Tagger): boolean {
    const title = titleAround(text, span);
    if (!title || NO_PLAIN_TITLE.test(title)) return false;
    return wordsOf(title.replace(/\.\w+$/, '')).every((word) => word.length < 4 || tagger.isOrdinaryWord(word));
}

/** How sure the model must be of a lone ordinary word. A capital is evidence enough, unless an article precedes it. */
function scoreNeeded(word: string, left: string): number {
    if (AFTER_DETERMINER.test(left)) return 0.9;
    return word === word.toLowerCase() ? 0.6 : 0;
}

/**
 * Whether a guess at a name is better explained as a letter, an acronym, or a word that few people are named:
 * "Kayak returns", "any Lien". The surer the model is, the more it takes to overrule it.
 */
export function isStrayWord(text: string, guess: Guess, tagger: Tagger): boolean {
    const found = text.slice(guess.start, guess.end);
    const left = before(text, guess.start, 8);
    if (ABBREVIATION.test(found)) return true;
    if (actsAsPerson(text, guess)) return false;
    // "Q. Did you…", "B. The appeal".
    if (/^[A-Z]$/.test(found)) return guess.score < 0.7 && OPENS_SENTENCE.test(left) && text[guess.end] === '.';
    const words = wordsOf(found);
    if (words.some((word) => ORDINARY_NAME_WORDS.has(word) || WORD_LIKE_NAMES.has(word))) return false;
    if (words.every((word) => word.length > 2 && tagger.isOrdinaryWord(word))) {
        return (words.length === 1 && guess.score < scoreNeeded(found, left)) || isPlainTitle(text, guess, tagger);
    }
    return /^(?:[A-Z]{3,5}|[a-z])$/.test(found) && guess.score < 0.7 && /[a-z]{2}\.? $/.test(left);
}
