const RUN_CHAR = /[\w.:@=%+-]/;
const LONGEST_RUN = 300;
const SCHEME = /[a-z][a-z\d+.-]{1,30}:$/i;
const HOST = /^[^@]*(?:\w\.[a-z][a-z\d-]+|\d\.\d+\.\d+\.\d+)\.?(?::\d*)?$/i;
const LINK_ATTRIBUTE = /^(?:href|src|srcset|action|poster|background|data)=$/i;
const CLOSERS: Record<string, string> = { '"': '"', '`': '`', '<': '>' };

type Kind = 'bare' | 'destination' | 'attribute';

/** Follows a text one character at a time, and knows when it is inside a web address or a link's destination. */
export class AddressTracker {
    /** The open address so far. */
    address = '';
    private kind: Kind | undefined;
    private closer: string | undefined;
    private depth = 0;
    /** The latest characters that could be the start of an address, and the one before them. */
    private run = '';
    private beforeRun = '';
    private previous = '';
    private afterLinkLabel = false;

    get isInside(): boolean {
        return this.kind !== undefined;
    }

    /** Whether the open address only writes to or calls someone. */
    get isMailOrPhone(): boolean {
        return /^<?(?:mailto|tel):/i.test(this.address) && !this.address.includes('//');
    }

    /** Returns the address that `char` ends, if it ends one. */
    feed(char: string): string | undefined {
        let ended: string | undefined;
        if (this.kind && this.isEndedBy(char)) ended = this.finish();
        if (!this.kind) this.watchForStart(char);
        else if (this.address || !/\s/.test(char)) this.address += char;
        this.previous = char;
        return ended;
    }

    /** Adds a value to the open address whole, since its placeholder has no spaces to end it. */
    extend(value: string): void {
        this.address += value;
        this.previous = '';
    }

    finish(): string {
        const { address } = this;
        this.kind = undefined;
        this.address = '';
        this.run = '';
        return address;
    }

    private isEndedBy(char: string): boolean {
        if (this.kind === 'attribute') return char === this.closer;
        if (this.kind === 'bare') return char === this.closer || /[\s<]/.test(char) || this.opensDestination(char);
        if (this.previous !== '\\' && char === '(') this.depth++;
        if (this.previous !== '\\' && char === ')') this.depth--;
        const isInAngles = this.address.startsWith('<') && this.previous !== '>';
        return (this.depth <= 0 && !isInAngles) || (char === '\n' && this.address !== '');
    }

    private opensDestination(char: string): boolean {
        return this.previous === ']' && char === '(';
    }

    private watchForStart(char: string): void {
        const { run, afterLinkLabel } = this;
        this.afterLinkLabel = (this.previous === ']' && char === ':') || (afterLinkLabel && char === ' ');
        if (char === ':' && /https?$/i.test(run)) this.openBare(`${run.slice(run.toLowerCase().lastIndexOf('http'))}:`);
        else if (char === '.' && /(?:^|[^a-z\d])www$/i.test(run)) this.openBare(`${run.slice(-3)}.`);
        else if (RUN_CHAR.test(char))
            this.run = run.length < LONGEST_RUN ? run + char : run.slice(-LONGEST_RUN / 2) + char;
        else if (this.opensDestination(char)) this.open('destination', '', undefined);
        else if ((char === '"' || char === "'") && LINK_ATTRIBUTE.test(run)) this.open('attribute', '', char);
        else if (char === '/' && (afterLinkLabel || SCHEME.test(run))) this.openBare(run + char);
        else if ('/?#'.includes(char) && HOST.test(run)) this.openBare(run + char);
        else {
            this.run = '';
            this.beforeRun = char;
        }
    }

    private openBare(start: string): void {
        this.open('bare', start, CLOSERS[this.beforeRun]);
    }

    private open(kind: Kind, start: string, closer: string | undefined): void {
        this.kind = kind;
        this.address = start;
        this.closer = closer;
        this.depth = 1;
    }
}
