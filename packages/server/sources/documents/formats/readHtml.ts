import { Parser } from 'htmlparser2';
import { raised } from '@/documents/formats/superscripts';

const UNSEEN = /^(script|style|template|svg)$/;
const CELL = /^t[dh]$/;
const PARAGRAPH = /^(p|h\d|title|table|[uod]l|pre|blockquote|hr)$/;
const LINE =
    /^(br|li|d[dt]|div|caption|figcaption|option|button|address|article|aside|footer|header|main|nav|section|summary)$/;

/** What a reader of the page would see, with a table's rows on a line each. */
export function readHtml(html: string): string {
    const pieces: string[] = [];
    const depth = { unseen: 0, cell: 0, pre: 0, sup: 0 };
    let isFirstCell = true;
    let breaks = 0;

    function write(text: string): void {
        pieces.push('\n'.repeat(breaks) + text);
        breaks = 0;
    }
    function cross(name: string, step: 1 | -1): void {
        if (UNSEEN.test(name)) depth.unseen += step;
        if (CELL.test(name)) depth.cell += step;
        if (name === 'pre' || name === 'sup') depth[name] += step;
        const wanted = PARAGRAPH.test(name) ? 2 : LINE.test(name) || name === 'tr' ? 1 : 0;
        if (wanted > 0 && depth.cell > 0 && name !== 'tr') write(' ');
        else breaks = Math.max(breaks, wanted);
    }

    new Parser({
        onopentag(name) {
            cross(name, 1);
            if (CELL.test(name) && !isFirstCell) write(' | ');
            if (CELL.test(name) || name === 'tr') isFirstCell = name === 'tr';
        },
        onclosetag: (name) => cross(name, -1),
        ontext(text) {
            if (depth.unseen > 0 || (breaks > 0 && !text.trim())) return;
            // NULs stand for the spaces of preformatted text, until the others have been collapsed.
            const spaced = depth.pre > 0 ? text.replaceAll(' ', '\0') : text.replace(/[ \t\r\n]+/g, ' ');
            write(depth.sup > 0 ? raised(spaced) : spaced);
        },
    }).end(html);
    return pieces.join('').replace(/ +/g, ' ').replace(/^ | $/gm, '').replaceAll('\0', ' ');
}
