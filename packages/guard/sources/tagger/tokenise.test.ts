import { expect, it } from 'vitest';
import { Gap, tokenise } from './tokenise';
import { WordSet } from './wordSet';

const lexicon = WordSet.of(['mcdonald']);

it.each([
    ['ana_ruiz-v2.txt', ['ana', '_', 'ruiz', '-', 'v', '2', '.', 'txt']],
    ['notifyAnaRuiz McDonald', ['notify', 'Ana', 'Ruiz', 'McDonald']],
    ['10mg 9f3c2ab1', ['10', 'mg', '9f3c2ab1']],
    ['[PERSON_1] [note]', ['[PERSON_1]', '[', 'note', ']']],
    ['🎉 Zoë!!!', ['🎉', 'Zoë', '!!!']],
])('cuts %j', (text, pieces) => {
    expect(tokenise(text, lexicon).map(({ start, end }) => text.slice(start, end))).toEqual(pieces);
});

it('records what comes before each token', () => {
    const gaps = tokenise('a, b\tc\r\nd\n\ne', lexicon).map(({ gap }) => gap);
    expect(gaps).toEqual([Gap.Paragraph, Gap.None, Gap.Space, Gap.Wide, Gap.Line, Gap.Paragraph]);
});
