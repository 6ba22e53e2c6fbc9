import { stdnum } from 'stdnum';
import { isOtherNumber } from './otherNumber';
import { before, finding, type Rule, spanOf } from './rule';

interface Format {
    noun: string;
    shape: string;
    /** The country and kind under which stdnum checks it. */
    check?: [country: string, kind: string];
}

/** Ids whose shape and check digits need no label. Plain runs of digits do: see fields/identifiers.ts. */
const FORMATS: Format[] = [
    { noun: 'US social security or taxpayer number', shape: String.raw`(?!000)\d{3}(?:-\d\d-| \d\d |\.\d\d\.)\d{4}` },
    { noun: 'UK national insurance number', shape: String.raw`[A-CEGHJ-TW-Z]{2}(?:\d{6}|(?: \d\d){3} ?| \d{6} )[A-D]` },
    {
        noun: 'UK driving licence number',
        shape: String.raw`[A-Z][A-Z9]{4} ?\d[0156]\d[0-3]\d\d ?[A-Z][A-Z9]\d[A-Z]{2}`,
    },
    { noun: 'German tax id', shape: String.raw`\d\d \d{3} \d{3} \d{3}`, check: ['DE', 'idnr'] },
    { noun: 'German pension number', shape: String.raw`\d\d ?\d{6} ?[A-Z] ?\d\d ?\d`, check: ['DE', 'svnr'] },
    {
        noun: 'French social security number',
        shape: String.raw`[12] ?\d\d ?[01]\d ?\d[\dAB] ?\d{3} ?\d{3} ?\d\d`,
        check: ['FR', 'nir'],
    },
    { noun: 'Spanish DNI', shape: String.raw`\d\d\.?\d{3}\.?\d{3}-?[A-Z]`, check: ['ES', 'dni'] },
    { noun: 'Spanish NIE', shape: String.raw`[XYZ]-?\d{7}-?[A-Z]`, check: ['ES', 'nie'] },
    { noun: 'Italian tax code', shape: String.raw`[A-Z]{3} ?[A-Z]{3} ?\d\d[A-EHLMPR-T]\d\d ?[A-Z]\d{3}[A-Z]` },
    { noun: 'Belgian national number', shape: String.raw`\d\d\.\d\d\.\d\d-\d{3}\.\d\d`, check: ['BE', 'nn'] },
    {
        noun: 'Swedish personal number',
        shape: String.raw`(?:19|20)?\d\d[01]\d[0-3]\d-\d{4}`,
        check: ['SE', 'personnummer'],
    },
    { noun: 'Finnish identity code', shape: String.raw`[0-3]\d[01]\d{3}[A-]\d{3}[\dA-Y]`, check: ['FI', 'hetu'] },
    { noun: 'Irish PPS number', shape: String.raw`\d{7}[A-W][ABHW]`, check: ['IE', 'pps'] },
    { noun: 'Swiss social security number', shape: String.raw`756\.\d{4}\.\d{4}\.\d\d`, check: ['CH', 'ssn'] },
    { noun: 'Canadian social insurance number', shape: String.raw`\d{3}-\d{3}-\d{3}`, check: ['CA', 'sin'] },
    { noun: 'Brazilian CPF', shape: String.raw`\d{3}\.\d{3}\.\d{3}-\d\d`, check: ['BR', 'cpf'] },
    { noun: 'Mexican CURP', shape: String.raw`[A-Z]{4}\d{6}[HM][A-Z]{5}[A-Z\d]\d`, check: ['MX', 'curp'] },
    { noun: 'Indian tax number', shape: String.raw`[A-Z]{3}P[A-Z]\d{4}[A-Z]` },
    { noun: 'Chinese resident id', shape: String.raw`\d{6}(?:19|20)\d\d[01]\d[0-3]\d{4}[\dX]`, check: ['CN', 'ric'] },
];
const EXACT = FORMATS.map((format) => ({ ...format, exact: new RegExp(`^${format.shape}$`, 'i') }));

function passes({ check }: Format, value: string): boolean {
    if (!check) return true;
    const [country, kind] = check;
    return stdnum[country]?.[kind]?.validate(country === 'ES' ? value.replaceAll('.', '') : value).isValid ?? false;
}

export const nationalId: Rule = {
    hint: /\d\d/,
    pattern: new RegExp(
        String.raw`(?<![A-Z\d]|\d[.-])(?:${FORMATS.map(({ shape }) => shape).join('|')})(?![A-Z\d]|[.-]\d)`,
        'gi',
    ),
    read(match, text) {
        const value = match[0].toUpperCase();
        const format = EXACT.find((one) => one.exact.test(value) && passes(one, value));
        if (!format || isOtherNumber(text, match.index)) return [];
        // Spaced digits could be any three numbers of a longer row.
        const neighbours = before(text, match.index, 2) + text.slice(spanOf(match).end, spanOf(match).end + 2);
        if (/^[\d ]+$/.test(value) && /\d | \d/.test(neighbours) && value.length < 15) return [];
        return [
            finding(
                'GOV_ID',
                spanOf(match),
                `Has the form${format.check ? ' and check digits' : ''} of a ${format.noun}`,
            ),
        ];
    },
};

/** An NHS number is written like a US phone number; its check digit tells them apart. */
export const nhsNumber: Rule = {
    pattern: /(?<![\d+]|\d[ .-])[4-7]\d\d \d{3} \d{4}(?! ?\d)/g,
    read(match, text) {
        const digits = [...match[0].replaceAll(' ', '')].map(Number);
        const isValid = digits.reduce((sum, digit, at) => sum + digit * (10 - at), 0) % 11 === 0;
        const isCalledPhone = /phone|call|tel\b|ring|mobile|cell|fax|reach|text/i.test(before(text, match.index, 40));
        if (!isValid || isCalledPhone || isOtherNumber(text, match.index)) return [];
        return [finding('RECORD_ID', spanOf(match), 'Has the form and check digit of an NHS number')];
    },
};
