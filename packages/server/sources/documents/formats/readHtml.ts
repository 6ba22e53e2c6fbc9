import type { FormatCallback, SelectorDefinition } from 'html-to-text';

const SKIPPED = ['img', 'svg', 'script', 'style', 'template'];

const cell: FormatCallback = (element, walk, builder) => {
    walk(element.children, builder);
    builder.addInline(' | ');
};

const SELECTORS: SelectorDefinition[] = [
    ...SKIPPED.map((selector) => ({ selector, format: 'skip' })),
    // The library would write headings in capitals, which disguises names.
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
    ...['tr', 'caption', 'dt', 'dd', 'title', 'option'].map((selector) => ({ selector, format: 'block' })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'cell' })),
    { selector: 'a', options: { ignoreHref: true } },
];

/** What a reader of the page would see, with a table's rows on a line each. */
export async function readHtml(html: string): Promise<string> {
    const { convert } = await import('html-to-text');
    const text = convert(html, { wordwrap: false, formatters: { cell }, selectors: SELECTORS });
    return text.replace(/ \|$/gm, '');
}
