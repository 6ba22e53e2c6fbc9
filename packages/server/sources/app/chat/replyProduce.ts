import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorDetail, Notice } from '@gateway/contract';
import type { SQL } from 'drizzle-orm';
import { ChatFront } from '@/app/chat/chatFront';
import { memoryKeep, promptPosition } from '@/app/chat/conversationMemory';
import type { JudgedPrompt } from '@/app/chat/promptSettle';
import { type Finish, replyGenerate } from '@/app/chat/replyGenerate';
import { countersWrite, replyScan } from '@/app/chat/replyScan';
import { STOPPED } from '@/app/chat/runningTurns';
import { contextGather } from '@/app/chat/turnContext';
import { type LastEvent, releaseWrite, type Turn } from '@/app/chat/turnRun';
import { replyTextWrites } from '@/app/messages/messageWrites';
import { bodyOf, type OpenMessage } from '@/app/messages/openMessage';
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
    prompt: OpenMessage,
): Promise<LastEvent> {
    const { memory, setup } = judged;
    const context = await contextGather(services, turn, setup, bodyOf(prompt).text);
    const front = new ChatFront(services, turn, judged, prompt, await judged.store(prompt), context);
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
        countersWrite(turn, memory.screening),
        releaseWrite(turn),
    ]);
    turn.isReleased = true;

    // A repeated turn replaces rows that the memory was read from.
    if (scanned && prompt.position === promptPosition(turn)) {
        memory.add(prompt);
        memory.add({ ...front.reply, status, parts: [scanned] });
        memoryKeep(services, turn, memory);
    }
    if (status === 'failed') return { event: 'error', data: outcome.error };
    return { event: 'done', data: { replyId: turn.replyId, status, modelUsed: call.model.id } };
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
