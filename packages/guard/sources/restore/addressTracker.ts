const RUN_CHAR = /[\w.:@=%+-]/;
const LONGEST_RUN = 300;
const SCHEME = /[a-z][a-z\d+.-]{1,30}:$/i;
const HOST = /^[^@]*(?:\w\.[a-z][a-z\d-]+|\d\.\d+\.\d+\.\d+)\.?(?::\d*)?$/i;
const LINK_ATTRIBUTE = /\W(?:href|src|srcset|action|poster|background|data) ?= ?$/i;
/** White space, a tag, or the punctuation of scripts that are written without spaces. */
const ENDS_BARE = /[\s<\u3000-\u303f\uff01-\uff0f\uff1a-\uff1f]/;
const CLOSERS: Record<string, string> = { '"': '"', "'": "'", '`': '`', '<': '>' };
const HEAD_CHARS = 8;

type Kind = 'bare' | 'destination' | 'quoted';

/** Follows a text one character at a time, and knows when it is inside a web address or a link's destination. */
export class AddressTracker {
    /** The open address so far. Reading it flattens it, so what each character needs is kept beside it. */
    address = '';
    private head = '';
    private hasDoubleSlash = false;
    private kind: Kind | undefined;
    private closer: string | undefined;
    private depth = 0;
    /** The latest characters that could be the start of an address, and the one before them. */
    private run = '';
    private beforeRun = '';
    private previous = '';
    private afterLinkLabel = false;
    private isTableRow = false;
    /** The end of the open HTML tag, with its white space collapsed. */
    private tag: string | undefined;
    private isInTagName = false;

    get isInside(): boolean {
        return this.kind !== undefined;
    }

    /** Whether the open address only writes to or calls someone. */
    get isMailOrPhone(): boolean {
        return !this.hasDoubleSlash && /^<?(?:mailto|tel):/i.test(this.head);
    }

    /** Returns the address that `char` ends, if it ends one. */
    feed(char: string): string | undefined {
        if (this.previous === '\n' || this.previous === '') this.isTableRow = char === '|';
        let ended: string | undefined;
        if (this.kind && this.isEndedBy(char)) ended = this.finish();
        if (!this.kind) this.watchForStart(char);
        else if (this.head || !/\s/.test(char)) this.append(char);
        this.previous = char;
        return ended;
    }

    /** Adds a value to the open address whole, since its placeholder has no spaces to end it. */
    extend(value: string): void {
        this.append(value);
        this.previous = '_';
    }

    finish(): string {
        const { address } = this;
        this.open(undefined, '');
        this.run = '';
        return address;
    }

    private append(text: string): void {
        this.address += text;
        if (this.head.length < HEAD_CHARS) this.head += text.slice(0, HEAD_CHARS);
        this.hasDoubleSlash ||= (this.previous + text).includes('//');
    }

    private isEndedBy(char: string): boolean {
        if (char === this.closer) return true;
        if (this.kind === 'quoted') return false;
        if (this.kind === 'bare')
            return ENDS_BARE.test(char) || this.opensDestination(char) || (this.isTableRow && char === '|');
        if (this.previous !== '\\' && char === '(') this.depth++;
        if (this.previous !== '\\' && char === ')') this.depth--;
        const isInAngles = this.head.startsWith('<') && this.previous !== '>';
        return (this.depth <= 0 && !isInAngles) || (char === '\n' && this.head !== '');
    }

    private opensDestination(char: string): boolean {
        return this.previous === ']' && char === '(';
    }

    private watchForStart(char: string): void {
        const { run, afterLinkLabel } = this;
        this.afterLinkLabel = (this.previous === ']' && char === ':') || (afterLinkLabel && /\s/.test(char));
        if (this.opensAttribute(char)) this.openAttribute(char);
        else if (afterLinkLabel && char === '<') this.open('quoted', '', '>');
        else if (afterLinkLabel && '/&\\'.includes(char)) this.open('bare', char);
        else if (char === ':' && /https?$/i.test(run))
            this.openBare(`${run.slice(run.toLowerCase().lastIndexOf('http'))}:`);
        else if (char === '.' && /(?:^|[^a-z\d])www$/i.test(run)) this.openBare(`${run.slice(-3)}.`);
        else if (RUN_CHAR.test(char)) this.run = (run.length < LONGEST_RUN ? run : run.slice(-LONGEST_RUN / 2)) + char;
        else if (this.opensDestination(char)) this.open('destination', '');
        else if ((char === '/' && SCHEME.test(run)) || ('/?#'.includes(char) && HOST.test(run)))
            this.openBare(run + char);
        else {
            this.run = '';
            this.beforeRun = char;
        }
    }

    private opensAttribute(char: string): boolean {
        const { tag } = this;
        const opensTag = this.previous === '<' && /[a-z]/i.test(char);
        // `i<n;` and `a<b:` are comparisons, and `<svg:image` is a tag.
        const isNoName = this.isInTagName && !(/[:.]/.test(this.previous) ? /\w/ : /[\w\s/:.-]/).test(char);
        this.isInTagName = (opensTag && tag === undefined) || (this.isInTagName && /[\w:.-]/.test(char));
        if (opensTag) this.tag = char;
        else if (tag === undefined || char === '>' || isNoName) this.tag = undefined;
        else if (/\s/.test(char)) this.tag = `${tag.trimEnd()} `;
        else this.tag = tag.slice(-16) + char;
        return tag !== undefined && !/[\s>]/.test(char) && LINK_ATTRIBUTE.test(tag);
    }

    private openAttribute(first: string): void {
        if (first === '"' || first === "'") this.open('quoted', '', first);
        else this.open('bare', first, '>');
    }

    private openBare(start: string): void {
        this.open('bare', start, CLOSERS[this.beforeRun]);
    }

    private open(kind: Kind | undefined, start: string, closer?: string): void {
        this.kind = kind;
        this.address = start;
        this.head = start.slice(0, HEAD_CHARS);
        this.hasDoubleSlash = false;
        this.closer = closer;
        this.depth = 1;
    }
}
