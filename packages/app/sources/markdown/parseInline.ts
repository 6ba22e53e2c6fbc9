import { decodeHTMLStrict } from 'entities/decode';
import type { MarkedToken, Token, Tokens } from 'marked';
import { splitBySpans } from '@/chat/splitBySpans';
import type { Inline } from './document';
import { lexInline } from './lexer';
import type { Shielded } from './shield';

type Reveal = Shielded['reveal'];

const CITATION = /(\[\d{1,2}(?:, ?\d{1,2})*\])/;
const OPENABLE = /^(?:https?:\/\/|mailto:|tel:)/i;

export function parseInline(source: string, reveal: Reveal): Inline[] {
    return convert(lexInline(source), reveal);
}

function convert(tokens: Token[], reveal: Reveal): Inline[] {
    return (tokens as MarkedToken[]).flatMap((token): Inline[] => {
        switch (token.type) {
            case 'strong':
            case 'em':
            case 'del':
                return [{ kind: token.type, children: convert(token.tokens, reveal) }];
            case 'codespan':
                return [{ kind: 'codespan', children: literal(token.text, reveal) }];
            case 'link':
            case 'image':
                return link(token, reveal);
            case 'br':
                return [{ kind: 'text', text: '\n' }];
            case 'escape':
                return literal(token.text, reveal);
            default:
                return prose(token.raw, reveal);
        }
    });
}

export function literal(source: string, reveal: Reveal): Inline[] {
    const { text, restored } = reveal(source);
    return splitBySpans(text, restored).map((piece) => ({ kind: piece.span ? 'restored' : 'text', text: piece.text }));
}

function prose(source: string, reveal: Reveal): Inline[] {
    return source.split(CITATION).flatMap((part, position): Inline[] => {
        if (position % 2 === 0) return literal(decodeHTMLStrict(part), reveal);
        return (part.match(/\d+/g) ?? []).map((digits) => ({ kind: 'citation', index: Number(digits) }));
    });
}

/** An image is never loaded: it becomes a link like any other. */
function link(token: Tokens.Link | Tokens.Image, reveal: Reveal): Inline[] {
    const children = convert(token.tokens, reveal);
    // The scheme is checked before values go back in, so a value can't supply one.
    if (!OPENABLE.test(token.href)) return children;
    const { text: address, restored } = reveal(token.href);
    const destination = { address, holdsRestored: restored.length > 0 };
    return [{ kind: 'link', destination, isImage: token.type === 'image', children }];
}
