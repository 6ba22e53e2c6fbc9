import { REDACTED } from '@gateway/contract';
import { type Mark, type MarkedText, rewriteMarks } from './markedText';

export function isRemoved({ action }: Mark): boolean {
    return action === 'redact' || action === 'block';
}

/** Whether a model may read the mark's original. */
export function isRevealed({ action, confirmed, lost }: Mark): boolean {
    return !lost && (action === 'allow' || (action === 'warn' && confirmed));
}

/** Whether a model gets a placeholder for it, which its reply may use. */
export function isMasked(mark: Mark): boolean {
    return !mark.lost && !isRemoved(mark) && !isRevealed(mark);
}

/** What stands in a mark's place for a model. Whatever is in doubt is removed. */
export function outgoingValue(mark: Mark, covered: string): string {
    if (isRevealed(mark)) return covered;
    return isRemoved(mark) ? REDACTED : (mark.placeholder ?? REDACTED);
}

export function outgoingText(marked: MarkedText): MarkedText {
    return rewriteMarks(marked, outgoingValue);
}

/** For findings that their author can no longer be asked about: a warning masks, and a block redacts. */
export function withoutAsking({ text, marks }: MarkedText): MarkedText {
    const actionOf = ({ action, confirmed }: Mark): Mark['action'] => {
        if (action === 'block') return 'redact';
        return action === 'warn' && !confirmed ? 'mask' : action;
    };
    return { text, marks: marks.map((mark) => ({ ...mark, action: actionOf(mark) })) };
}

export function confirmWarnings({ text, marks }: MarkedText): MarkedText {
    return { text, marks: marks.map((mark) => (mark.action === 'warn' ? { ...mark, confirmed: true } : mark)) };
}
