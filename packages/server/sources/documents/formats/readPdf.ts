import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { getDocumentProxy } from 'unpdf';
import { type ExtractedText, refuseTooMuchText, Unreadable } from '@/documents/extraction';
import { raised } from '@/documents/formats/superscripts';

type Page = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;
type TextItem = Extract<Awaited<ReturnType<Page['getTextContent']>>['items'][number], { str: string }>;

interface Annotation {
    subtype: string;
    fieldName?: string;
    alternativeText?: string;
    fieldValue?: string | string[] | null;
    contentsObj?: { str: string };
}

/** A scanner's stamp or a page number is all the text that a scanned page has. */
const STAMP_CHARS = 40;
const SUPERSCRIPT_CHARS = 12;
/** A name that is hyphenated over two lines would get past the scanner. */
const BROKEN_WORD = /(?<=\p{L}\p{Ll})[-\u00ad\u2010]\n(?=\p{Ll})/gu;

export async function readPdf(bytes: Buffer): Promise<ExtractedText> {
    const { getDocumentProxy, getResolvedPDFJS } = await import('unpdf');
    const { OPS } = await getResolvedPDFJS();
    // Chinese, Japanese and Korean fonts are read through these tables.
    const cMapUrl = join(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'), '../cmaps/');
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { cMapUrl, verbosity: 0 }).catch((error) => {
        if (error?.name !== 'PasswordException') throw error;
        throw new Unreadable('The PDF is password-protected. Remove the password and upload it again.');
    });
    const showsPicture = async (page: Page): Promise<boolean> =>
        (await page.getOperatorList()).fnArray.some(
            (op) => op === OPS.paintImageXObject || op === OPS.paintImageMaskXObject,
        );

    try {
        const pages: string[] = [];
        const unread: number[] = [];
        let chars = 0;
        for (let number = 1; number <= pdf.numPages; number++) {
            const page = await pdf.getPage(number);
            const text = await pageText(page);
            if (!text || (text.length < STAMP_CHARS && (await showsPicture(page)))) unread.push(number);
            chars += text.length;
            refuseTooMuchText(chars);
            pages.push(text);
            page.cleanup();
        }
        if (chars === 0)
            throw new Unreadable('The PDF has no text; it looks like a scan. Run text recognition (OCR) on it first.');
        return { text: pages.join('\n\n'), warning: unread.length > 0 ? unreadWarning(unread) : undefined };
    } finally {
        await pdf.loadingTask.destroy();
    }
}

async function pageText(page: Page): Promise<string> {
    const { items } = await page.getTextContent();
    const body = bodyText(items.filter((item) => 'str' in item));
    const annotations: Annotation[] = await page.getAnnotations();
    return [body.replace(BROKEN_WORD, ''), ...annotations.map(annotationText).filter(Boolean)].join('\n').trim();
}

/** Only text that touches its neighbour counts as a superscript: a form's answers can sit above their labels too. */
function bodyText(items: readonly TextItem[]): string {
    let base: TextItem | undefined;
    const pieces = items.map((item, at) => {
        const next = items[at + 1];
        const isOpenEnded = !item.hasEOL && /[^\s:]$/.test(item.str);
        const isRaised =
            isRaisedBeside(item, base) || (isOpenEnded && /^\w/.test(next?.str ?? '') && isRaisedBeside(item, next));
        if (!isOpenEnded) base = undefined;
        else if (!isRaised) base = item;
        return (isRaised ? raised(item.str) : item.str) + (item.hasEOL ? '\n' : '');
    });
    return pieces.join('');
}

/** A superscript is short, a little smaller than its line and a little above it. What follows a drop cap is smaller still. */
function isRaisedBeside({ str, height, transform }: TextItem, line: TextItem | undefined): boolean {
    if (!line || str.length > SUPERSCRIPT_CHARS || transform[1] !== 0) return false;
    const size = height / line.height;
    const rise = (transform[5] - line.transform[5]) / line.height;
    return size > 0.5 && size < 0.9 && rise > 0.2 && rise < 0.6;
}

/** What was typed into a form, and comments. */
function annotationText({ subtype, fieldName, alternativeText, fieldValue, contentsObj }: Annotation): string {
    if (subtype === 'Widget') {
        return fieldValue?.length && fieldValue !== 'Off' ? `${alternativeText || fieldName}: ${fieldValue}` : '';
    }
    return contentsObj?.str && subtype !== 'Popup' && subtype !== 'Link' ? `Comment: ${contentsObj.str}` : '';
}

function unreadWarning(pages: readonly number[]): string {
    const ranges: [first: number, last: number][] = [];
    for (const page of pages) {
        const range = ranges.at(-1);
        if (range?.[1] === page - 1) range[1] = page;
        else ranges.push([page, page]);
    }
    const list = ranges.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
    return `Not read, being scanned, pictures or blank: ${pages.length === 1 ? 'page' : 'pages'} ${list}`;
}
