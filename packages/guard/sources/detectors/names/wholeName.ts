import type { Span } from '../../normalise/view';
import type { Tagger } from '../../tagger/types';
import { PARTICLES, TITLES, wordSet } from '../../terms/nameWords';
import { before, matchAt, regex } from '../rule';

const CAPITALISED = String.raw`\p{Lu}\p{Ll}[\p{L}-]{0,24}`;
/** A peer's title is part of the name, as "Mr" isn't. */
const LEADING = regex('u')`
    (?<![\p{L}.])(?:(?:Lord|Lady)(?: Justice)? |(?:\p{Lu}\. ?){1,3}(?<!\b[MD]\. ?))?
    (?:[AaEe]l-|[OD]'|(?:van|von|Van|Von|De|Di|Le|La)(?: de[rn]?)? )?$`;
const TRAILING = regex('uy')`
    (?: ["(]${CAPITALISED}[")] ${CAPITALISED}|,? (?:\p{Lu}\.){2,3}|-${CAPITALISED}| (?:II|III|IV|VI{1,3})\b
    | (?:the|der|die|dem|le|el) (?:Great|Elder|Younger|Großen?|Älteren?|Jüngeren?|Grande?)\b)`;
const NEXT_WORD = regex(
    'uy',
)` (?:(?:${[...PARTICLES].filter(({ length }) => length > 2).join('|')}) )?(${CAPITALISED})(?![\p{L}:])`;
const NO_SURNAME = wordSet(`
    monday tuesday wednesday thursday friday saturday sunday january february september october november december
    the this that please thanks can could would is was has and but we you he she it they our my re`);

/** Takes in the parts of a name that the model left out, since half a name is still a leak. */
export function wholeName(text: string, span: Span, tagger: Tagger): Span {
    const start = span.start - (LEADING.exec(before(text, span.start, 16))?.[0].length ?? 0);
    let end = span.end + (matchAt(TRAILING, text, span.end)?.[0].length ?? 0);
    const [next, word = ''] = matchAt(NEXT_WORD, text, end) ?? [];
    const lower = word.toLowerCase();
    // After a full name, an ordinary word is more likely a job, a team or the next sentence.
    const isAlone = /^\p{Lu}\p{Ll}+$/u.test(text.slice(start, end));
    if (next && !NO_SURNAME.has(lower) && !TITLES.has(lower) && (isAlone || !tagger.isOrdinaryWord(lower)))
        end += next.length;
    return { start, end };
}
