import { describe, expect, test } from 'vitest';
import { testMarked } from '../detectors/markedCases';
import { KnownValues } from './knownValues';

function knowing(values) {
    const known = new KnownValues();
    for (const [type, text] of values) known.add({ text, type, category: 'PII' });
    return known;
}

describe('names', () => {
    const names = [
        'Dr Ruth K. Ames',
        'Will Grant',
        'May Lindqvist',
        'Piet van der Hoek',
        'Ben O’Rourke',
        'José Núñez',
        '山田太郎',
    ];
    const known = knowing(names.map((name) => ['PERSON', name]));
    testMarked(
        (text) => known.find(text),
        `
        Ms «PERSON Ames» said that «PERSON ruth»'s form, signed «PERSON AMES», is late
        «PERSON ruth_ames».txt, «PERSON RuthAmes».pdf, «PERSON ames»2031 and «PERSON Ruth J. Ames»
        «PERSON Ruth» will see the games, Dr K
        will you grant it? Will you? Grant access in May, on 3 May. It may rain.
        Ask «PERSON Will» today, tell «PERSON grant», and Mr «PERSON Grant» too
        «PERSON Will» said no, «PERSON may» wants more, and «PERSON will grant» agreed
        The call will end, as the grant says
        The van is with «PERSON Hoek», or «PERSON piet van der hoek»
        «PERSON ben» and «PERSON O'Rourke», «PERSON jose nunez», «PERSON 山田太郎»さん
        «PERSON Ruth», «PERSON Piet» and [PERSON_1]`,
    );
});

describe('other values', () => {
    const known = knowing([
        ['RECORD_ID', '77-30215'],
        ['CARD_CODE', '311'],
        ['CREDENTIAL', 'Wint3r!'],
        ['CONDITION', 'HIV'],
        ['CONDITION', 'MS'],
    ]);
    testMarked(
        (text) => known.find(text),
        `
        «RECORD_ID 77-30215» or «RECORD_ID 7730215», not 177-30215
        try «CREDENTIAL wint3r!» in room 311
        «CONDITION hiv» in the archive took 5 ms`,
    );
});

test('a long value is found whole, and where it is quoted at length', () => {
    const words = Array.from({ length: 100 }, (_, at) => `w${at}`);
    const known = knowing([['CONFIDENTIAL', words.join(' ')]]);
    expect(known.find(words.join(' '))).toMatchObject([{ start: 0, end: words.join(' ').length }]);
    expect(known.find(words.slice(20, 70).join(' '))).toHaveLength(1);
});
