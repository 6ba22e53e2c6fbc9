import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { Unreadable } from '@/documents/extraction';

/** Control characters other than white space. */
const BINARY = /[^\P{Cc}\t\n\v\f\r\u0085]/u;
/** A terminal's colour codes, which can sit inside a name, and the end-of-file mark of DOS. */
const DEBRIS = /\p{Cc}(?<!\s)\[[\d;]*m|\cZ$/gu;
/** UTF-8 read as Windows-1252, or a run of letters that no Western language has. */
const GARBLED = /[ÃÂ][\u00a0-\u00bf]|â€|[À-ÿ]{5}|\uFFFD/;

/** Text that was decoded wrongly would hide names from the scanner but not from a model, so doubt is a refusal. */
export function decodeText(bytes: Buffer): string {
    const encoding = encodingOf(bytes);
    const text = iconv.decode(bytes, encoding).replace(DEBRIS, '');
    if (BINARY.test(text) || (encoding === 'windows-1252' && GARBLED.test(text))) {
        throw new Unreadable(
            'The file has control characters, or an encoding other than UTF-8, UTF-16 or Windows-1252. Save it as UTF-8.',
        );
    }
    return text;
}

function encodingOf(bytes: Buffer): 'utf-8' | 'utf-16' | 'windows-1252' {
    const hasMark = /^(fffe|feff)$/.test(bytes.toString('hex', 0, 2));
    const head = bytes.subarray(0, 400);
    if (hasMark || head.filter((byte) => byte === 0).length > head.length * 0.4) return 'utf-16';
    return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}
