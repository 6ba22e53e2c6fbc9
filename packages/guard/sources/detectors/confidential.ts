import type { Span } from '../normalise/view';
import { markedBlock } from './markedBlock';
import { before, finding, matchAt, type Rule, regex, spanOf } from './rule';

const QUALIFIER =
    '(?:strictly|highly|company|commercially|private|privileged|proprietary|confidential|streng|strictement|estrictamente)';
const MARKING = regex('gi')`
    \b(?:${QUALIFIER}(?:,| and| &| /)? ){0,3}
    (?:confidential|proprietary|trade secret|top secret|(?:for )?internal (?:use )?only|not for (?:external |public )?distribution
    |do not (?:distribute|disclose)|commercial[ -]in[ -]confidence|attorney[ -]client privileged?|under nda|invention disclosure
    |record of invention|(?:unpublished|unfiled|draft) patent application|vertraulich|geschäftsgeheimnis|confidentiel(?:le)?|confidencial|riservato|vertrouwelijk)
    (?: (?:information|material|draft|document|memo|form|report|record|notice))?\b`;

/** The text before a marking on its line, when it is only decoration, a field name or the owner's name. */
const OPENS_LINE = /(?:^|\n|[:.!?] |["[(]| [|—-] )[^\p{L}\n]{0,40}(?:\p{Lu}[\p{L}&.]{1,20},? ){0,3}$/u;
const CLOSES_MARKING =
    /[ \t]{0,8}(?:$|[\r\n:\])*|=#]|[—-]{1,3}[ -]|—|[.!]\s|[.!]$|,? do not |(?:no\. ?)?[A-Z]{0,4}-?\d)/y;
const DECLARES = regex('i')`
    \b(?:(?:this|these|the following|the attached|what follows|everything below|the \w+ below)(?: \w+){0,3}? (?:is|are|contains?)
    |marked(?: as)?|treat (?:this|the following)(?: \w+)? as|keep (?:this|the following)(?: \w+)?|here(?: is|'s) (?:our|my|the))
    (?: (?:an?|our|considered))? $`;
/** The footer of every corporate email, and a contract's clause about secrecy, mark nothing. */
const BOILERPLATE = /intended (?:solely|only|recipient|for the)|in error|shall mean|" means|addressee/i;

function isMarking(text: string, { start, end }: Span): boolean {
    const marking = text.slice(start, end);
    const left = before(text, start, 90);
    const right = text.slice(end, end + 200);
    if (
        BOILERPLATE.test(right) ||
        /\b(?:not|non)[ -]$|[_.]$/i.test(left) ||
        /^"?(?:_| ?=[^=]|: ?(?:true|false|bool))/.test(right)
    )
        return false;
    const isQuestion = /^[^.:\n]*\?/.test(right);
    if (DECLARES.test(left)) return !isQuestion && !(/marked(?: as)? $/i.test(left) && !/^[^.\n]{0,30}:/.test(right));
    if (/^: (?:what|how|why)\b[^.\n]{0,60}\?\s*$/i.test(right)) return false;
    // Comments in code say this of private functions.
    if (/^(?:[Ff]or )?internal/.test(marking) && !/^\)?:/.test(right)) return false;
    // A quoted word is mentioned rather than used.
    if (/["']$/.test(left) && /^["']/.test(right)) return false;
    const isCapitals = marking === marking.toUpperCase();
    const opens = OPENS_LINE.test(start > 90 ? `x${left}` : left);
    const closes = matchAt(CLOSES_MARKING, text, end) !== null;
    if (isCapitals && opens) return !/\p{Lu}{2} $/u.test(left) || closes;
    if (isCapitals) return closes && !isQuestion;
    const followsWord = /\p{L} $/u.test(left);
    if (/^(?:invention|record)/i.test(marking) && /\b(?:our|my|this) $/i.test(left))
        return /^[^.\n]{0,40}:/.test(right);
    return opens && closes && (!followsWord || /^\p{Lu}/u.test(marking));
}

export const confidential: Rule = {
    hint: /confiden|proprietary|secret|internal|distribut|disclos|privileg|under nda|invention|patent|vertr|geheimnis|riservato/i,
    pattern: MARKING,
    read(match, text) {
        if (!isMarking(text, spanOf(match))) return [];
        const isInvention = /invention|patent/i.test(match[0]);
        const reason = isInvention ? 'An invention disclosure' : 'Marked as confidential or proprietary';
        return [finding('CONFIDENTIAL', markedBlock(text, spanOf(match)), reason)];
    },
};
