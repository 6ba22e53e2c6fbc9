import { Unreadable } from '@/documents/extraction';
import { decodeText } from '@/documents/formats/decodeText';
import type { OfficePackage } from '@/documents/formats/officePackage';
import { readHtml } from '@/documents/formats/readHtml';
import { RunStyle } from '@/documents/formats/runStyle';
import { type Block, TextLayout } from '@/documents/formats/textLayout';
import { walkXml } from '@/documents/walkXml';

/** `text` is a comment in Excel and PowerPoint. `tx`, `cat`, `val` and `v` are a chart's series and its values. */
const BLOCKS = new Map<string, Block>([
    ['p', 'paragraph'],
    ['text', 'paragraph'],
    ['altChunk', 'paragraph'],
    ['tr', 'row'],
    ['tc', 'cell'],
    ['tx', 'row'],
    ['cat', 'row'],
    ['val', 'row'],
    ['v', 'cell'],
]);
const CHARACTERS = new Map([
    ['tab', '\t'],
    ['ptab', '\t'],
    ['br', '\n'],
    ['cr', '\n'],
    ['noBreakHyphen', '-'],
]);
/** A second copy for older programs, tracked removals, paragraph properties (tab stops among them) and phonetic guides. */
const SKIPPED = ['Fallback', 'del', 'moveFrom', 'pPr', 'rPrChange', 'lstStyle', 'rPh', 'rt'];

/** The text of a part. Word, PowerPoint and drawings name paragraphs, rows and cells alike. */
export function partText(office: OfficePackage, path: string): string {
    const layout = new TextLayout();
    const style = new RunStyle(office);
    const targetOf = office.targets(path);
    walkXml(office.xml(path), {
        skip: SKIPPED,
        open(name, attributes) {
            style.open(name, attributes);
            const block = BLOCKS.get(name);
            if (block) layout.open(block);
            if (name === 'textpath' && attributes.string) layout.write(`${attributes.string}\n`);
            if (name === 'altChunk') layout.write(importedText(office, targetOf(attributes) ?? ''));
        },
        close(name, text) {
            if (name === 't' || name === 'v' || (name === 'text' && text.trim())) layout.write(style.apply(text));
            layout.write(style.apply(CHARACTERS.get(name) ?? ''));
            style.close(name);
            if (BLOCKS.has(name)) layout.close();
        },
    });
    return layout.toString();
}

/** Programs that export to Word can leave content in another format, which Word converts on opening. */
function importedText(office: OfficePackage, path: string): string {
    if (/\.x?html?$/.test(path)) return readHtml(decodeText(office.bytes(path)));
    if (path.endsWith('.txt')) return decodeText(office.bytes(path));
    throw new Unreadable(
        "Part of the document is embedded in a format that can't be read. Open it in Word, save it, and upload it again.",
    );
}

/** The text of the parts of these types that `from` links to, under `label` if there is any. */
export function linkedText(office: OfficePackage, from: string, types: readonly string[], label = ''): string {
    const texts = new Set(office.linked(from, types).map((path) => partText(office, path)));
    const text = [...texts].filter(Boolean).join('\n');
    return text && label ? `${label}:\n${text}` : text;
}

export function sections(texts: readonly string[]): string {
    return texts.filter(Boolean).join('\n\n');
}
