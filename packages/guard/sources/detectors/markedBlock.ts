import type { Span } from '../normalise/view';
import { before, matchAt, regex, spanOf } from './rule';

const CLOSING = regex('giu')`
    \n[^\p{L}\n]{0,40}end(?: of)? (?:confidential|proprietary|(?:invention )?disclosure|document|memo)[^\n]{0,60}
    |\[/confidential\]|</confidential>`;

/** What a person asks of the model. "Please tell staff in June" is part of the memo. */
const TASK = `(?:summari[sz]e|translate|rewrite|reword|rephrase|proofread|shorten|simplify|explain|improve|tidy|(?:review|check|fix|turn|make|keep) (?:this|it|the above)|give me|tell me|help me|(?:draft|write) (?:an?|me))`;
const REQUEST = regex('i')`
    ^(?:(?:now|also|ok|so),? )?(?:(?:please|pls) |(?:can|could|would) you (?:please )?)?${TASK}\b
    |^(?:what|how|why|is (?:this|it)|does|any)\b[^.]*\?$|^thank(?:s| you)\W*$|^(?:unrelated|separately)\b`;
const INTRODUCTION = /\b(?:this|following|below|here)\b.*:\s*$/i;
const LONGEST_REQUEST = 240;

/** Where a closing request begins: a last paragraph, or a short last sentence that points back at the material. */
function startOfRequest(text: string, from: number): number {
    const tailStart = Math.max(from, text.length - LONGEST_REQUEST);
    const tail = text.slice(tailStart).trimEnd();
    const paragraph = /\n\s*\n(?!.*\n\s*\n)(.*)$/s.exec(tail);
    const sentence = /(?<=[.!?"])\s+([^.!?\n]{0,50}\b(?:this|it|above)\b[^.!?\n\d]{0,24}[.!?]?)$/.exec(tail);
    const request = [paragraph, sentence].find((found) => found && REQUEST.test(found[1] as string));
    const at = tailStart + (request?.index ?? 0);
    return request && /\p{L}/u.test(text.slice(from, at)) ? at : text.length;
}

function endOfBlock(text: string, marking: Span): number {
    const fences = before(text, marking.start, 200).match(/```|"""/g) ?? [];
    const fenceAt = fences.length % 2 ? text.indexOf(fences.at(-1) as string, marking.end) : -1;
    if (fenceAt >= 0) return fenceAt;
    const closing = matchAt(CLOSING, text, marking.end);
    return closing ? spanOf(closing).end : startOfRequest(text, marking.end);
}

/** Material that is marked at its foot begins after the request that introduces it, if there is one. */
function startOfMaterial(text: string): number {
    const opening = /^[^\n]*?(?::\s|\n)\s*/.exec(text.slice(0, LONGEST_REQUEST))?.[0] ?? '';
    return REQUEST.test(opening.trim()) || INTRODUCTION.test(opening) ? opening.length : 0;
}

/** Little after a marking makes it a footer, and so does coming back on every page. */
function isFooter(text: string, marking: Span, end: number): boolean {
    const following = text.slice(marking.end, end);
    if (following.length < 80) {
        const content = following.replace(/do not \w+|all rights reserved|page \d+(?: of \d+)?/gi, '');
        return !/:.*\w|\n.*\w|\w+ \w+ \w/s.test(content);
    }
    const endsLine = /^[^\n]{0,60}\n/.test(following);
    return endsLine && marking.start > 400 && following.includes(text.slice(marking.start, marking.end));
}

/** The material that a marking covers. Where its end is in doubt, it runs on: the rest is safer hidden. */
export function markedBlock(text: string, marking: Span): Span {
    const end = marking.start + text.slice(marking.start, endOfBlock(text, marking)).trimEnd().length;
    const decoration = /[[(*#=-][ [(*#=-]{0,40}$/.exec(before(text, marking.start, 42))?.[0] ?? '';
    const start = marking.start - decoration.length;
    return { start: isFooter(text, marking, end) ? Math.min(startOfMaterial(text), start) : start, end };
}
