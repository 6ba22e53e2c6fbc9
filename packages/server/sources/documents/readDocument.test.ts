import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { paragraph, sampleDocx, sampleOffice } from '../../testing/sampleOffice';
import { samplePdf } from '../../testing/samplePdf';
import { readDocument } from './readDocument';

const read = (name: string, content: string | Uint8Array) => readDocument({ name, bytes: Buffer.from(content) });

describe('text', () => {
    const text = 'Name;Owed\nJosé Šimek;€12\nZoë O’Neil;€7';
    test.each([
        ['UTF-8', iconv.encode(text, 'utf-8')],
        ['UTF-8 with a mark', iconv.encode(text, 'utf-8', { addBOM: true })],
        ['UTF-16LE with a mark', iconv.encode(text, 'utf-16le', { addBOM: true })],
        ['UTF-16BE with a mark', iconv.encode(text, 'utf-16be', { addBOM: true })],
        ['UTF-16LE', iconv.encode(text, 'utf-16le')],
        ['UTF-16BE', iconv.encode(text, 'utf-16be')],
        ['Windows-1252', iconv.encode(text, 'windows-1252')],
        ['Colour codes', Buffer.from(text.replace('José', '\x1b[1;31mJosé\x1b[0m'))],
        ['Windows line ends', Buffer.from(`${text.replaceAll('\n', '\r\n')}\r\n\x1a`)],
    ])('%s gives the same text', async (_, bytes) => {
        expect(await read('OWED.CSV', bytes)).toEqual({ text });
    });

    test.each([
        ['Windows-1251', iconv.encode('Пациент Иван Петров', 'windows-1251')],
        ...[
            'Łukasz Wałęsa',
            'Łukasz Nowak',
            'Anna Dąbrowska',
            'MAŁGORZATA',
            'Żaneta',
            'Michał Nowak',
            'Kamiński',
            'Wiśniewski',
            'Dvořák',
            'Mureşan',
            'Petrović',
        ].map((name) => [`${name} in Windows-1250`, iconv.encode(name, 'windows-1250')]),
        ...['José García', 'Renée', 'Müller', 'González', 'João', 'François', 'Name\rMuñoz\r'].map((name) => [
            `${JSON.stringify(name)} in Mac Roman`,
            iconv.encode(name, 'macintosh'),
        ]),
        ['Shift JIS', iconv.encode('患者は山田太郎です。', 'shift_jis')],
        ['UTF-8 with a stray byte', Buffer.concat([Buffer.from('José Núñez '), Buffer.from([0xa3])])],
        ['UTF-32', iconv.encode('Jane Roe', 'utf-32le', { addBOM: true })],
    ])('%s is refused rather than garbled', async (_, bytes) => {
        expect(await read('notes.txt', bytes)).toEqual({ error: expect.stringContaining('Save it as UTF-8') });
    });

    test.each([
        '£5k, £million, £unit, GB£40, ¥300, ¼lb',
        '4 m³, 9 m³h, 2 cm³/s, 10³, a source¹ and a note³',
        '¿qué? ¡Sí! Muñoz, 1º, Nº4, Mª José',
        'Œuvre, cœur, l’été, Søren Kjær, Øyvind, Þórður',
        'Šimek, ŽIŽEK, Straße, §4, Acme™, João, 5‰',
    ])('%s in Windows-1252 is read', async (text) => {
        expect(await read('notes.txt', iconv.encode(text, 'windows-1252'))).toEqual({ text });
    });
});

test('HTML gives what a reader sees, with a row to a line', async () => {
    const html = `<style>p{}</style><h1>Jane&nbsp;R<b>o</b>e</h1><script>secret()</script>
        <table><tr><th>Name<th>City<tr><td><p>Jos&eacute;</p></td><td><div>Oslo</div></td></table><a href="https://example.com/x">More</a>`;
    expect(await read('page.html', html)).toEqual({ text: 'Jane\u00a0Roe\n\nName | City\nJosé | Oslo\n\nMore' });
});

test('Word gives headers, tables, text boxes, notes and comments, but not what was deleted', async () => {
    const box = `<w:txbxContent>${paragraph('In a box')}</w:txbxContent>`;
    const cell = (...lines: string[]) => `<w:tc>${lines.map((line) => paragraph(line)).join('')}</w:tc>`;
    const body = [
        paragraph('Ja', 'ne ', `<mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback>`, 'Roe'),
        paragraph('<w:del><w:r><w:delText>Struck out</w:delText></w:r></w:del>', 'A', '<w:tab/>', 'B'),
        `<w:tbl><w:tr>${cell('Ward', 'Seven')}${cell('')}${cell('12')}</w:tr></w:tbl>`,
    ];
    const part = (type: string, text: string) => ({
        type,
        path: `word/${type}.xml`,
        xml: `<w:x>${paragraph(text)}</w:x>`,
    });
    const links = [
        part('comments', 'Check this'),
        part('footer', 'Confidential'),
        part('header', 'Acme'),
        part('footnotes', 'See annex'),
    ];
    expect(await read('report.docx', sampleDocx(body.join(''), links))).toEqual({
        text: 'Acme\nConfidential\n\nJane Roe\nIn a box\nA\tB\nWard Seven |  | 12\n\nNotes:\nSee annex\n\nComments:\nCheck this',
    });
});

test('Word gives the HTML and text that it would import, in their places', async () => {
    const body = `${paragraph('Cover')}<w:altChunk r:id="r1"/>${paragraph('Between')}<w:altChunk r:id="r0"/>`;
    const links = [
        { type: 'aFChunk', path: 'word/last.txt', xml: 'The end' },
        { type: 'aFChunk', path: 'word/first.htm', xml: '<p>Jos&eacute; Roe' },
    ];
    expect(await read('export.docx', sampleDocx(body, links))).toEqual({ text: 'Cover\nJosé Roe\nBetween\nThe end' });
});

test('Excel gives values as they are shown, in their columns', async () => {
    const sheet = `<worksheet><sheetData>
        <row><c r="A1" t="s"><v>0</v></c><c r="C1" t="inlineStr"><is><t>Born</t></is></c></row><row/>
        <row><c r="A3" s="1"><v>78051120</v></c><c r="B3"><v>4.111111111111111E+15</v></c><c r="C3" s="2"><v>29221</v></c></row>
        <row><c><f>A1</f><v>0.30000000000000004</v></c><c s="3"><v>0.25</v></c><c t="b"><v>1</v></c><c><f>SUM(A:A)</f><v/></c></row>
        </sheetData><headerFooter><oddHeader>&amp;C&amp;"Arial,Bold"&amp;12Confidential</oddHeader></headerFooter></worksheet>`;
    const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="000\\-00\\-0000"/></numFmts>
        <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="14"/><xf numFmtId="9"/></cellXfs></styleSheet>`;
    const comments = {
        type: 'comments',
        path: 'xl/comments1.xml',
        xml: '<comments><text><r><t>Ask HR</t></r></text></comments>',
    };
    const workbook = sampleOffice({
        path: 'xl/workbook.xml',
        xml: '<workbook><sheets><sheet name="Staff" r:id="r0"/></sheets></workbook>',
        links: [
            { type: 'worksheet', path: 'xl/worksheets/sheet1.xml', xml: sheet, links: [comments] },
            { type: 'styles', path: 'xl/styles.xml', xml: styles },
            {
                type: 'sharedStrings',
                path: 'xl/sharedStrings.xml',
                xml: '<sst><si><r><t>Jane_x000D_</t></r><r><t>Roe</t></r></si></sst>',
            },
        ],
    });
    const rows = ['Jane Roe |  | Born', '078-05-1120 | 4111111111111111 | 1980-01-01', '0.3 | 25% | TRUE | =SUM(A:A)'];
    expect(await read('staff.xlsx', workbook)).toEqual({
        text: `Sheet: Staff\nConfidential\n${rows.join('\n')}\n\nComments:\nAsk HR`,
    });
});

test('PowerPoint gives slides in the order shown, with their notes', async () => {
    const part = (type: string, path: string, text: string) => ({
        type,
        path,
        xml: `<p:x><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:x>`,
    });
    const deck = sampleOffice({
        path: 'ppt/presentation.xml',
        xml: '<p:presentation><p:sldId id="9" r:id="r1"/><p:sldId id="8" r:id="r0"/></p:presentation>',
        links: [
            part('slide', 'ppt/slides/slide1.xml', 'Last'),
            {
                ...part('slide', 'ppt/slides/slide2.xml', 'First'),
                links: [part('notesSlide', 'ppt/notes/n.xml', 'Smile')],
            },
        ],
    });
    expect(await read('deck.pptx', deck)).toEqual({ text: 'Slide 1\nFirst\n\nSpeaker notes:\nSmile\n\nSlide 2\nLast' });
});

test('a PDF names its unread pages, and mends a hyphenated name, whatever the file is called', async () => {
    const first = 'The claim was filed on Monday by Emily Rodri-\nguez (and nobody else).';
    const last = 'This is the last page, and it has a whole sentence on it.';
    expect(await read('download', samplePdf({ text: `${first}\f\f\f${last}\f5` }))).toEqual({
        text: `The claim was filed on Monday by Emily Rodriguez (and nobody else).\n\n${last}\n\n5`,
        warning: 'Not read, being scanned, pictures or blank: pages 2–3, 5',
    });
});

test('a Japanese PDF is read through its character map', async () => {
    const descendant =
        '/Subtype /CIDFontType0 /BaseFont /Ryumin-Light /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> /FontDescriptor << /FontName /Ryumin-Light /Flags 6 >>';
    const font = `/Subtype /Type0 /BaseFont /Ryumin-Light /Encoding /UniJIS-UCS2-H /DescendantFonts [<< /Type /Font ${descendant} >>]`;
    const text = iconv.encode('山田太郎', 'utf-16be').toString('latin1');
    expect(await read('name.pdf', samplePdf({ text, font }))).toMatchObject({ text: '山田太郎' });
});

const compoundFile = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const declaringHuge = (zip: Buffer) => {
    zip.writeUInt32LE(300 * 2 ** 20, zip.indexOf('PK\x01\x02') + 24);
    return zip;
};

test.each([
    ['empty.txt', '', 'empty'],
    ['blank.txt', ' \n ', 'no text'],
    ['scan.pdf', samplePdf({ text: '' }), 'looks like a scan'],
    ['cut.pdf', '%PDF-1.4\n1 0 obj', 'damaged'],
    ['cut.docx', sampleDocx(paragraph('Hello')).subarray(0, 200), 'damaged'],
    ['broken.docx', sampleDocx('<w:p>'), 'damaged'],
    [
        'export.docx',
        sampleDocx(`${paragraph('Cover')}<w:altChunk r:id="r0"/>`, [
            { type: 'aFChunk', path: 'word/a.mht', xml: 'Body' },
        ]),
        'Open it in Word',
    ],
    ['locked.xlsx', Buffer.concat([compoundFile, Buffer.from('EncryptedPackage', 'utf16le')]), 'password-protected'],
    ['old.doc', compoundFile, "format can't be read"],
    ['rich.txt', "{\\rtf1 Jos\\'e9}", "format can't be read"],
    ['photo.png', '\x89PNG', "type of file can't be read"],
    ['files.zip', zipSync({ 'a.txt': Buffer.from('a') }), 'archive'],
    ['swollen.docx', declaringHuge(sampleDocx(paragraph('Hello'))), '200 MB'],
    ['long.txt', 'a '.repeat(2_500_001), '5 million characters'],
])('%s fails with its reason', async (name, content, reason) => {
    expect(await read(name, content)).toEqual({ error: expect.stringContaining(reason) });
});
