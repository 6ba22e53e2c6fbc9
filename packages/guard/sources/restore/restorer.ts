import type { RestoredSpan } from '@gateway/contract';
import { AddressTracker } from './addressTracker';
import { PlaceholderReader } from './placeholderReader';
import { bareAddress, type TypedAddress } from './typedAddresses';

export interface RestoredText {
    text: string;
    restored: RestoredSpan[];
}

/** What replies to one request may have restored. */
export class Restorable {
    readonly reader: PlaceholderReader;
    readonly wholeAddresses: Set<string>;
    readonly addressLeads: Set<string>;

    constructor(
        readonly originals: ReadonlyMap<string, string>,
        typed: readonly TypedAddress[] = [],
        /** Spellings that the request itself has, as in `SELECT ADDRESS_1`, which in its reply mean themselves. */
        readonly literals: ReadonlySet<string> = new Set(),
    ) {
        this.reader = new PlaceholderReader(originals.keys());
        this.wholeAddresses = new Set(typed.map(({ whole }) => whole));
        this.addressLeads = new Set(typed.map(({ lead }) => lead));
    }
}

/** Text as the model wrote it, and the placeholder that it stands for, if any. */
interface Piece {
    written: string;
    placeholder?: string;
}

/**
 * Puts originals back into a streamed reply, however it is cut, holding back only what could still become a known
 * placeholder. Inside an address a value would be carried out, so there it restores only what the user typed.
 */
export class Restorer {
    private readonly tracker = new AddressTracker();
    private unread = '';
    private previous: string | undefined;
    private output: RestoredText = { text: '', restored: [] };
    /** The rest of an address that began like a typed one, until its end shows whether it is. */
    private held: Piece[] | undefined;
    private addressHasValue = false;

    constructor(private readonly restorable: Restorable) {}

    push(chunk: string): RestoredText {
        if (this.restorable.originals.size === 0) return { text: chunk, restored: [] };
        this.read(this.unread + chunk, false);
        return this.take();
    }

    end(): RestoredText {
        this.read(this.unread, true);
        this.settleAddress(this.tracker.finish());
        return this.take();
    }

    private read(text: string, isLast: boolean): void {
        let at = 0;
        while (at < text.length) {
            const reading = this.restorable.reader.read(text, at, this.previous, isLast);
            if (reading === 'incomplete') break;
            const end = reading?.end ?? at + 1;
            if (reading && !this.restorable.literals.has(text.slice(at, end)))
                this.onPlaceholder({ written: text.slice(at, end), placeholder: reading.placeholder });
            else for (let each = at; each < end; each++) this.onChar(text[each] as string);
            this.previous = text[end - 1];
            at = end;
        }
        this.unread = text.slice(at);
    }

    private onChar(char: string): void {
        this.track(char);
        if (this.held) this.held.push({ written: char });
        else this.output.text += char;
    }

    private onPlaceholder(piece: Required<Piece>): void {
        const { tracker, restorable } = this;
        const original = restorable.originals.get(piece.placeholder) as string;
        if (!tracker.isInside) {
            // An original can itself open an address.
            for (let at = 0; at < original.length; at++) this.track(original[at] as string);
            this.write(piece, true);
            return;
        }
        const isHarmless = !this.held && tracker.isMailOrPhone;
        tracker.extend(original);
        if (!isHarmless && !this.addressHasValue && restorable.addressLeads.has(bareAddress(tracker.address)))
            this.held = [];
        this.addressHasValue ||= !isHarmless;
        if (this.held) this.held.push(piece);
        else this.write(piece, isHarmless);
    }

    private track(char: string): void {
        const ended = this.tracker.feed(char);
        if (ended !== undefined) this.settleAddress(ended);
    }

    private settleAddress(address: string): void {
        const wasTyped = this.held !== undefined && this.restorable.wholeAddresses.has(bareAddress(address));
        for (const piece of this.held ?? []) this.write(piece, wasTyped);
        this.held = undefined;
        this.addressHasValue = false;
    }

    private write({ written, placeholder }: Piece, restore: boolean): void {
        const { output } = this;
        if (!placeholder || !restore) {
            output.text += written;
            return;
        }
        const start = output.text.length;
        output.text += this.restorable.originals.get(placeholder);
        output.restored.push({ start, end: output.text.length, placeholder });
    }

    private take(): RestoredText {
        const { output } = this;
        this.output = { text: '', restored: [] };
        return output;
    }
}
