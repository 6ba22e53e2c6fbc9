import { randomUUID } from 'node:crypto';
import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type KnownValue, type Lesson, Screening } from '@/app/policy/screening';
import { wordHasher, wordsOf } from '@/app/vault/searchWords';
import { expiryOf, type Owner, type VaultValue } from '@/app/vault/vault';
import type { Services } from '@/services';
import { lessons } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

interface StoredLessons {
    values?: KnownValue[];
    /** Words of redacted values, with a keyed hash as their `text`. */
    traces?: KnownValue[];
    excused?: KnownValue[];
}

/** A name is followed by its parts. A card is found by its form anyway, and its hash could be guessed. */
function tracesOf(services: Services, conversationId: string, redacted: readonly KnownValue[]): KnownValue[] {
    if (redacted.length === 0) return [];
    const hashOf = wordHasher(services, conversationId);
    return redacted.flatMap(({ text, type, category }) => {
        const words = wordsOf(text);
        const isTraced = type === 'PERSON' || (words.length === 1 && category !== 'PCI');
        return isTraced ? words.map((word) => ({ text: hashOf(word), type, category })) : [];
    });
}

type LessonsRow = typeof lessons.$inferSelect;

function rowOf({ cipher }: Services, place: Omit<LessonsRow, 'id' | 'content'>, stored: StoredLessons): LessonsRow {
    const id = randomUUID();
    return { ...place, id, content: cipher.seal(stored, `lessons:${id}`) };
}

function openRow({ cipher }: Services, { id, content }: LessonsRow): Required<StoredLessons> {
    return { values: [], traces: [], excused: [], ...cipher.open<StoredLessons>(content, `lessons:${id}`) };
}

/** Keeps what a message taught for as long as its originals, so that any instance catches later mentions. */
export function lessonsWrite(
    services: Services,
    { conversationId }: Owner,
    message: { id: string; createdAt: Date },
    taught: readonly Lesson[],
): SQL | undefined {
    const distinct = [...new Map(taught.map((lesson) => [lesson.text, lesson])).values()];
    const withFate = (wanted: Lesson['fate']): KnownValue[] =>
        distinct.flatMap(({ fate, ...value }) => (fate === wanted ? [value] : []));
    const excused = withFate('excused');
    const place = { messageId: message.id, conversationId };
    const rows: LessonsRow[] = [];
    if (excused.length > 0) rows.push(rowOf(services, { ...place, expiresAt: null }, { excused }));
    if (excused.length < distinct.length) {
        const stored = { values: withFate('kept'), traces: tracesOf(services, conversationId, withFate('redacted')) };
        rows.push(rowOf(services, { ...place, expiresAt: expiryOf(message.createdAt) }, stored));
    }
    return insertRows(lessons, rows)?.append(sql` on conflict do nothing`);
}

/** A message's lessons once it has lost some originals: all but those that it still holds become traces. */
export function lessonsRedacted(
    services: Services,
    rows: readonly LessonsRow[],
    held: ReadonlySet<string>,
): LessonsRow[] {
    return rows.map((row) => {
        const { values, traces, excused } = openRow(services, row);
        const lost = values.filter(({ text }) => !held.has(text));
        return rowOf(services, row, {
            values: values.filter(({ text }) => held.has(text)),
            traces: [...traces, ...tracesOf(services, row.conversationId, lost)],
            excused,
        });
    });
}

/** Picks up a conversation's screening from its vault and its lessons. */
export async function screeningLoad(
    services: Services,
    conversationId: string,
    vault: Map<string, VaultValue>,
    counters?: Record<string, number>,
): Promise<Screening> {
    const screening = new Screening(counters);
    for (const { placeholder, original } of vault.values()) screening.book.record(placeholder, original);

    const rows = await services.db
        .select()
        .from(lessons)
        .where(
            and(
                eq(lessons.conversationId, conversationId),
                or(isNull(lessons.expiresAt), gt(lessons.expiresAt, new Date())),
            ),
        );
    const traced = new Map<string, KnownValue>();
    for (const row of rows) {
        const { values, traces, excused } = openRow(services, row);
        for (const value of excused) screening.noteExcused(value);
        for (const value of values) screening.learn(value);
        for (const trace of traces) traced.set(trace.text, trace);
    }
    if (traced.size > 0) {
        const hashOf = wordHasher(services, conversationId);
        screening.recognise = (text) =>
            wordsOf(text).flatMap((word) => {
                const trace = traced.get(hashOf(word));
                return trace ? [{ ...trace, text: word }] : [];
            });
    }
    return screening;
}
