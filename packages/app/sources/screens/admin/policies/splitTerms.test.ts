import { expect, test } from 'vitest';
import { splitTerms } from './splitTerms';

const NONE = new Set<string>();

test.each([
    ['lines', 'Osprey\nBlue bird\nKite', 'lines'],
    ['Windows lines, blank rows and a byte-order mark', '\uFEFFOsprey\r\n\r\n  Blue\u00A0bird \r\nKite\r\n', 'lines'],
    ['commas', 'Osprey, Blue bird,Kite,', 'commas'],
    ['semicolons', 'Osprey; Blue bird;\nKite;;', 'semicolons'],
    ['spreadsheet cells', 'Osprey\tBlue bird\n\t\nKite\t', 'lines'],
    ['a quoted column', '"Osprey"\n"Blue\nbird"\n"Kite"', 'lines'],
    ['quoted cells', '"Osprey", "Blue bird", "Kite"', 'commas'],
    ['bullets', '• Osprey\n\uF0B7\tBlue bird\n  - Kite', 'lines'],
    ['numbers', '1. Osprey\n2.\tBlue bird\n(c) Kite', 'lines'],
    ['curly and single quotes', "“Osprey”, 'Blue bird', « Kite »", 'commas'],
    ['a full line and a short one', 'Osprey, Blue bird, Kite\nkite', 'commas'],
    ['repeats in another case', 'Osprey\nOSPREY\nBlue bird\nKite\nkite', 'lines'],
])('%s give the same terms', (_name, pasted, separator) => {
    expect(splitTerms(pasted, NONE)).toMatchObject({
        terms: ['Osprey', 'Blue bird', 'Kite'],
        separator,
        hasStrayQuote: false,
    });
});

test.each(['Acme, Inc.\nKite', '"Acme, Inc.",Kite', 'Acme, Inc.; Kite', 'Acme, Inc.\tKite'])(
    '%j keeps its comma',
    (pasted) => {
        expect(splitTerms(pasted, NONE).terms).toEqual(['Acme, Inc.', 'Kite']);
    },
);

test.each(['3.5 Turbo', '-fast', 'J. Crew', '7 Up', "'t Hooft", 'C++'])('%j keeps its signs', (term) => {
    expect(splitTerms(term, NONE).terms).toEqual([term]);
});

test("a formula's commas separate nothing", () => {
    expect(splitTerms('1,3,7-trimethylxanthine\nKite', NONE).terms).toEqual(['1,3,7-trimethylxanthine', 'Kite']);
});

test('the guess can be overruled', () => {
    expect(splitTerms('Acme, Inc.', NONE)).toMatchObject({ terms: ['Acme', 'Inc.'], choices: ['lines', 'commas'] });
    expect(splitTerms('Acme, Inc.', NONE, 'lines').terms).toEqual(['Acme, Inc.']);
});

test('an unclosed quote swallows nothing', () => {
    expect(splitTerms('"Osprey\nKite', NONE)).toMatchObject({ terms: ['"Osprey', 'Kite'], hasStrayQuote: true });
});

test('terms already listed are counted, and one that is too long is named', () => {
    const long = 'x'.repeat(201);
    expect(splitTerms(`Kite\n${long}`, new Set(['kite']))).toMatchObject({
        repeats: 1,
        invalid: { term: long, problem: 'At most 200 characters' },
    });
});
