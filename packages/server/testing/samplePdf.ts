import { createHash } from 'node:crypto';

const LINES_PER_PAGE = 48;
const HELVETICA = '/Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding';
const PICTURE_WIDTH = 1_024;

/**
 * A valid PDF that shows `text` (Latin-1; a form feed starts a new page). Like a real report, it owes its size
 * to a picture, which is made large enough to reach `minBytes`.
 */
export function samplePdf({
    text,
    minBytes = 0,
    font = HELVETICA,
}: {
    text: string;
    minBytes?: number;
    font?: string;
}): Buffer {
    const pages = text.split('\f').flatMap(paginate);
    const height = Math.max(1, Math.ceil(minBytes / PICTURE_WIDTH));
    const pixels = createHash('shake128', { outputLength: PICTURE_WIDTH * height })
        .digest()
        .toString('latin1');
    const picture = `/Subtype /Image /Width ${PICTURE_WIDTH} /Height ${height} /ColorSpace /DeviceGray /BitsPerComponent 8`;
    const resources = '<< /Font << /F 3 0 R >> /XObject << /Picture 4 0 R >> >>';
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, n) => `${5 + 2 * n} 0 R`).join(' ')}] >>`,
        `<< /Type /Font ${font} >>`,
        stream(pixels, picture),
        ...pages.flatMap((lines, n) => [
            `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources ${resources} /Contents ${6 + 2 * n} 0 R >>`,
            stream(`q 495 0 0 60 50 30 cm /Picture Do Q BT /F 10 Tf 14 TL 50 800 Td ${lines.map(show).join(' ')} ET`),
        ]),
    ];

    let pdf = '%PDF-1.4\n';
    let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    for (const [n, object] of objects.entries()) {
        table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
        pdf += `${n + 1} 0 obj\n${object}\nendobj\n`;
    }
    const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`;
    return Buffer.from(pdf + table + trailer, 'latin1');
}

function paginate(text: string): string[][] {
    const lines = text.split('\n').flatMap((line) => line.match(/\S.{0,89}(?=\s|$)|\S{90}/g) ?? ['']);
    const count = Math.ceil(lines.length / LINES_PER_PAGE);
    return Array.from({ length: count }, (_, n) => lines.slice(n * LINES_PER_PAGE, (n + 1) * LINES_PER_PAGE));
}

function show(line: string): string {
    return `(${line.replace(/[\\()]/g, '\\$&')}) '`;
}

function stream(content: string, entries = ''): string {
    return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}
