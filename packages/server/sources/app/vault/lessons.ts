import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type KnownValue, type Lesson, valueKey } from '@/app/policy/lessonsIn';
import { Screening } from '@/app/policy/screening';
import { type Trace, traceFinder, tracesOf } from '@/app/vault/traces';
import { expiryOf, type Owner, type VaultValue } from '@/app/vault/vault';
import type { Services } from '@/services';
import { lessons } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

interface StoredLessons {
    values?: KnownValue[];
    traces?: Trace[];
    excused?: KnownValue[];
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
    const distinct = [...new Map(taught.map((lesson) => [valueKey(lesson), lesson])).values()];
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
    const opened = rows.map((row) => openRow(services, row));
    for (const { values, excused } of opened) {
        for (const value of excused) screening.noteExcused(value);
        for (const value of values) screening.known.add(value);
    }
    const traces = opened.flatMap((stored) => stored.traces);
    if (traces.length > 0) screening.recognise = traceFinder(services, conversationId, traces);
    return screening;
}

/** The never-flag values that the conversations hold. */
export async function excusedRead(
    services: Services,
    conversationIds: readonly string[],
): Promise<{ conversationId: string; values: KnownValue[] }[]> {
    const rows = await services.db
        .select()
        .from(lessons)
        .where(and(inArray(lessons.conversationId, [...conversationIds]), isNull(lessons.expiresAt)));
    return rows.map((row) => ({ conversationId: row.conversationId, values: openRow(services, row).excused }));
}
