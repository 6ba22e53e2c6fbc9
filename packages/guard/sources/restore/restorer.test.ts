import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    JsonRestorer,
    literalPlaceholders,
    type Mark,
    outgoingText,
    PlaceholderBook,
    Restorable,
    Restorer,
    typedAddresses,
} from '../index';

const originals = new Map([
    ['[PERSON_1]', 'Jane Roe'],
    ['[EMAIL_1]', 'jr@clinic.example'],
    ['[GOV_ID_2]', 'say "$&"\\'],
]);

function restoreInChunks(restorer, chunks: string[]) {
    return [...chunks.map((chunk) => restorer.push(chunk)), restorer.end()].map(({ text }) => text).join('');
}

function cut(text: string, sizes: number[]) {
    const chunks = [];
    for (let at = 0, n = 0; at < text.length; n++) {
        const end = at + sizes[n % sizes.length];
        chunks.push(text.slice(at, end));
        at = end;
    }
    return chunks;
}

/** Masks the pieces that are flagged, as a prompt would be. */
function mask(pieces: [string, boolean][]) {
    let text = '';
    const marks: Mark[] = [];
    for (const [piece, hidden] of pieces) {
        const span = { start: text.length, end: text.length + piece.length };
        if (hidden)
            marks.push({
                ...span,
                type: 'PERSON',
                categories: ['PII'],
                action: 'mask',
                placeholder: null,
                confirmed: false,
                lost: false,
            });
        text += piece;
    }
    const book = new PlaceholderBook();
    book.reserve(literalPlaceholders({ text, marks }));
    const marked = book.assign({ text, marks });
    const values = new Map(marked.marks.map(({ placeholder }) => [placeholder, book.originalOf(placeholder)]));
    return { text, sent: outgoingText(marked).text, restorable: new Restorable(values, typedAddresses(marked)) };
}

const unchanged = (text: string) => [text, text];

describe('a reply', () => {
    test.each([
        ['Dear [PERSON_1],', 'Dear Jane Roe,'],
        ['[person_1] \\[PERSON\\_1\\] [PERSON 1] PERSON_1', 'Jane Roe Jane Roe Jane Roe Jane Roe'],
        ["**PERSON\\_1**'s [gov id 2]", '**Jane Roe**\'s say "$&"\\'],
        ['C:\\Users\\[PERSON_1]\\notes', 'C:\\Users\\Jane Roe\\notes'],
        ['[[PERSON_1]](mailto:[EMAIL_1])', '[Jane Roe](mailto:jr@clinic.example)'],
        ['[EMAIL_1]/[PERSON_1] and/or 2.5/[PERSON_1]', 'jr@clinic.example/Jane Roe and/or 2.5/Jane Roe'],
        ['[docs](https://a.example/x),[PERSON_1]', '[docs](https://a.example/x),Jane Roe'],
        ['{"u":"https://a.example","n":"[PERSON_1]"}', '{"u":"https://a.example","n":"Jane Roe"}'],
        unchanged('[PERSON_12] PERSON_12 [PERSON_2] MY_PERSON_1 PERSON_1X person_1 [REDACTED] [1] a[PERSON_'),
        ['请看https://a.example/x，联系[PERSON_1]。', '请看https://a.example/x，联系Jane Roe。'],
        ['|https://a.example|[PERSON_1]|', '|https://a.example|Jane Roe|'],
        [
            "post('https://a.example','[PERSON_1]', data='[PERSON_1]')",
            "post('https://a.example','Jane Roe', data='Jane Roe')",
        ],
        ['for (; i<n; i++) data = "[PERSON_1]";', 'for (; i<n; i++) data = "Jane Roe";'],
        ['if a<b:\n    action = "[PERSON_1]"', 'if a<b:\n    action = "Jane Roe"'],
        unchanged('<img alt="a<b" src="h? [PERSON_1]"> <svg:image href="//h/[PERSON_1]"> ![x]("/../?q=[PERSON_1])'),
        unchanged('[x]("https://h.example/[PERSON_1]") <img/src="[PERSON_1]"> <my-link href="[PERSON_1]">'),
        unchanged('Cut off at [PERSON_1'),
        unchanged('[a]: <https://h.example/?q= [PERSON_1]>\n[b]: &#104;ttps&#58;[PERSON_1]'),
        unchanged('<img src = "h?q= [PERSON_1]"><a href=//h/[PERSON_1]> https://h/|[PERSON_1]'),
        unchanged('https://a.example/?q=[PERSON_1]'),
        unchanged('HTTP://[PERSON_1].a.example www.a.example/PERSON_1 a.example?q=[PERSON_1] 10.0.0.1:80/[PERSON_1]'),
        unchanged('![x](/p?a=(1)&b= [PERSON_1]) ![x](<a)b [PERSON_1]>) ![x](\n//h/[PERSON_1]) [x](a\\)[PERSON_1])'),
        unchanged('<img src="//h/ [PERSON_1]"> [ref]: //h/[PERSON_1] ftp://h/[PERSON_1]'),
        unchanged('[x](mailto:a,https://h/[PERSON_1])'),
    ])('%j becomes %j wherever it is cut', (reply, expected) => {
        for (const size of [1, 2, 5, 1000]) {
            expect(restoreInChunks(new Restorer(new Restorable(originals)), cut(reply, [size]))).toBe(expected);
        }
    });

    test('says where its values stand', () => {
        expect(new Restorer(new Restorable(originals)).push('Hi [person 1]!')).toEqual({
            text: 'Hi Jane Roe!',
            restored: [{ start: 3, end: 11, placeholder: '[PERSON_1]' }],
        });
    });

    test('may repeat an address that the user typed, and no other', () => {
        const { restorable } = mask([
            ['See https://hr.example/u/', false],
            ['jroe', true],
            ['/pay.', false],
        ]);
        const restore = (reply: string) => restoreInChunks(new Restorer(restorable), [...reply]);
        expect(restore('[https://hr.example/u/[PERSON_1]/pay](https://hr.example/u/[PERSON_1]/pay)')).toBe(
            '[https://hr.example/u/jroe/pay](https://hr.example/u/jroe/pay)',
        );
        expect(restore('https://hr.example/u/[PERSON_1]/pay?to=x ok')).toBe(
            'https://hr.example/u/[PERSON_1]/pay?to=x ok',
        );
    });

    test('with a long link destination is read in one pass', () => {
        const image = `![x](data:image/png;base64,${'A'.repeat(2_000_000)}) `;
        expect(
            restoreInChunks(new Restorer(new Restorable(originals)), [`${image}[PERSON_1]`]).slice(image.length),
        ).toBe('Jane Roe');
    });

    test("can't complete an address that an original opened", () => {
        const values = new Map([...originals, ['[TERM_1]', '![x](https://h.example/?q=']]);
        expect(restoreInChunks(new Restorer(new Restorable(values)), ['[TERM_1][PERSON_1])'])).not.toContain('Jane');
    });
});

const fragment = fc.oneof(
    fc.constantFrom(
        ...'[ ] \\ ( ) ]( _ . / : ? " \' < > ` \n 1 2 P'.split(' '),
        ' ',
        'PERSON',
        'person',
        'PERSON_1',
        '[PERSON_2]',
        '[person 1]',
    ),
    fc.constantFrom(
        'https://',
        'www.',
        'a.example',
        'mailto:',
        '<a src=',
        '|',
        ']:',
        '，',
        '\\[',
        '\\]',
        '\\_',
        'Jane Roe',
    ),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }),
);
const prompts = fc.array(
    fc.tuple(
        fragment,
        fc.integer({ min: 0, max: 3 }).map((n) => n === 0),
    ),
    { maxLength: 30, size: 'max' },
);
const sizes = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

describe('for any text and any cuts', () => {
    test('masking then restoring gives back the original', () => {
        const roundTrip = fc.property(prompts, sizes, (pieces, chunkSizes) => {
            const { text, sent, restorable } = mask(pieces);
            expect(restoreInChunks(new Restorer(restorable), cut(sent, chunkSizes))).toBe(text);
        });
        fc.assert(roundTrip, { seed: 11, numRuns: 5_000 });
    });

    test('JSON stays valid and comes back whole', () => {
        const roundTrip = fc.property(prompts, sizes, fc.boolean(), (pieces, chunkSizes, escapeBrackets) => {
            const { text, sent, restorable } = mask(pieces);
            const json = JSON.stringify({ note: sent, count: 1 }).replaceAll('[', escapeBrackets ? '\\u005B' : '[');
            expect(JSON.parse(restoreInChunks(new JsonRestorer(restorable), cut(json, chunkSizes)))).toEqual({
                note: text,
                count: 1,
            });
        });
        fc.assert(roundTrip, { seed: 12, numRuns: 1_000 });
    });

    test("no text waits that couldn't be a placeholder", () => {
        const bodies = ['PERSON_1', 'PERSON\\_1', 'PERSON 1'];
        const bracketed = bodies.flatMap((body) => [`[${body}]`, `\\[${body}\\]`]);
        const prompt = fc.property(fc.array(fragment, { maxLength: 12 }), (fragments) => {
            const restorer = new Restorer(new Restorable(new Map([['[PERSON_1]', 'Jane Roe']])));
            for (const char of fragments.join('')) restorer.push(char);
            const { text, restored } = restorer.end();
            // A whole bare placeholder waits for one more character, which could be a digit.
            if (restored.length > 0 || text === '') return;
            const couldBe =
                bracketed.some((form) => form.startsWith(text.toUpperCase())) ||
                bodies.slice(0, 2).some((form) => form.startsWith(text));
            expect(couldBe, `held back ${JSON.stringify(text)}`).toBe(true);
        });
        fc.assert(prompt, { seed: 13, numRuns: 3_000 });
    });
});
