import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { Unreadable } from '@/documents/extraction';

/** Control characters other than white space. */
const BINARY = /[^\P{Cc}\t\n\v\f\r\u0085]/u;
/** A terminal's colour codes, which can sit inside a name, and the end-of-file mark of DOS. */
const DEBRIS = /\p{Cc}(?<!\s)\[[\d;]*m|\cZ$/gu;
/** What other encodings look like when read as Windows-1252. */
const GARBLED = [
    // UTF-8, and other alphabets.
    /[ÃÂ][\u00a0-\u00bf]|â€|[À-ÿ]{5}|\uFFFD/,
    // Windows-1250, with signs for letters: Wa³êsa, MA£GORZATA, Mureºan, £ukasz, ¯aneta, Micha³.
    /[^\P{L}m][³¹¿¾]\p{Ll}|\p{Lu}[£¥¯]\p{Lu}{2}|\p{Ll}{2}º\p{Ll}|£[uóÓU](?![nNS])\p{L}{2}|¯\p{L}{3}|\p{Lu}\p{Ll}{1,12}(a|we)³/u,
    // Windows-1250, with letters in company that they never keep: Dvoøák, Kamiñski, Wiœniewski, Petroviæ.
    /ø[áí]|ñ[cs][kz]|iœ|[oe]viæ/,
    // Mac Roman: JosŽ, MŸller, Gonz‡lez, Jo‹o.
    /\p{Ll}[ŽŠŒŸ]|\p{L}[ŽŠŒŸ‡ˆ‰‹˜§]\p{Ll}/u,
];

/** Text that was decoded wrongly would hide names from the scanner but not from a model, so doubt is a refusal. */
export function decodeText(bytes: Buffer): string {
    const encoding = encodingOf(bytes);
    const text = iconv.decode(bytes, encoding).replace(DEBRIS, '');
    if (BINARY.test(text) || (encoding === 'windows-1252' && isOtherEncoding(text))) {
        throw new Unreadable(
            'The file has control characters, or an encoding other than UTF-8, UTF-16 or Windows-1252. Save it as UTF-8.',
        );
    }
    return text;
}

function isOtherEncoding(text: string): boolean {
    const hasMacLineEnds = text.includes('\r') && !text.includes('\n');
    return hasMacLineEnds || GARBLED.some((sign) => sign.test(text));
}

function encodingOf(bytes: Buffer): 'utf-8' | 'utf-16' | 'windows-1252' {
    const hasMark = /^(fffe|feff)$/.test(bytes.toString('hex', 0, 2));
    const head = bytes.subarray(0, 400);
    if (hasMark || head.filter((byte) => byte === 0).length > head.length * 0.4) return 'utf-16';
    return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}
