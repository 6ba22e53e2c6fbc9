import type { Category, FindingType } from '@gateway/contract';
import type { Detection } from '../detection';
import { normalise } from '../normalise/normalise';
import { findInReadings } from './findInReadings';
import { isWithinName, NameParts } from './nameParts';
import { ORDINARY_NAME_WORDS } from './nameWords';
import { PhraseIndex } from './phraseIndex';
import { joinSpans } from './spans';
import { type Token, tokensOf, UNSPACED_SCRIPT } from './tokens';

type Kind = Pick<Detection, 'category' | 'type'>;

const NAME_REASON = 'A name found earlier, or part of one';
const VALUE_REASON = 'A value found earlier';
/** A longer value is indexed in pieces, which bounds the search and catches a partial quotation. */
const PIECE_TOKENS = 24;

/** A card's code, a house number or "MS" would match all over an innocent text. */
function isTooCommon(text: string, words: Token[], type: FindingType): boolean {
    const letters = words.map(({ folded }) => folded).join('');
    if (UNSPACED_SCRIPT.test(letters)) return letters.length < 2;
    if (type === 'PERSON') return words.length < 2 || words.every(({ folded }) => folded.length < 2);
    if (type === 'CREDENTIAL' || type === 'TERM') return text.length < 4;
    if (/^\d+$/.test(letters)) return letters.length < 5;
    return letters.length < 3 || (words.length === 1 && ORDINARY_NAME_WORDS.has(letters));
}

/** Values that were already found, caught again wherever they recur; for a name, its parts too. */
export class KnownValues {
    private readonly kinds = new Map<string, Kind>();
    private readonly phrases = new PhraseIndex<Kind>();
    private readonly common = new PhraseIndex<{ text: string; kind: Kind }>();
    private readonly names: NameParts;

    /** `isOrdinaryWord` adds to the built-in list of name parts that are also words. */
    constructor(isOrdinaryWord: (word: string) => boolean = () => false) {
        this.names = new NameParts(isOrdinaryWord);
    }

    add({ text, type, category }: { text: string; type: FindingType; category: Category }): void {
        const value = normalise(text).text;
        const tokens = tokensOf(value);
        const words = tokens.filter(({ isWord }) => isWord);
        if (type === 'PERSON') this.names.add(value);
        const kind = this.kinds.get(category + type) ?? { category, type };
        this.kinds.set(category + type, kind);
        if (isTooCommon(value, words, type)) {
            if (value.length > 1) this.common.add(value, { text: value, kind });
            return;
        }
        for (let at = 0; at < tokens.length; at += PIECE_TOKENS) {
            const first = Math.max(0, Math.min(at, tokens.length - PIECE_TOKENS));
            const piece = tokens.slice(first, first + PIECE_TOKENS);
            if (piece.some(({ isWord }) => isWord))
                this.phrases.add(value.slice(piece[0]?.start, piece.at(-1)?.end), kind);
        }
    }

    /** `withCommon` adds the values that are too common to follow, where they stand exactly as they were found. */
    find(text: string, { withCommon = false } = {}): Detection[] {
        if (this.kinds.size === 0) return [];
        return findInReadings(text, (normalised) => this.findIn(normalised, withCommon && !this.common.isEmpty));
    }

    private findIn(text: string, withCommon: boolean): Detection[] {
        const matches = this.phrases.find(text);
        for (const { start, end, value } of withCommon ? this.common.find(text) : []) {
            if (text.slice(start, end) === value.text) matches.push({ start, end, value: value.kind });
        }
        const names = [...this.names.find(text), ...matches.filter(({ value }) => value.type === 'PERSON')];
        const found: Detection[] = joinSpans(names, (gap) => isWithinName(text, gap)).map(({ start, end }) => {
            return { category: 'PII', type: 'PERSON', start, end, reason: NAME_REASON };
        });
        for (const kind of this.kinds.values()) {
            if (kind.type === 'PERSON') continue;
            const ofKind = matches.filter(({ value }) => value === kind);
            const spans = joinSpans(ofKind, ({ start, end }) => kind.type === 'CONFIDENTIAL' && end - start < 3);
            for (const { start, end } of spans) found.push({ ...kind, start, end, reason: VALUE_REASON });
        }
        return found;
    }
}
