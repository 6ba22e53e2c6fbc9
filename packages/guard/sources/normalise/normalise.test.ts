import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldForMatch } from './fold';
import { normalise } from './normalise';

test.each([
    ['oﬃce ５５ ٣ 𝟗 4️⃣', 'office 55 3 9 4'],
    ['a\u200bb\u00adc\u0000d\u00a0e\u2028f', 'abcd e\nf'],
    ['e\u0301 \u1112\u1161\u11ab ｶﾞ s\u0336', 'é 한 ガ s'],
    ['1–2 1—2 so—then ‘a’ “b”', `1-2 1-2 so—then 'a' "b"`],
    ['J\u0430ne сорок', 'Jane сорок'],
    ['Acme™ 10² हिंदी', 'Acme™ 10² हिंदी'],
    [String.raw`a\u0040b\n\"c\" \ud83d\ude00 d\\n`, 'a@b\n"c" 😀 d\n'],
    ['a%40b%20%C3%A9 %2540 100%de &amp; &#64; &nope;', 'a@b é @ 100%de & @ &nope;'],
    [String.raw`C:\Users\nina\tax`, String.raw`C:\Users\nina\tax`],
])('normalises %j', (text, expected) => {
    expect(normalise(text).text).toBe(expected);
});

test('folds spellings of one value alike', () => {
    expect(foldForMatch('  GROSSE\n ﬁNALE  Été ')).toBe('grosse finale ete');
    expect(foldForMatch('Große finale e\u0301te\u0301')).toBe('grosse finale ete');
});

const ODD = [
    '\u200b',
    '\u00ad',
    'ﬃ',
    '５',
    '𝟗',
    'e\u0301',
    '\u0301',
    '👩🏽‍⚕️',
    '\ud83d',
    '%20',
    '%C3',
    '\\n',
    '\\u0041',
    '\\',
    '&amp;',
    '—',
    ' ',
    'a',
    '한',
];
const noise = fc.string({
    unit: fc.oneof(fc.constantFrom(...ODD), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});
const SEEDED = { seed: 4, numRuns: 1_000 };

test('a value maps back to exactly where it was written, whatever surrounds it', () => {
    const spelling = fc.constantFrom('qzj7', 'q\u200bz\u00adj7', 'ｑｚｊ７', '𝐪z%6a\\u0037');
    const property = fc.property(noise, spelling, noise, (left, value, right) => {
        const view = normalise(`${left} ${value} ${right}`);
        const start = view.text.indexOf('qzj7');
        expect(view.toOriginal({ start, end: start + 4 })).toEqual({
            start: left.length + 1,
            end: left.length + 1 + value.length,
        });
    });
    fc.assert(property, SEEDED);
});

test('every character maps, in order, to a stretch of the original', () => {
    const property = fc.property(noise, (text) => {
        const view = normalise(text);
        let previous = { start: 0, end: 0 };
        for (let at = 0; at < view.text.length; at++) {
            const span = view.toOriginal({ start: at, end: at + 1 });
            expect(previous.start <= span.start && previous.end <= span.end).toBe(true);
            expect(span.start < span.end && span.end <= text.length).toBe(true);
            previous = span;
        }
    });
    fc.assert(property, SEEDED);
});
