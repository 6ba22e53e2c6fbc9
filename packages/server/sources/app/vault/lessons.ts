import { randomUUID } from 'node:crypto';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { type KnownValue, type Lesson, Screening } from '@/app/policy/screening';
import { wordHasher, wordsOf } from '@/app/vault/searchWords';
import { expiryOf, type Owner, type VaultValue } from '@/app/vault/vault';
import type { Services } from '@/services';
import { lessons } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

interface StoredLessons {
    values: KnownValue[];
    /** Words of redacted values, with a keyed hash as their `text`. */
    traces: KnownValue[];
}

/** A name is followed by its parts. A card is found by its form anyway, and its hash could be guessed. */
function tracedWords({ text, type, category }: Lesson): string[] {
    const words = wordsOf(text);
    return type === 'PERSON' || (words.length === 1 && category !== 'PCI') ? words : [];
}

/** Keeps what a message taught for as long as its originals, so that any instance catches later mentions. */
export function lessonsWrite(
    services: Services,
    owner: Owner,
    message: { id: string; createdAt: Date },
    taught: readonly Lesson[],
): SQL | undefined {
    if (taught.length === 0) return undefined;
    const hashOf = wordHasher(services, owner.conversationId);
    const stored: StoredLessons = { values: [], traces: [] };
    for (const lesson of new Map(taught.map((each) => [each.text, each])).values()) {
        const { text, type, category } = lesson;
        if (!lesson.isRedacted) stored.values.push({ text, type, category });
        else for (const word of tracedWords(lesson)) stored.traces.push({ text: hashOf(word), type, category });
    }
    const id = randomUUID();
    const content = services.cipher.seal(stored, `lessons:${id}`);
    return insertRows(lessons, [
        {
            id,
            messageId: message.id,
            conversationId: owner.conversationId,
            content,
            expiresAt: expiryOf(message.createdAt),
        },
    ])?.append(sql` on conflict do nothing`);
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
        .where(and(eq(lessons.conversationId, conversationId), gt(lessons.expiresAt, new Date())));
    const traced = new Map<string, KnownValue>();
    for (const { id, content } of rows) {
        const { values, traces } = services.cipher.open<StoredLessons>(content, `lessons:${id}`);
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
