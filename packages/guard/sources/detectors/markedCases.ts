import { expect, test } from 'vitest';
import type { Detection } from '../detection';
import type { Tagger } from '../tagger/types';

/** Finds nothing, so that a test shows what the rules find alone. */
export const silentTagger: Tagger = { tag: async () => [], isOrdinaryWord: () => false };

/** Writes each of `detections`, which must be sorted and apart, as `«TYPE value»`. */
export function mark(text: string, detections: Detection[]): string {
    return detections.reduceRight(
        (marked, { type, start, end }) =>
            `${marked.slice(0, start)}«${type} ${marked.slice(start, end)}»${marked.slice(end)}`,
        text,
    );
}

/** A test for each line of `table`, which shows exactly what `find` must find in it. `⏎` is a line break. */
export function testMarked(find: (text: string) => Detection[] | Promise<Detection[]>, table: string): void {
    test.each(table.trim().split(/\n\s*/))('%s', async (line) => {
        const marked = line.replaceAll('⏎', '\n').replaceAll('⇥', '\t');
        const text = marked.replace(/«[A-Z_]+ |»/g, '');
        expect(mark(text, await find(text))).toBe(marked);
    });
}
