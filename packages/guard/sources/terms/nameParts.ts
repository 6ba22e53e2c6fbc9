import { foldCase } from '../normalise/fold';
import type { Span } from '../normalise/view';
import { ORDINARY_NAME_WORDS, PARTICLES, SUFFIXES, TITLES } from './nameWords';
import { joinSpans } from './spans';
import { type Token, tokenFrom, tokensOf, UNSPACED_SCRIPT } from './tokens';
import { usedAsName } from './usedAsName';

/** `JaneRoe` and `walsh2` hold names too. */
const COMPOUND = /\p{Ll}\p{Lu}|\p{L}\d|\d\p{L}/u;
const COMPOUND_PIECE = /\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})/gu;
const LONGEST_COMPOUND = 60;
/** What may lie between two parts of one name: a space or a sign, initials and particles. */
const WITHIN_NAME = new RegExp(
    String.raw`^[ _-]?(?:\p{Lu}\.? |(?:${[...PARTICLES].join('|')})[ -]){0,3}(?:[OD]')?$`,
    'u',
);

export const isWithinName = (text: string, gap: Span): boolean =>
    gap.end - gap.start < 20 && WITHIN_NAME.test(text.slice(gap.start, gap.end));

/** The single words of known names, and where they turn up again. */
export class NameParts {
    private readonly parts = new Map<string, { isOrdinary: boolean }>();

    constructor(private readonly isOrdinaryWord: (word: string) => boolean) {}

    get isEmpty(): boolean {
        return this.parts.size === 0;
    }

    add(name: string): void {
        const words = tokensOf(name).filter(({ isWord }) => isWord);
        words.forEach(({ folded, start }, at) => {
            if (folded.length < 2 || /\d/.test(folded) || UNSPACED_SCRIPT.test(folded)) return;
            const isLast = at === words.length - 1;
            if ((TITLES.has(folded) && !isLast) || (SUFFIXES.has(folded) && at > 0)) return;
            // "Ben Carter" and "Minh Le" hold no particle, "David ben Gurion" does.
            const isCapitalised = /\p{Lu}/u.test(name.charAt(start));
            const isParticle = PARTICLES.has(folded);
            if (isParticle && !(isCapitalised && (isLast || (at === 0 && /^(?:ben|al|mac)$/.test(folded))))) return;
            const isOrdinary = isParticle || ORDINARY_NAME_WORDS.has(folded) || this.isOrdinaryWord(folded);
            this.parts.set(folded, { isOrdinary: isOrdinary && folded !== 'ben' });
        });
    }

    /** Mentions in normalised `text`; adjacent parts make one span. */
    find(text: string): Span[] {
        if (this.isEmpty) return [];
        const candidates: (Span & { isOrdinary: boolean })[] = [];
        for (let token = tokenFrom(text, 0); token; token = tokenFrom(text, token.end)) {
            if (!token.isWord) continue;
            for (const { start, end, folded } of this.parts.has(token.folded) ? [token] : piecesOf(text, token)) {
                const part = this.parts.get(folded);
                if (part) candidates.push({ start, end, isOrdinary: part.isOrdinary });
            }
        }
        const mentions = candidates.filter((span, at) => {
            if (!span.isOrdinary) return true;
            const [previous, next] = [candidates[at - 1], candidates[at + 1]];
            if (next && isWithinName(text, { start: span.end, end: next.start })) return true;
            // After a name, "will" is usually the verb, unless a sign joins them as in a file name.
            if (previous && /^[_.-]?$/.test(text.slice(previous.end, Math.min(span.start, previous.end + 2))))
                return true;
            return usedAsName(text, span) && !isPieceOfWord(text, span);
        });
        const spans = mentions.map(({ start, end }) => ({ start: withPrefix(text, start), end }));
        return joinSpans(spans, (gap) => isWithinName(text, gap));
    }
}

const isPieceOfWord = (text: string, { start, end }: Span): boolean =>
    /[A-Za-z\d]/.test(text.charAt(start - 1) + text.charAt(end));

/** Takes in the O' of O'Dwyer. */
const withPrefix = (text: string, start: number): number =>
    /(?<!\p{L})O'$/iu.test(text.slice(Math.max(0, start - 3), start)) ? start - 2 : start;

function piecesOf(text: string, token: Token): Token[] {
    const word = text.slice(token.start, token.end);
    if (word.length < 4 || word.length > LONGEST_COMPOUND || !COMPOUND.test(word)) return [];
    const pieces = [...word.matchAll(COMPOUND_PIECE)].filter(([piece]) => piece.length > 2);
    return pieces.map(({ 0: piece, index }) => {
        const start = token.start + index;
        return { start, end: start + piece.length, folded: foldCase(piece), isWord: true };
    });
}
