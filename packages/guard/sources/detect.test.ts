import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { detect } from './detect';
import { silentTagger, testMarked } from './detectors/markedCases';
import { loadTagger } from './tagger';

const tagger = await loadTagger(fileURLToPath(new URL('../model', import.meta.url)));
const valuesIn = async (text, model = tagger) =>
    (await detect(text, model)).map(({ start, end }) => text.slice(start, end));

describe('with the model', () =>
    testMarked(
        (text) => detect(text, tagger),
        `
        🙏🏿👨‍👩‍👧 please thank «PERSON Anneliese Okafor»!
        PATIENT: «PERSON ADEYEMI, CARMEN»
        can u email «PERSON carmen adeyemi» about the rota
        Please invite «PERSON Siobhán O’Keeffe» and «PERSON Trần Văn Minh» on Monday
        «PERSON Matthias Holloway» rang. «PERSON Holloway» is cross, so call «PERSON matthias» and file «PERSON matthias_holloway».txt
        name;unit;hours⏎«PERSON Greta Lindqvist»;Billing;31⏎«PERSON Kofi Mensah»;Legal;12
        {"owner":"«PERSON Lucia Bertolini»","tier":"basic"}
        Bitte rufen Sie Herrn «PERSON Dietmar Kessler» wegen des Termins an.
        Ask «PERSON Gre\u200bta Lind\u00adqvist» or «PERSON Ｋｏｆｉ Ｍｅｎｓａｈ» about it
        Write to «EMAIL greta.lindqvist@post.example» about [PERSON_1], [EMAIL_2] and [REDACTED]
        He was diagnosed with «CONDITION epilepsy» and takes «DRUG lamotrigine»
        What causes epilepsy, and how does lamotrigine work?
        we may bill them in June, so mark it and grant the refund
        Is Jenkins or Travis better for a Django app? Explain Bayes' theorem too.`,
    ));

describe('words that only look like names', () =>
    testMarked(
        (text) => detect(text, tagger),
        `
        Kayak returns
        Harbor_Hire_2026.pdf
        # Kayak Repairs⏎⏎Bring the boat to the workshop.
        Create any Lien on the Bonds, i.e. a charge
        Q. Did you see «PERSON Rosalind»?⏎A. No.
        Work out a Wells score, explain Virchow's triad and draft a Tomlin order
        «PERSON Sean» budget.xlsx
        «PERSON Hargreaves» discharge letter.docx
        «PERSON Sparrow» is late today
        «PERSON Okafor»'s score was 9, and the «PERSON Okafor» chart is ready
        When is the «PERSON Kowalski» procedure scheduled?
        «PERSON Okafor»'s sign language interpreter is late
        «PERSON Anna»'s sign off is needed`,
    ));

describe('labels', () =>
    testMarked(
        (text) => detect(text, tagger),
        `
        MRN^1: «RECORD_ID 5528134», passport number³: «GOV_ID 533401872»
        Bed,DOB^a⏎3,«BIRTH_DATE 14/03/1987»
        A# «GOV_ID 123456789»
        A #336699 background, with nss-3.79.0-11
        Help me diagnose: the build fails on Windows
        Diagnose: why does the build fail?
        function report(diagnostic: ts.Diagnostic)
        | NAME | READY | AGE |⏎| nginx | 1/1 | 3d |⏎| kube-system | 1/1 | 9d |`,
    ));

describe('scripts without case, with the model', () =>
    testMarked(
        (text) => detect(text, tagger),
        `
        1,«PERSON 王伟»,30⏎2,«PERSON 李娜»,41
        «PERSON 山田太郎»
        请联系 «PERSON John Smith» 处理这个问题
        谢谢
        ユーザー様とメーカーさんに連絡してください
        请查询客户余额
        안녕하세요
        함수 추출
        شكرا جزيلا`,
    ));

test('a one-word request for a revision is no name, though the word can be one', async () => {
    for (const text of ['Shorter', 'Warmer, please', 'Casual.']) expect(await valuesIn(text)).toEqual([]);
    expect(await valuesIn('Please ring Mr Shorter today')).toEqual(['Shorter']);
    expect(await valuesIn('Walker')).toEqual(['Walker']);
});

test('a name in a confidential block stays a finding of its own', async () => {
    const text = 'CONFIDENTIAL: we will promote Greta Lindqvist in June';
    expect(await valuesIn(text)).toEqual([text, 'Greta Lindqvist']);
});

test('a name is found whole wherever a slice of a long text ends', async () => {
    for (let at = 3_980; at <= 4_004; at += 3) {
        const text = `${'The plan is on time. '.repeat(188).padEnd(at - 14)} Please email Greta Lindqvist today. ${'All is well. '.repeat(40)}`;
        expect(await valuesIn(text)).toEqual(['Greta Lindqvist']);
    }
});

test("one sentence about a person's health counts for the whole of a long text", async () => {
    const text = `Warfarin is kept in stock. ${'The plan is on time. '.repeat(600)}She was diagnosed with asthma.`;
    expect(await valuesIn(text)).toEqual(['Warfarin', 'asthma']);
});

test('scans that interleave give what each gives alone', async () => {
    const texts = ['a@post.example 415-555-0132 '.repeat(30), 'SSN 219-09-9999, bb@post.example; '.repeat(30)];
    const interleaved = await Promise.all(texts.map((text) => detect(text, silentTagger, async () => {})));
    expect(interleaved).toEqual([await detect(texts[0], silentTagger), await detect(texts[1], silentTagger)]);
});

test.each(['1 ', 'a@', '[', 'a', '\u0301', '%41', 'token:a', '患者王', 'นาย', 'itis'])(
    'gets through %j repeated, to what follows',
    async (fragment) => {
        const text = `${fragment.repeat(200_000 / fragment.length)}\nWrite to ruth@post.example`;
        expect(await valuesIn(text, silentTagger)).toContain('ruth@post.example');
    },
);

test('findings are sorted, within the text, and never split a character', async () => {
    const piece = fc.constantFrom(
        ...[
            'Greta Lindqvist',
            'password: ',
            'ruth@post.example',
            '4242 4242 4242 4242',
            'CONFIDENTIAL: ',
            'Mr ',
            'dob,ssn\n',
        ],
        ...['😀', '𝐀', '𠮷', '\ud83d', '\u200b', '\u0301', '%40', '\\n', '"', ' ', ',', '\n', '7', 'x'],
    );
    const property = fc.asyncProperty(fc.string({ unit: piece, maxLength: 14 }), async (text) => {
        const boundaries = [...text.matchAll(/(?:)/gu)].map(({ index }) => index);
        let previous = 0;
        for (const { start, end } of await detect(text, tagger)) {
            expect(previous <= start && start < end).toBe(true);
            expect(boundaries).toEqual(expect.arrayContaining([start, end]));
            previous = start;
        }
    });
    await fc.assert(property, { seed: 4, numRuns: 500 });
});
