import type { OfficePackage } from '@/documents/formats/officePackage';
import { type Block, TextLayout } from '@/documents/formats/textLayout';
import { walkXml } from '@/documents/walkXml';

/** `text` is a comment in Excel and PowerPoint. `tx`, `cat`, `val` and `v` are a chart's series and its values. */
const BLOCKS = new Map<string, Block>([
    ['p', 'paragraph'],
    ['text', 'paragraph'],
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
/** A second copy for older programs, tracked removals, properties (tab stops among them) and phonetic guides. */
const SKIPPED = ['Fallback', 'del', 'moveFrom', 'pPr', 'rPr', 'lstStyle', 'rPh', 'rt'];

/** The text of a part. Word, PowerPoint and drawings name paragraphs, rows and cells alike. */
export function partText(xml: string): string {
    const layout = new TextLayout();
    walkXml(xml, {
        skip: SKIPPED,
        open(name, { string: watermark }) {
            const block = BLOCKS.get(name);
            if (block) layout.open(block);
            if (name === 'textpath' && watermark) layout.write(`${watermark}\n`);
        },
        close(name, text) {
            if (name === 't' || name === 'v' || (name === 'text' && text.trim())) layout.write(text);
            layout.write(CHARACTERS.get(name) ?? '');
            if (BLOCKS.has(name)) layout.close();
        },
    });
    return layout.toString();
}

/** The text of the parts of these types that `from` links to, under `label` if there is any. */
export function linkedText(office: OfficePackage, from: string, types: readonly string[], label = ''): string {
    const texts = new Set(office.linked(from, types).map((path) => partText(office.xml(path))));
    const text = [...texts].filter(Boolean).join('\n');
    return text && label ? `${label}:\n${text}` : text;
}

export function sections(texts: readonly string[]): string {
    return texts.filter(Boolean).join('\n\n');
}
