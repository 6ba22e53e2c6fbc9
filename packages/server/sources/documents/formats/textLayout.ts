import { refuseTooMuchText } from '@/documents/extraction';

export type Block = 'paragraph' | 'row' | 'cell';

interface OpenBlock {
    kind: Block | 'root';
    text: string;
    children: string[];
}

export function rowText(cells: readonly string[]): string {
    const used = cells.slice(0, cells.findLastIndex(Boolean) + 1);
    return used.map((cell) => cell.replace(/\s+/g, ' ')).join(' | ');
}

/** Lays nested blocks out as plain text: a line for each paragraph, and one for each row of a table. */
export class TextLayout {
    private readonly blocks: OpenBlock[] = [{ kind: 'root', text: '', children: [] }];
    private chars = 0;

    private get current(): OpenBlock {
        return this.blocks.at(-1) as OpenBlock;
    }

    open(kind: Block): void {
        this.blocks.push({ kind, text: '', children: [] });
    }

    write(text: string): void {
        this.chars += text.length;
        refuseTooMuchText(this.chars);
        this.current.text += text;
    }

    /** A text box follows the paragraph that anchors it, so that it can't split a name in two. */
    close(): void {
        const block = this.blocks.pop() as OpenBlock;
        this.current.children.push(block.kind === 'row' ? rowText(block.children) : lines(block));
    }

    toString(): string {
        return lines(this.current);
    }
}

function lines({ text, children }: OpenBlock): string {
    return [text, ...children].join('\n').trim();
}
