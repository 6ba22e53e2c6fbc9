import { type ExtractedText, type Extraction, refuseTooMuchText, Unreadable } from '@/documents/extraction';
import { kindOf } from '@/documents/fileKinds';
import { decodeText } from '@/documents/formats/decodeText';
import { readHtml } from '@/documents/formats/readHtml';
import { readOffice } from '@/documents/formats/readOffice';
import { readPdf } from '@/documents/formats/readPdf';
import { spellSuperscripts } from '@/documents/formats/superscripts';

export interface NamedBytes {
    name: string;
    bytes: Uint8Array;
}

const SUPPORTED = 'Use PDF, DOCX, XLSX, PPTX, CSV, HTML, Markdown or text.';
/** The container of Office files before 2007, and of every encrypted one since. */
const COMPOUND_FILE = '\xD0\xCF\x11\xE0';

/** The text of a file, or the reason why there is none. It blocks, so it belongs in a child process. */
export async function readDocument({ name, bytes }: NamedBytes): Promise<Extraction> {
    try {
        const { text, warning } = await readFormat(name, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
        refuseTooMuchText(text.length);
        const tidy = spellSuperscripts(text)
            .replace(/\r\n?/g, '\n')
            .replace(/\n{3,}/g, '\n\n')
            .trim();
        if (!tidy) return { error: "The file has no text. Pictures and scans aren't read." };
        return { text: tidy, warning };
    } catch (error) {
        return { error: error instanceof Unreadable ? error.message : "The file is damaged and can't be read" };
    }
}

/** Contents count for more than the name, which phones and exports often get wrong. */
async function readFormat(name: string, bytes: Buffer): Promise<ExtractedText> {
    if (bytes.length === 0) throw new Unreadable('The file is empty');
    const kind = kindOf(name);
    const start = bytes.toString('latin1', 0, 8);
    if (start.startsWith('%PDF-')) return readPdf(bytes);
    if (start.startsWith(COMPOUND_FILE) && bytes.includes('EncryptedPackage', 0, 'utf16le')) {
        throw new Unreadable('The file is password-protected. Remove the password and upload it again.');
    }
    if (start.startsWith(COMPOUND_FILE) || start.startsWith('{\\rtf') || kind === 'unsupported') {
        throw new Unreadable(`This format can't be read. ${SUPPORTED}`);
    }
    if (start.startsWith('PK\x03\x04') || kind === 'office') return { text: readOffice(bytes) };
    if (kind === 'pdf') return readPdf(bytes);
    if (kind === 'html') return { text: readHtml(decodeText(bytes)) };
    if (kind === 'text' || !name.includes('.')) return { text: decodeText(bytes) };
    throw new Unreadable(`This type of file can't be read. ${SUPPORTED}`);
}
