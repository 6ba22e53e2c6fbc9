import type { Category, FindingType } from '@gateway/contract';
import {
    bentPlaceholders,
    isMasked,
    isRevealed,
    type MarkedText,
    type Policy,
    plainView,
    type TypedAddress,
    typedAddresses,
} from '@gateway/guard';

export interface MaskedValue {
    placeholder: string;
    original: string;
    type: FindingType;
    categories: Category[];
}

interface Source {
    policy: Policy;
    values: MaskedValue[];
    typed: TypedAddress[];
    literals: string[];
    hidesAnything: boolean;
}

/** Text that may go to a model: marked text with its actions applied, our own fixed wording, or a mix of the two. */
export class Outgoing {
    /** A cautious guess, since every model counts differently. */
    readonly tokens: number;

    private constructor(
        readonly text: string,
        readonly sources: readonly Source[],
    ) {
        this.tokens = estimateTokens(text);
    }

    /** `policy` is the one that it was marked under. A reply may repeat the addresses in what the user supplied. */
    static of(
        marked: MarkedText,
        policy: Policy,
        { isSupplied = false, isReply = false, view = plainView(marked.text) } = {},
    ): Outgoing {
        const values = marked.marks.filter(isMasked).flatMap(({ placeholder, start, end, type, categories }) => {
            return placeholder ? [{ placeholder, original: marked.text.slice(start, end), type, categories }] : [];
        });
        const typed = isSupplied ? view.pieces(marked).flatMap(typedAddresses) : [];
        const text = view.render(marked);
        // A bent placeholder that a reply left unrestored is no identifier of the user's.
        const literals = isReply ? [] : bentPlaceholders(text);
        const hidesAnything = !marked.marks.every(isRevealed);
        return new Outgoing(text, [{ policy, values, typed, literals, hidesAnything }]);
    }

    /** A template tag: its literal parts are ours, and nothing unscreened can be put between them. */
    static wording(literals: TemplateStringsArray, ...parts: (Outgoing | number)[]): Outgoing {
        const text = String.raw(
            { raw: literals },
            ...parts.map((part) => (typeof part === 'number' ? part : part.text)),
        );
        return new Outgoing(
            text,
            parts.flatMap((part) => (typeof part === 'number' ? [] : part.sources)),
        );
    }

    static paragraphs(parts: readonly Outgoing[]): Outgoing {
        const filled = parts.filter(({ text }) => text !== '');
        return new Outgoing(
            filled.map(({ text }) => text).join('\n\n'),
            filled.flatMap(({ sources }) => sources),
        );
    }

    /** For the body of an `<attachment>` or `<source>`, which it then can't close or imitate. */
    asQuoted(): Outgoing {
        return new Outgoing(this.text.replace(/<(?=\/?(?:attachment|source)\b)/gi, '&lt;'), this.sources);
    }

    asAttribute(): Outgoing {
        return new Outgoing(this.text.replace(/["<>\n]/g, ' '), this.sources);
    }
}

export function estimateTokens(text: string): number {
    return Math.ceil(Buffer.byteLength(text) / 3.3);
}
