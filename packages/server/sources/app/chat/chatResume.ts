import { type Category, type ChatConfirm, type ChatRetry, LIMITS } from '@gateway/contract';
import { confirmWarnings, isRemoved, withoutAsking } from '@gateway/guard';
import { and, desc, eq, sql } from 'drizzle-orm';
import { auditCommit } from '@/app/audit/auditWrites';
import { memoryTake } from '@/app/chat/conversationMemory';
import { type JudgedPrompt, pendingEvent, promptSettle } from '@/app/chat/promptSettle';
import { countersWrite } from '@/app/chat/replyScan';
import { type ChatListener, type LastEvent, type Turn, turnHold, turnStream } from '@/app/chat/turnRun';
import { type TurnSetup, turnSetup } from '@/app/chat/turnSetup';
import { type ConversationRow, ownedBy } from '@/app/conversations/conversationOwned';
import type { Actor } from '@/app/identity/actor';
import { messagesOpen } from '@/app/messages/messagesOpen';
import { messageInsertWrites } from '@/app/messages/messageWrites';
import { bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import { findingsEvent } from '@/app/messages/promptBubble';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { type Verdict, verdictOn } from '@/app/policy/verdict';
import { lessonsRedacted } from '@/app/vault/lessons';
import { vaultValuesOf } from '@/app/vault/vault';
import { GatewayError, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { conversations, lessons, messages, submissions } from '@/storage/schema';
import { insertRows, writeTogether } from '@/storage/writeTogether';

/** A conversation's last prompt, held for a turn. */
interface Resumed {
    turn: Turn;
    conversation: ConversationRow;
    prompt: OpenMessage | undefined;
}

/** The author's one decision on a warning. `edit` removes the prompt and has no event stream. */
export function chatConfirm(
    services: Services,
    actor: Actor,
    { messageId, decision }: ChatConfirm,
    listener: ChatListener,
): Promise<LastEvent | undefined> {
    return resume(services, actor, messageId, listener, async ({ turn, conversation, prompt }) => {
        if (!prompt || !isAwaitingDecision(prompt))
            throw new GatewayError(409, 'already_decided', 'This warning was already answered, or has expired');
        if (decision === 'send')
            return resend(services, turn, conversation, { ...prompt, parts: prompt.parts.map(confirmWarnings) }, [
                'override',
                'prompt',
            ]);
        const { findingCounts, action } = verdictOn(prompt.parts);
        const entry = { type: 'edited', modelId: conversation.modelId, findingCounts, action } as const;
        await auditCommit(services, actor, [entry], [sql`delete from messages where id = ${messageId}`]);
        return undefined;
    });
}

/** Answers the last prompt again, in place of its reply. For one that awaits a decision, shows its warning again. */
export function chatRetry(
    services: Services,
    actor: Actor,
    { messageId, modelId }: ChatRetry,
    listener: ChatListener,
): Promise<LastEvent> {
    return resume(services, actor, messageId, listener, ({ turn, conversation, prompt }) => {
        if (prompt && isAwaitingDecision(prompt)) {
            return turnStream(services, turn, async () => {
                listener.emit({ event: 'findings', data: findingsEvent(prompt) });
                return pendingEvent(turn);
            });
        }
        if (prompt?.status !== 'complete')
            throw new GatewayError(409, 'not_retryable', 'Only the last message that was sent can be retried');
        return resend(
            services,
            turn,
            { ...conversation, modelId: modelId === undefined ? conversation.modelId : modelId },
            prompt,
            ['retry'],
        );
    });
}

function isAwaitingDecision({ status, createdAt }: OpenMessage): boolean {
    return status === 'pending' && Date.now() - createdAt.getTime() < LIMITS.confirmMinutes * 60_000;
}

async function resume<Result>(
    services: Services,
    actor: Actor,
    messageId: string,
    listener: ChatListener,
    work: (resumed: Resumed) => Promise<Result>,
): Promise<Result> {
    const { db } = services;
    const [owned] = await db
        .select({ conversation: conversations })
        .from(submissions)
        .innerJoin(conversations, eq(conversations.id, submissions.conversationId))
        .where(and(eq(submissions.messageId, messageId), ownedBy(actor)));
    if (!owned) throw notFound('Message');
    const { conversation } = owned;
    return turnHold(services, actor, { conversationId: conversation.id, messageId }, listener, async (turn) => {
        const last = await db
            .select()
            .from(messages)
            .where(and(eq(messages.conversationId, conversation.id), eq(messages.role, 'user')))
            .orderBy(desc(messages.position))
            .limit(1);
        const [prompt] = await messagesOpen(
            services,
            last.filter(({ id }) => id === messageId),
            { withContent: true },
        );
        return work({ turn, conversation, prompt });
    });
}

/** Judges a stored prompt by the access and policy of this moment. */
async function resend(
    services: Services,
    turn: Turn,
    conversation: ConversationRow,
    stored: OpenMessage,
    sending: JudgedPrompt['sending'],
): Promise<LastEvent> {
    const setup = await turnSetup(services, turn.actor, conversation, bodyOf(stored).text);
    return turnStream(services, turn, async () => {
        const memory = await memoryTake(services, turn, stored.position);
        const policy = await policyCurrent(services);
        const remarked = stored.parts.map((part) => memory.screening.rejudge(part, policy));
        const verdict = verdictOn(remarked);
        if (verdict.blockedFor && stored.status === 'complete')
            return refuseRetry(services, turn, setup, verdict, verdict.blockedFor);
        // The author decides once, so what only a newer policy warns about is masked.
        const parts = verdict.blockedFor ? remarked : remarked.map(withoutAsking);
        const losesOriginals = remarked.some(({ marks }) => marks.some((mark) => isRemoved(mark) && !mark.lost));
        return promptSettle(services, turn, {
            prompt: { ...stored, parts },
            policy,
            verdict: verdictOn(parts),
            setup,
            memory,
            sending,
            countsForAlerts: false,
            // It keeps its status until the audit commits, so a failure before then loses and sends nothing.
            store: async (prompt, fields) => {
                await services.db.transaction(async (tx) => {
                    const taught = await tx.select().from(lessons).where(eq(lessons.messageId, prompt.id));
                    const held = new Set(vaultValuesOf(prompt.parts, prompt.createdAt).map(({ original }) => original));
                    await tx.delete(messages).where(eq(messages.id, prompt.id));
                    const rewritten = messageInsertWrites(services, turn, { ...prompt, status: stored.status }, fields);
                    await writeTogether(tx, [
                        ...rewritten,
                        prompt.status === 'blocked'
                            ? undefined
                            : insertRows(lessons, losesOriginals ? lessonsRedacted(services, taught, held) : taught),
                        countersWrite(turn, memory.screening),
                    ]);
                });
                return [
                    sql`update messages set status = ${prompt.status} where id = ${prompt.id}`,
                    sql`delete from messages where conversation_id = ${conversation.id} and position > ${prompt.position} and status <> 'complete'`,
                ];
            },
        });
    });
}

/** The turn stays as it was, since it was sent under the policy of its time. */
async function refuseRetry(
    services: Services,
    turn: Turn,
    { choices }: TurnSetup,
    { findingCounts, action }: Verdict,
    category: Category,
): Promise<LastEvent> {
    await auditCommit(services, turn.actor, [{ type: 'blocked', modelId: choices.modelId, findingCounts, action }]);
    return { event: 'blocked', data: { category } };
}
