import type { Span } from '../normalise/view';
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

const CLOSING =
    /\n[^\p{L}\n]{0,40}end(?: of)? (?:confidential|proprietary|(?:invention )?disclosure|document|memo)[^\n]{0,60}|\[\/confidential\]|<\/confidential>/giu;
const REQUEST = regex('i')`
    ^(?:(?:now|also|ok|so),? )?(?:please|pls|can you|could you|would you|summari[sz]e|translate|rewrite|reword|proofread|explain
    |review|draft|write|make|give|tell|what|how|why|is (?:this|it)|does|thanks|thank you|unrelated|separately|here(?: is|'s))\b`;
const LONGEST_REQUEST = 240;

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

/** Where the material ends: at its closing mark or fence, or before a last paragraph that asks for something. */
function endOfBlock(text: string, marking: Span): number {
    const fences = before(text, marking.start, 200).match(/```|"""/g) ?? [];
    const fenceAt = fences.length % 2 ? text.indexOf(fences.at(-1) as string, marking.end) : -1;
    if (fenceAt >= 0) return fenceAt;
    const closing = matchAt(CLOSING, text, marking.end);
    if (closing) return spanOf(closing).end;
    const content = text.trimEnd();
    const lastBreak = content.lastIndexOf('\n\n');
    const last = content.slice(lastBreak).trim();
    const hasBody = /\p{L}/u.test(text.slice(marking.end, Math.max(marking.end, lastBreak)));
    return hasBody && last.length < LONGEST_REQUEST && REQUEST.test(last) ? lastBreak : text.length;
}

/** Where material that is marked at its foot begins: after the request that introduces it, if there is one. */
function startOfBlock(text: string): number {
    const opening = /^[^\n]{0,240}?(?::\s|\n)\s*/.exec(text.slice(0, LONGEST_REQUEST + 20))?.[0] ?? '';
    return REQUEST.test(opening) || /\b(?:this|following|below)\b.*:\s*$/i.test(opening) ? opening.length : 0;
}

export const confidential: Rule = {
    hint: /confiden|proprietary|secret|internal|distribut|disclos|privileg|under nda|invention|patent|vertr|geheimnis|riservato/i,
    pattern: MARKING,
    read(match, text) {
        const marking = spanOf(match);
        if (!isMarking(text, marking)) return [];
        const end = marking.start + text.slice(marking.start, endOfBlock(text, marking)).trimEnd().length;
        const following = text.slice(marking.end, end);
        // Little after it makes it a footer, and so does coming back on every page.
        const standsAlone = /^[^\n]{0,60}\n/.test(following);
        const isFooter =
            (following.length < 80 && !/:.*\w|\n.*\w|[.—-] (?!do not|all rights|page)\w+ \w+ \w/is.test(following)) ||
            (standsAlone && marking.start > 400 && following.includes(match[0]));
        const lineStart =
            marking.start - (/[[(*#=-][ [(*#=-]{0,40}$/.exec(before(text, marking.start, 42))?.[0].length ?? 0);
        const start = isFooter ? Math.min(startOfBlock(text), lineStart) : lineStart;
        const reason = /invention|patent/i.test(match[0])
            ? 'An invention disclosure'
            : 'Marked as confidential or proprietary';
        return [finding('CONFIDENTIAL', { start, end }, reason)];
    },
};
