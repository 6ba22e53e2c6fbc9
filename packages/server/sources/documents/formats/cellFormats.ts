import ssf from 'ssf';
import { walkXml } from '@/documents/walkXml';

export type CellFormatter = (value: string, style: number) => string;

/** The built-in formats that show a date, East Asian ones included. */
const BUILT_IN_DATE = /^(1[4-7]|2[27-9]|3[016]|5[0-8])$/;

/** Shows numbers as the spreadsheet does, so that 000-00-0000 is still an id. Dates are written year first. */
export function cellFormatter(stylesXml: string | undefined, date1904: boolean): CellFormatter {
    const codes = new Map<string, string>();
    const styles: string[] = [];
    if (stylesXml) {
        walkXml(stylesXml, {
            skip: ['cellStyleXfs', 'dxfs'],
            open(name, { numFmtId = '0', formatCode = '' }) {
                if (name === 'numFmt') codes.set(numFmtId, formatCode);
                if (name === 'xf') styles.push(numFmtId);
            },
        });
    }
    const formats = styles.map((id) => formatOf(id, codes.get(id)));
    return (value, style) => {
        const number = Number(value);
        const format = formats[style];
        // In full: the spreadsheet would show a card number as 4.11111E+15.
        const plain = /^-?\d+$/.test(value)
            ? value
            : String(Number.isInteger(number) ? number : Number(number.toPrecision(15)));
        if (format === undefined) return plain;
        try {
            const code = format !== 'date' ? format : Number.isInteger(number) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
            return ssf.format(code, number, { date1904 }).trim() || plain;
        } catch {
            return plain;
        }
    };
}

function formatOf(id: string, code: string | undefined): string | number | undefined {
    if (code === undefined)
        return BUILT_IN_DATE.test(id) ? 'date' : ['0', '11', '49'].includes(id) ? undefined : Number(id);
    if (/^(general|@)$/i.test(code)) return undefined;
    return ssf.is_date(code) && /[dy]/i.test(code.replace(/"[^"]*"|\[[^\]]*\]/g, '')) ? 'date' : code;
}
