import type { MarkedText } from '../policy/markedText';
import { isMasked, outgoingValue } from '../policy/outgoingText';
import { AddressTracker } from './addressTracker';

/** An address that the user typed with a masked value in it, which a reply may therefore repeat whole. */
export interface TypedAddress {
    whole: string;
    /** Its start, through the first masked value. */
    lead: string;
}

/** Leaves out the punctuation that a sentence or Markdown puts around an address. */
export function bareAddress(address: string): string {
    let end = address.length;
    while (end > 0 && '.,;:!?)]>*_~\'"` '.includes(address[end - 1] as string)) end--;
    return address.slice(address.startsWith('<') ? 1 : 0, end);
}

export function typedAddresses({ text, marks }: MarkedText): TypedAddress[] {
    if (!marks.some(isMasked)) return [];
    const found: TypedAddress[] = [];
    const tracker = new AddressTracker();
    let lead: string | undefined;

    function collect(ended: string | undefined): void {
        if (ended === undefined || lead === undefined) return;
        found.push({ whole: bareAddress(ended), lead });
        lead = undefined;
    }
    function feed(piece: string): void {
        for (let at = 0; at < piece.length; at++) collect(tracker.feed(piece[at] as string));
    }

    let fedTo = 0;
    for (const mark of marks) {
        feed(text.slice(fedTo, mark.start));
        const covered = text.slice(mark.start, mark.end);
        if (isMasked(mark) && tracker.isInside) {
            const isHarmless = tracker.isMailOrPhone;
            tracker.extend(covered);
            if (!isHarmless) lead ??= bareAddress(tracker.address);
        } else {
            feed(isMasked(mark) ? covered : outgoingValue(mark, covered));
        }
        fedTo = mark.end;
    }
    feed(text.slice(fedTo));
    collect(tracker.finish());
    return found;
}
