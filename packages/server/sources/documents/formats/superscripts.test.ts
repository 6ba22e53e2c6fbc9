import { expect, test } from 'vitest';
import { readDocument } from '@/documents/readDocument';
import { paragraph, sampleDocx, sampleOffice } from '../../../testing/sampleOffice';
import { samplePdf } from '../../../testing/samplePdf';

const textOf = async (name: string, content: string | Uint8Array) =>
    (await readDocument({ name, bytes: Buffer.from(content) })).text;

test.each([
    ['4 x 10<sup>3</sup>/µL', '4 x 10^3/µL'],
    ['10<sup>-<i>3</i></sup> and 2<sup>n + 1</sup>', '10^-3 and 2^(n + 1)'],
    ['Jane Roe<sup>a</sup>, 415-555-0134<sup>[2]</sup>', 'Jane Roe^a, 415-555-0134^[2]'],
    ['<sup>1</sup>415-555-0134 <sup>2 </sup>Jane Roe', '^1 415-555-0134 ^2 Jane Roe'],
    ['M<sup>me</sup> M<sup>c</sup>Donald, passeport n<sup>o</sup> 12AB34567', 'Mme McDonald, passeport no 12AB34567'],
    ['Le 3<sup>e</sup> de Martin<sup>o</sup>, 555-0134<sup>e</sup>', 'Le 3e de Martin^o, 555-0134^e'],
    ['Born 3<sup>rd</sup> May 1980, Acme<sup>®</sup>', 'Born 3rd May 1980, Acme®'],
])('%s reads as %s', async (html, text) => {
    expect(await textOf('page.html', html)).toBe(text);
});

const run = (properties: string, text: string) => `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
const RAISING = '<w:vertAlign w:val="superscript"/>';

test('Word raises by a property, a style or an equation, and not by formatting that was taken off', async () => {
    const body = [
        paragraph('10', run(RAISING, '3'), '/L'),
        paragraph('Roe', run('<w:rStyle w:val="Mark"/>', 'a'), run('<w:rStyle w:val="Strong"/>', ' said')),
        paragraph('<m:sSup><m:e><m:r><m:t>2</m:t></m:r></m:e><m:sup><m:r><m:t>8</m:t></m:r></m:sup></m:sSup>'),
        paragraph('10', run(`<w:rPrChange><w:rPr>${RAISING}</w:rPr></w:rPrChange>`, '3')),
    ];
    const xml = `<w:styles><w:style w:styleId="Mark">${RAISING}</w:style><w:style w:styleId="Strong"/></w:styles>`;
    const file = sampleDocx(body.join(''), [{ type: 'styles', path: 'word/styles.xml', xml }]);
    expect(await textOf('labs.docx', file)).toBe('10^3/L\nRoe^a said\n2^8\n103');
});

test('PowerPoint raises by the baseline', async () => {
    const runs = Object.entries({ '0': '10', '30000': '3', '': ' of CO', '-25000': '2' });
    const xml = `<a:p>${runs.map(([at, text]) => `<a:r><a:rPr baseline="${at}"/><a:t>${text}</a:t></a:r>`).join('')}</a:p>`;
    const deck = sampleOffice({
        path: 'ppt/presentation.xml',
        xml: '<p:sldId r:id="r0"/>',
        links: [{ type: 'slide', path: 'ppt/slides/slide1.xml', xml }],
    });
    expect(await textOf('labs.pptx', deck)).toBe('Slide 1\n10^3 of CO2');
});

test('Excel raises in shared and inline strings', async () => {
    const rich = '<r><t>10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>3</t></r>';
    const cells = `<c t="s"><v>0</v></c><c t="s"><v>1</v></c><c t="inlineStr"><is>${rich}</is></c>`;
    const workbook = sampleOffice({
        path: 'xl/workbook.xml',
        xml: '<sheet name="Labs" r:id="r0"/>',
        links: [
            { type: 'worksheet', path: 'xl/sheet1.xml', xml: `<row>${cells}</row>` },
            { type: 'sharedStrings', path: 'xl/strings.xml', xml: `<sst><si>${rich}</si><si><t>7</t></si></sst>` },
        ],
    });
    expect(await textOf('labs.xlsx', workbook)).toBe('Sheet: Labs\n10^3 | 7 | 10^3');
});

test.each([
    ['(4 x 10) Tj /F 7 Tf 4 Ts (3) Tj /F 10 Tf 0 Ts (/L) Tj', '4 x 10^3/L'],
    ['/F 7 Tf 4 Ts (1) Tj /F 10 Tf 0 Ts (Jane Roe) Tj', '^1 Jane Roe'],
    ['(MRN: ) Tj /F 8 Tf 3 Ts (4417023) Tj', 'MRN: 4417023'],
    ['(J) Tj /F 8 Tf (ANE) Tj /F 10 Tf ( CO) Tj /F 7 Tf -2 Ts (2) Tj', 'JANE CO2'],
])('a PDF that draws %s reads as %s', async (drawing, text) => {
    const blank = 'x'.repeat(80);
    const pdf = samplePdf({ text: blank })
        .toString('latin1')
        .replace(`(${blank}) '`, (shown) => drawing.padEnd(shown.length));
    expect(await textOf('labs.pdf', Buffer.from(pdf, 'latin1'))).toBe(text);
});
