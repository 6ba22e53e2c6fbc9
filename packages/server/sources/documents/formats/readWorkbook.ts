import { refuseTooMuchText } from '@/documents/extraction';
import { type CellFormatter, cellFormatter } from '@/documents/formats/cellFormats';
import type { OfficePackage } from '@/documents/formats/officePackage';
import { linkedText, sections } from '@/documents/formats/partText';
import { RunStyle } from '@/documents/formats/runStyle';
import { rowText } from '@/documents/formats/textLayout';
import { type Attributes, elementsOf, walkXml } from '@/documents/walkXml';

interface Workbook {
    strings: string[];
    format: CellFormatter;
    style: RunStyle;
}

/** Every sheet, a row to a line, with its page header, text boxes and comments. */
export function readWorkbook(office: OfficePackage, main: string): string {
    const part = (type: string): string | undefined => office.linked(main, [type]).map((path) => office.xml(path))[0];
    const date1904 = ['1', 'true'].includes(elementsOf(office.xml(main), 'workbookPr')[0]?.date1904 ?? '');
    const style = new RunStyle(office);
    const strings = sharedStrings(style, part('sharedStrings'));
    const workbook = { strings, format: cellFormatter(part('styles'), date1904), style };
    const sheets = office.listed(main, 'sheet').map(({ path, attributes }) => {
        const text = sections([
            sheetText(office.xml(path), workbook),
            linkedText(office, path, ['drawing']),
            linkedText(office, path, ['comments'], 'Comments'),
        ]);
        return text && `Sheet: ${attributes.name}\n${text}`;
    });
    return sections(sheets);
}

function sharedStrings(style: RunStyle, xml = '<sst/>'): string[] {
    const strings: string[] = [];
    walkXml(xml, {
        skip: ['rPh'],
        open(name, attributes) {
            style.open(name, attributes);
            if (name === 'si') strings.push('');
        },
        close(name, text) {
            if (name === 't') strings[strings.length - 1] += style.apply(unescaped(text));
            style.close(name);
        },
    });
    return strings;
}

function sheetText(xml: string, workbook: Workbook): string {
    const lines: string[] = [];
    let chars = 0;
    let cells: string[] = [];
    let column = -1;
    let cell: Attributes = {};
    walkXml(xml, {
        skip: ['rPh', 'extLst'],
        open(name, attributes) {
            workbook.style.open(name, attributes);
            if (name === 'row') [cells, column] = [[], -1];
            if (name === 'c') [cell, column] = [attributes, columnOf(attributes.r) ?? column + 1];
        },
        close(name, text) {
            // The formula stands in only where no result was saved after it.
            if (name === 'f' && text) cells[column] = `=${text}`;
            if (name === 'v' && (text || cell.t === 'str')) cells[column] = valueText(text, cell, workbook);
            if (name === 't') cells[column] = (cells[column] ?? '') + workbook.style.apply(unescaped(text));
            workbook.style.close(name);
            if (/^(odd|even|first)(Header|Footer)$/.test(name)) lines.unshift(withoutCodes(text));
            if (name !== 'row' || cells.length === 0) return;
            const line = rowText(Array.from(cells, (value) => value?.trim() ?? ''));
            chars += line.length;
            refuseTooMuchText(chars);
            lines.push(line);
        },
    });
    return lines.filter(Boolean).join('\n');
}

function valueText(value: string, { t: type = 'n', s: style = '0' }: Attributes, workbook: Workbook): string {
    if (type === 's') return workbook.strings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? workbook.format(value, Number(style)) : unescaped(value);
}

function columnOf(reference = ''): number | undefined {
    const letters = reference.match(/^[A-Z]{1,3}/)?.[0];
    return letters ? [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1 : undefined;
}

/** Excel writes a carriage return, for one, as _x000D_. */
function unescaped(text: string): string {
    return text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(Number.parseInt(code, 16)));
}

/** A page header has codes for its fonts, sizes, colours and fields. */
function withoutCodes(header: string): string {
    return header.replace(/&("[^"]*"|\d+|K.{6}|.)/g, (_, code) => (code === '&' ? '&' : ' ')).trim();
}
