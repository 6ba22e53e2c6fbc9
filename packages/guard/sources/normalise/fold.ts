import { normalise } from './normalise';

const NOT_ASCII = /[^ -~\t\n\r]/;
const UNACCENTED: Record<string, string> = { ς: 'σ', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', '—': '-' };

/** Folds case and European accents in normalised text, since capitals and file names often drop the accents. */
export function foldCase(text: string): string {
    if (!NOT_ASCII.test(text)) return text.toLowerCase();
    return text
        .toUpperCase()
        .toLowerCase()
        .normalize('NFD')
        .replace(/(?<=[\p{Script=Latin}\p{Script=Greek}])[\u0300-\u036f]+/gu, '')
        .normalize('NFC')
        .replace(/[ςßøłđæœ—]/g, (letter) => UNACCENTED[letter] ?? letter);
}

/** The form in which two spellings of one value compare equal. */
export function foldForMatch(text: string): string {
    return foldCase(normalise(text).text).replace(/\s+/g, ' ').trim();
}
