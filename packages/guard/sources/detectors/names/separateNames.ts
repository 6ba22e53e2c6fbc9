import type { Span } from '../../normalise/view';
import type { Tagger } from '../../tagger/types';
import { ORDINARY_NAME_WORDS, PARTICLES } from '../../terms/nameWords';

/** A small word between capitalised ones, or a comma between two full names. */
const BREAK = /,? (\p{Ll}{2,20})[.,]? (?=\p{Lu})|(?<=\p{L} \p{L}{2,30}), (?=[\p{L}.]{2,30} \p{L})/gu;

/** Cuts a span in which the model ran names together, so that each person gets a placeholder of their own. */
export function separateNames(text: string, span: Span, tagger: Tagger): Span[] {
    const names: Span[] = [];
    let { start } = span;
    for (const { 0: gap, 1: word, index } of text.slice(span.start, span.end).matchAll(BREAK)) {
        const isOrdinary = word && (tagger.isOrdinaryWord(word) || ORDINARY_NAME_WORDS.has(word));
        if (word && (PARTICLES.has(word) || !isOrdinary)) continue;
        if (span.start + index > start) names.push({ start, end: span.start + index });
        start = span.start + index + gap.length;
    }
    return [...names, { start, end: span.end }];
}
