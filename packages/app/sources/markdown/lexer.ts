import { Lexer, Marked, type MarkedToken } from 'marked';

const unrecognised = (): undefined => undefined;

// Raw HTML stays text. So do link definitions, which would change finished blocks and capture citations.
const { defaults } = new Marked({
    gfm: true,
    breaks: true,
    tokenizer: { html: unrecognised, tag: unrecognised, def: unrecognised },
});

/** The block structure alone: each block's inline text is left for `lexInline`. */
export function lexBlocks(source: string): MarkedToken[] {
    return new Lexer(defaults).blockTokens(source.replace(/\r\n?/g, '\n'), []) as MarkedToken[];
}

export function lexInline(source: string): MarkedToken[] {
    return new Lexer(defaults).inlineTokens(source) as MarkedToken[];
}
