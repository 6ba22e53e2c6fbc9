import { ACTIONS, CATEGORIES } from '@gateway/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    confirmWarnings,
    jsonView,
    markText,
    maskAll,
    outgoingText,
    PlaceholderBook,
    Policy,
    placeholderNote,
    remarkText,
    strictest,
    unmaskAll,
} from '../index';

function policyOf(actions = {}, terms = {}, neverFlag = []) {
    const byCategory = (given, fallback) =>
        Object.fromEntries(CATEGORIES.map((category) => [category, given[category] ?? fallback]));
    return new Policy({ actions: byCategory(actions, 'mask'), customTerms: byCategory(terms, []), neverFlag });
}

function found(text: string, value: string, category = 'PII', type = 'PERSON') {
    return { category, type, start: text.indexOf(value), end: text.indexOf(value) + value.length, reason: '' };
}

test('each character gets the strictest action of the findings that cover it', () => {
    const finding = fc.record({
        start: fc.nat(30),
        length: fc.integer({ min: 1, max: 10 }),
        category: fc.constantFrom(...CATEGORIES),
    });
    const actions = fc.record(
        Object.fromEntries(CATEGORIES.map((category) => [category, fc.constantFrom(...ACTIONS)])),
    );
    const property = fc.property(fc.array(finding, { maxLength: 8 }), actions, (spans, chosen) => {
        const text = 'x'.repeat(40);
        const policy = policyOf(chosen);
        const detections = spans.map(({ start, length, category }) => ({
            start,
            end: start + length,
            category,
            type: 'TERM',
            reason: '',
        }));
        const { marks } = markText(text, policy.findingsIn(text, detections), policy);
        for (let at = 0; at < text.length; at++) {
            const covers = ({ start, end }) => start <= at && at < end;
            const expected = detections.filter(covers).map(({ category }) => chosen[category]);
            expect(marks.filter(covers).map(({ action }) => action)).toEqual(
                expected.length ? [strictest(expected)] : [],
            );
        }
    });
    fc.assert(property, { seed: 21, numRuns: 500 });
});

test('a confirmed block still hides the name inside it, and is stored without either', () => {
    const text = 'Confidential: Jane Roe leads the bid';
    const policy = policyOf({ IP: 'warn' });
    const book = new PlaceholderBook();
    const marked = book.assign(
        markText(text, [found(text, text, 'IP', 'CONFIDENTIAL'), found(text, 'Jane Roe')], policy),
    );
    expect(outgoingText(confirmWarnings(marked)).text).toBe('Confidential: [PERSON_1] leads the bid');
    expect(outgoingText(marked).text).toBe('[CONFIDENTIAL_1] [PERSON_1] [CONFIDENTIAL_2]');
    expect(unmaskAll(maskAll(marked), (placeholder) => book.originalOf(placeholder))).toEqual(marked);
});

test('earlier text follows new actions and terms, and leaves expired placeholders alone', () => {
    const text = 'Jane Roe and Ivo Lind like Larch';
    const book = new PlaceholderBook();
    const stored = maskAll(
        book.assign(markText(text, [found(text, 'Jane Roe'), found(text, 'Ivo Lind')], policyOf({ PII: 'allow' }))),
    );
    const earlier = unmaskAll(stored, (placeholder) => (placeholder === '[PERSON_2]' ? 'Ivo Lind' : undefined));
    const stricter = policyOf({ PII: 'block' }, { IP: ['larch', 'person'] });
    expect(outgoingText(book.assign(remarkText(earlier, stricter))).text).toBe(
        '[PERSON_1] and [REDACTED] like [TERM_1]',
    );
});

test('a confirmed term stays confirmed, and a newer one inside it does not', () => {
    const text = 'On the north merger';
    const policy = policyOf({ IP: 'warn' }, { IP: ['north merger'] });
    const book = new PlaceholderBook();
    const sent = confirmWarnings(book.assign(markText(text, policy.findingsIn(text, []), policy)));
    expect(outgoingText(remarkText(sent, policy)).text).toBe(text);
    const newer = policyOf({ IP: 'warn', SECRET: 'warn' }, { IP: ['north merger'], SECRET: ['merger'] });
    expect(outgoingText(book.assign(remarkText(sent, newer))).text).toBe('On the north [TERM_3]');
});

test('the never-flag list excuses a detection, but not a custom term', () => {
    const text = 'ADA Lane meets Larch';
    const policy = policyOf({}, { IP: ['Larch'] }, ['ada lane', 'larch']);
    expect(policy.findingsIn(text, [found(text, 'ADA Lane')]).map(({ type }) => type)).toEqual(['TERM']);
});

test('a custom term names a span that also reads as a name', () => {
    const policy = policyOf({}, { IP: ['Larch'] });
    const { marks } = markText('Larch', policy.findingsIn('Larch', [found('Larch', 'Larch')]), policy);
    expect(marks).toMatchObject([{ type: 'TERM', categories: ['IP', 'PII'] }]);
});

test('JSON is marked by its decoded strings and stays JSON', () => {
    const view = jsonView('{"to": "J\\u0061ne \\"R\\"", "card": 4111111111111111, "big": 12345678901234567890}');
    const findings = [found(view.text, 'Jane "R"'), found(view.text, '4111111111111111', 'PCI', 'CARD')];
    const marked = new PlaceholderBook().assign(view.confine(markText(view.text, findings, policyOf())));
    expect(view.render(marked)).toBe('{"to": "[PERSON_1]", "card": "[CARD_1]", "big": 12345678901234567890}');
});

test('the note links spellings of one person, but not a surname that two share', () => {
    const names = ['Jane Roe', 'jane', 'Tom Roe', 'Roe', 'ROE, TOM'];
    const note = placeholderNote(new Map(names.map((name, at) => [`[PERSON_${at + 1}]`, name])));
    expect(note).toMatch(
        /ones\. \[PERSON_1\] and \[PERSON_2\] are forms of one name, so probably the same person\. \[PERSON_3\] and \[PERSON_5\] are forms of one name, so probably the same person\.$/,
    );
});
