import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorDetail, Notice } from '@gateway/contract';
import { discardOriginals, isRemoved, withoutAsking } from '@gateway/guard';
import { type SQL, sql } from 'drizzle-orm';
import { ChatFront } from '@/app/chat/chatFront';
import { memoryKeep, promptPosition } from '@/app/chat/conversationMemory';
import type { JudgedPrompt } from '@/app/chat/promptSettle';
import { type Finish, replyGenerate } from '@/app/chat/replyGenerate';
import { countersWrite, replyScan } from '@/app/chat/replyScan';
import { STOPPED } from '@/app/chat/runningTurns';
import { contextGather, type TurnContext } from '@/app/chat/turnContext';
import { type LastEvent, releaseWrite, type Turn } from '@/app/chat/turnRun';
import { filesDiscardWrite } from '@/app/files/filesDiscard';
import { replyTextWrites } from '@/app/messages/messageWrites';
import { attachmentsOf, bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import { lessonsWrite } from '@/app/vault/lessons';
import { asGatewayError } from '@/asGatewayError';
import type { Services } from '@/services';
import { writeTogether } from '@/storage/writeTogether';

const STORE_ATTEMPTS = 30;

const FINISH_NOTICES: Partial<Record<Finish['reason'], Notice>> = {
    length: { code: 'reply_cut', message: 'The reply reached the length limit of the model and was cut short.' },
    content_filter: { code: 'reply_filtered', message: "The model's provider declined to continue this reply." },
};

type Outcome = { status: 'complete' | 'stopped'; notice?: Notice } | { status: 'failed'; error: ErrorDetail };

/** Retrieves, generates, and then scans and commits the reply, however it ended, before saying so. */
export async function replyProduce(
    services: Services,
    turn: Turn,
    judged: JudgedPrompt,
    accepted: OpenMessage,
): Promise<LastEvent> {
    const { memory, setup } = judged;
    const context = await contextGather(services, turn, setup, bodyOf(accepted).text);
    const prompt = withValuesOf(context, accepted, judged);
    const writes = [...(await judged.store(prompt)), filesDiscardWrite(redactedFiles(prompt))];
    const front = new ChatFront(services, turn, judged, prompt, writes, context);
    const outcome = await replyGenerate(services, front).then(
        ({ reason }): Outcome => ({ status: 'complete', notice: FINISH_NOTICES[reason] }),
        (cause): Outcome => {
            if (!front.call) throw cause;
            if (turn.signal.reason === STOPPED) return { status: 'stopped' };
            const { code, message } = asGatewayError(turn.signal.reason ?? cause, services.log);
            return { status: 'failed', error: { code, message } };
        },
    );

    const call = front.call as NonNullable<ChatFront['call']>;
    front.show(call, call.restorer.end());
    if (outcome.status === 'complete' && outcome.notice) {
        front.notices.push(outcome.notice);
        turn.listener.emit({ event: 'notice', data: outcome.notice });
    }
    const scanned = await replyScan(services, memory.screening, call.body, front.policy).catch((err) => {
        services.log.warn({ err }, 'a reply is stored unscanned, and will be scanned before its next use');
    });
    const { status } = outcome;
    const fields = {
        status,
        scanned: scanned !== undefined,
        notices: front.notices,
        error: status === 'failed' ? outcome.error : null,
    };
    await storePatiently(services, [
        ...replyTextWrites(services, turn, front.reply, scanned ?? call.body, fields),
        lessonsWrite(services, turn, front.reply, memory.screening.takeLessons()),
        countersWrite(turn, memory.screening),
        releaseWrite(turn),
    ]);
    turn.isReleased = true;

    if (prompt.position !== promptPosition(turn)) {
        await keepOneReply(services, turn, prompt);
    } else if (scanned) {
        memory.add(prompt);
        memory.add({ ...front.reply, status, parts: [scanned] });
        memoryKeep(services, turn, memory);
    }
    if (status === 'failed') return { event: 'error', data: outcome.error };
    return { event: 'done', data: { replyId: turn.replyId, status, modelUsed: call.model.id } };
}

/** Instructions and passages may name someone whom the prompt mentions only in part. */
function withValuesOf(
    { texts }: TurnContext,
    prompt: OpenMessage,
    { memory: { screening }, policy }: JudgedPrompt,
): OpenMessage {
    if (texts.every(({ detections }) => detections.length === 0)) return prompt;
    screening.study(texts, policy);
    const parts = prompt.parts.map((part) =>
        discardOriginals(withoutAsking(screening.remark(part, policy)), isRemoved),
    );
    return { ...prompt, parts: screening.assign(parts) };
}

/** An upload would keep the originals that its masked copy has dropped. */
function redactedFiles(prompt: OpenMessage): string[] {
    return attachmentsOf(prompt).flatMap(({ fileId, name, content }) =>
        [...name.marks, ...content.marks].some(isRemoved) ? [fileId] : [],
    );
}

/** After a retry, the newest reply stays, unless only an earlier one is complete. */
async function keepOneReply({ db }: Services, { conversationId, replyId }: Turn, prompt: OpenMessage): Promise<void> {
    const replies = sql`conversation_id = ${conversationId} and position > ${prompt.position} and position <= (select position from messages where id = ${replyId})`;
    await db.execute(sql`
        delete from messages where ${replies}
            and id <> (select id from messages where ${replies} order by status = 'complete' desc, position desc limit 1)`);
}

/** The user has read this reply, so it waits out a restart of the database. */
async function storePatiently({ db, lifecycle }: Services, writes: (SQL | undefined)[]): Promise<void> {
    for (let attempt = 1; ; attempt++) {
        try {
            return await writeTogether(db, writes);
        } catch (error) {
            if (attempt === STORE_ATTEMPTS || lifecycle.stopping.aborted) throw error;
            await sleep(1_000);
        }
    }
}
