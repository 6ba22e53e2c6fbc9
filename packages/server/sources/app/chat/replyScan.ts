import { type Mark, type MarkedText, markText, type Policy } from '@gateway/guard';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Turn } from '@/app/chat/turnRun';
import { replyTextWrites } from '@/app/messages/messageWrites';
import { bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import { policyCurrent } from '@/app/policy/policyCurrent';
import type { Screening } from '@/app/policy/screening';
import { lessonsWrite } from '@/app/vault/lessons';
import type { Services } from '@/services';
import { findings } from '@/storage/schema';
import { writeTogether } from '@/storage/writeTogether';

/** Adds marks for what the model wrote itself to those of the restored values. */
export async function replyScan(
    services: Services,
    screening: Screening,
    { text, marks }: MarkedText,
    policy: Policy,
): Promise<MarkedText> {
    if (text === '') return { text, marks };
    const [detections = []] = await services.scanner.scan([text]);
    const [found = []] = screening.findingsIn([{ text, detections, author: 'model' }], policy);
    const restored = new Set(marks);
    const marked = markText(text, found, policy, marks);
    const asWritten = (mark: Mark): Mark => (restored.has(mark) ? mark : { ...mark, action: 'allow' });
    return screening.assign([{ text, marks: marked.marks.map(asWritten) }])[0] as MarkedText;
}

/** The revision keeps a turn that lost its lease from setting the numbers back. */
export function countersWrite({ conversationId, revision }: Turn, { book }: Screening): SQL {
    return sql`update conversations set counters = ${JSON.stringify(book.counters)}::text::jsonb where id = ${conversationId} and revision = ${revision}`;
}

/** Scans a reply that had to be stored unscanned, before it is used as history. */
export async function replyRescan(
    services: Services,
    turn: Turn,
    screening: Screening,
    reply: OpenMessage,
): Promise<OpenMessage> {
    const body = await replyScan(services, screening, bodyOf(reply), await policyCurrent(services));
    await services.db.transaction(async (tx) => {
        await tx.delete(findings).where(eq(findings.messageId, reply.id));
        await writeTogether(tx, [
            ...replyTextWrites(services, turn, reply, body, { scanned: true }),
            lessonsWrite(services, turn, reply, screening.takeLessons()),
            countersWrite(turn, screening),
        ]);
    });
    return { ...reply, parts: [body] };
}
