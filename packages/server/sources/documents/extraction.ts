import { LIMITS } from '@gateway/contract';

export interface ExtractedText {
    text: string;
    /** Names what was left out, such as scanned pages. */
    warning?: string;
}

/** `error` is a reason for people to read. Neither it nor `warning` ever quotes the document. */
export type Extraction = ExtractedText | { error: string };

export class Unreadable extends Error {}

export const TOO_LARGE = 'The file is larger than 20 MB';

export function refuseTooMuchText(chars: number): void {
    if (chars > LIMITS.extractedChars) throw new Unreadable('The file holds more than 5 million characters. Split it.');
}
