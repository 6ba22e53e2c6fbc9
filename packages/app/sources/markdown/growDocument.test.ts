import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { appendRestored, plainText, type RestoredText } from './document';
import { EMPTY_DOCUMENT, growDocument } from './growDocument';

const plain = (text: string): RestoredText => ({ text, restored: [] });
const value = (text: string): RestoredText => ({
    text,
    restored: [{ start: 0, end: text.length, placeholder: '[TERM_1]' }],
});
const join = (...parts: (string | RestoredText)[]) =>
    parts.map((part) => (typeof part === 'string' ? plain(part) : part)).reduce(appendRestored, plain(''));
const parse = (...parts: (string | RestoredText)[]) => growDocument(EMPTY_DOCUMENT, join(...parts), 'whole').blocks;
const streaming = (text: string) => growDocument(EMPTY_DOCUMENT, plain(text), 'streaming').blocks;
const text = (content: string) => ({ kind: 'text', text: content });
const restored = (content: string) => ({ kind: 'restored', text: content });

describe('restored values', () => {
    const awkward = '*a* | `b`\n```\n# [c](https://example.com) <b> &amp;';

    it('stay text in prose, tables and code', () => {
        const blocks = parse(
            '**',
            value(awkward),
            '**\n\n| A |\n|-|\n| ',
            value(awkward),
            ' |\n\n```\nx',
            value(awkward),
        );
        expect(blocks).toMatchObject([
            { children: [{ kind: 'strong', children: [restored(awkward)] }] },
            { rows: [[[restored(awkward)]]] },
            { kind: 'code', text: `x${awkward}`, restored: [{ start: 1, end: awkward.length + 1 }] },
        ]);
    });

    it('go into link text and mailto destinations', () => {
        expect(parse('[', value('Jane] Roe'), '](mailto:', value('jane@example.com'), ')')).toMatchObject([
            {
                children: [
                    {
                        destination: { address: 'mailto:jane@example.com', holdsRestored: true },
                        children: [restored('Jane] Roe')],
                    },
                ],
            },
        ]);
    });

    it.each(['\u{F0000}', '&#983040;', '&#xF0000;', '&#x0000000F0000;', '&\\#983040;', '&amp;#983040;'])(
        'cannot be copied into a link by writing %s',
        (forged) => {
            const blocks = parse(value('Jane Roe'), ` [x](https://example.com/${forged}) ${forged}`);
            expect(JSON.stringify(blocks).match(/Jane Roe/g)).toHaveLength(1);
        },
    );
});

describe('untrusted Markdown', () => {
    it('keeps HTML as text and refuses other schemes', () => {
        expect(parse('<img src=x onerror=y> [run](javascript:alert(1))')).toEqual([
            { kind: 'paragraph', children: [text('<img src=x onerror=y> '), text('run')] },
        ]);
    });

    it.each([50, 20_000])('stays readable and shallow under %i nested quotes', (depth) => {
        const parsed = JSON.stringify(parse(`${'>'.repeat(depth)} deep`));
        expect(parsed).toContain('deep');
        expect(parsed.split('"quote"').length).toBeLessThan(12);
    });

    it('turns an image into a link', () => {
        expect(parse('![chart](https://example.com/a.png)')).toMatchObject([
            { children: [{ kind: 'link', isImage: true, children: [text('chart')] }] },
        ]);
    });

    it('finds citations outside code, and decodes entities', () => {
        expect(parse('R&amp;D [1][2, 3] `a[1]`')).toMatchObject([
            {
                children: [
                    text('R&D '),
                    { index: 1 },
                    { index: 2 },
                    { index: 3 },
                    text(' '),
                    { children: [text('a[1]')] },
                ],
            },
        ]);
    });
});

describe('while streaming', () => {
    it.each([
        ['A **bold wo', 'A bold wo'],
        ['A **bold*', 'A bold'],
        ['Run `npm te', 'Run npm te'],
        ['See [the guide](https://exa', 'See the guide'],
        ['Steps\n-', 'Steps'],
        ['Totals\n| Region | Sa', 'Totals'],
        ['2 * 3 and 4*5', '2 * 3 and 4*5'],
    ])('%j shows no syntax', (partial, shown) => {
        const blocks = streaming(partial);
        expect(blocks.map((block) => block.kind === 'paragraph' && plainText(block.children))).toEqual([shown]);
    });

    it('shows all of a stopped reply, without its open syntax', () => {
        const { blocks } = growDocument(EMPTY_DOCUMENT, plain('The **answer is\n42'), 'cut');
        expect(blocks.map((block) => block.kind === 'paragraph' && plainText(block.children))).toEqual([
            'The answer is\n42',
        ]);
    });

    it('shows an open fence as code', () => {
        expect(streaming('```ts\nconst a = 1;\n``')).toMatchObject([
            { kind: 'code', language: 'ts', text: 'const a = 1;' },
        ]);
    });

    it('keeps finished blocks, items and rows as the same objects', () => {
        const start = '# Title\n\n1. one\n1. two\n\n| A |\n|-|\n| x |\n';
        const before = growDocument(EMPTY_DOCUMENT, plain(start), 'streaming');
        const after = growDocument(before, plain(`${start}| y |\n\nMore\nte`), 'streaming');
        for (const index of [0, 1, 2]) expect(after.blocks[index]).toBe(before.blocks[index]);
        const [early, late] = [before, after].map(({ blocks }) => blocks.find((block) => block.kind === 'table'));
        expect(late?.rows).toHaveLength(2);
        expect(late?.rows[0]).toBe(early?.rows[0]);
    });

    it('starts over when the text is replaced', () => {
        const before = growDocument(EMPTY_DOCUMENT, plain('One\n\nTwo\n\n'), 'streaming');
        expect(growDocument(before, plain('Other'), 'whole').blocks).toEqual(parse('Other'));
    });

    it('ends as if it had been parsed at once, however it is cut', () => {
        const fragment = fc.constantFrom(
            ...[
                'word ',
                '\n',
                '\n\n',
                '\r\n',
                '\n- item',
                '\n1. step',
                '\n  - inner',
                '\n- [x] done',
                '\n## Head\n',
            ].map(plain),
            ...[
                '\n```js\n',
                '\n```\n',
                '\n| a | b |\n|---|--:|\n',
                '| 1 | 2 |\n',
                '\n> quote',
                '\n---\n',
                '**',
                '    ',
            ].map(plain),
            value('Jane | *Roe*\n1 High St'),
        );
        fc.assert(
            fc.property(
                fc.array(fragment, { maxLength: 30, size: 'max' }),
                fc.integer({ min: 1, max: 9 }),
                (parts, size) => {
                    const chunks = parts.flatMap((part) =>
                        part.restored.length > 0
                            ? [part]
                            : (part.text.match(new RegExp(`.{1,${size}}`, 'gs')) ?? []).map(plain),
                    );
                    let reply = plain('');
                    let document = EMPTY_DOCUMENT;
                    for (const chunk of chunks) {
                        reply = appendRestored(reply, chunk);
                        document = growDocument(document, reply, 'streaming');
                    }
                    expect(growDocument(document, reply, 'whole').blocks).toEqual(parse(reply));
                },
            ),
            { seed: 7, numRuns: 400 },
        );
    });
});
