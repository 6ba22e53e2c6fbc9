import fc from 'fast-check';
import { expect, test } from 'vitest';
import { passagesCut } from './passagesCut';

const pieces = fc.constantFrom(
    'word ',
    'End. ',
    '\n',
    '\n\n',
    '😀'.repeat(200),
    'x'.repeat(301),
    ' '.repeat(400),
    '文。',
);
const offset = fc.nat(6_000);

test('passages cover the text, and each character keeps its detections', () => {
    const property = fc.property(
        fc.array(pieces, { size: 'large' }),
        fc.array(fc.tuple(offset, offset)),
        (parts, spans) => {
            const text = parts.join('');
            const detections = spans.map(
                ([start, length], n) =>
                    ({ category: 'IP', type: 'TERM', start, end: start + length + 1, reason: `${n}` }) as const,
            );
            let covered = 0;
            for (const passage of passagesCut(text, detections)) {
                const end = passage.start + passage.text.length;
                expect(text.slice(covered, passage.start).trim()).toBe('');
                expect(passage.text).toBe(text.slice(passage.start, end));
                expect(passage.text.length <= 900 && passage.text.isWellFormed()).toBe(true);
                const expected = detections
                    .filter((found) => found.start < end && found.end > passage.start)
                    .map(
                        (found) =>
                            `${found.reason} ${Math.max(found.start - passage.start, 0)} ${Math.min(found.end, end) - passage.start}`,
                    );
                expect(passage.detections.map((found) => `${found.reason} ${found.start} ${found.end}`).sort()).toEqual(
                    expected.sort(),
                );
                covered = Math.max(covered, end);
            }
            expect(text.slice(covered).trim()).toBe('');
        },
    );
    fc.assert(property, { seed: 6, numRuns: 60 });
});

test('passages end with a sentence, and the next repeats a little', () => {
    const text = Array.from({ length: 40 }, (_, n) => `Sentence ${n} says one more thing about the matter.`).join(' ');
    const [first, second] = [...passagesCut(text, [])];
    expect(first.text).toMatch(/^Sentence 0 .*matter\.$/);
    expect(second.text).toMatch(/^Sentence \d+ /);
    expect(second.start).toBeLessThan(first.text.length);
});
