import { type Action, type Category, type FindingType, REDACTED } from '@gateway/contract';

/** A stretch of text with one action. Unlike detections, marks never overlap. */
export interface Mark {
    start: number;
    end: number;
    type: FindingType;
    /** Every category found in it, the one that decided its action first. */
    categories: Category[];
    action: Action;
    /** Null until one is assigned, and for good where no original is kept. */
    placeholder: string | null;
    /** Its author chose to send it despite a warning. */
    confirmed: boolean;
    /** The original is gone (redacted or expired), so the text here is only its stand-in. */
    lost: boolean;
}

/** A text with its marks in reading order. */
export interface MarkedText {
    text: string;
    marks: Mark[];
}

/** Puts `replace`'s text in place of each mark, and moves the marks to fit. */
export function rewriteMarks(
    { text, marks }: MarkedText,
    replace: (mark: Mark, covered: string) => string,
): MarkedText {
    let rewritten = '';
    let copiedTo = 0;
    const moved = marks.map((mark) => {
        rewritten += text.slice(copiedTo, mark.start);
        const start = rewritten.length;
        rewritten += replace(mark, text.slice(mark.start, mark.end));
        copiedTo = mark.end;
        return { ...mark, start, end: rewritten.length };
    });
    return { text: rewritten + text.slice(copiedTo), marks: moved };
}

/** The form that may be stored: it holds no marked value, whatever its action. */
export function maskAll(marked: MarkedText): MarkedText {
    return rewriteMarks(marked, (mark) => mark.placeholder ?? REDACTED);
}

/** The inverse of `maskAll`. A mark whose original can't be found is lost. */
export function unmaskAll(masked: MarkedText, originalOf: (placeholder: string) => string | undefined): MarkedText {
    const originals = new Map(
        masked.marks.map((mark) => [
            mark.placeholder,
            mark.placeholder === null ? undefined : originalOf(mark.placeholder),
        ]),
    );
    const marks = masked.marks.map((mark) => ({ ...mark, lost: originals.get(mark.placeholder) === undefined }));
    return rewriteMarks({ text: masked.text, marks }, (mark, standIn) => originals.get(mark.placeholder) ?? standIn);
}

/** Drops for good the originals of the marks that `discards` picks. */
export function discardOriginals(marked: MarkedText, discards: (mark: Mark) => boolean): MarkedText {
    const marks = marked.marks.map((mark) => (discards(mark) ? { ...mark, placeholder: null, lost: true } : mark));
    return rewriteMarks({ text: marked.text, marks }, (mark, covered) => (discards(mark) ? REDACTED : covered));
}
