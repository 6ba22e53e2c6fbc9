import type { Category } from '@gateway/contract';
import { discardOriginals, isRemoved, literalPlaceholders, type MarkedText, type Policy } from '@gateway/guard';
import type { SQL } from 'drizzle-orm';
import { type AuditEntry, auditCommit } from '@/app/audit/auditWrites';
import type { ConversationMemory } from '@/app/chat/conversationMemory';
import { conversationWrite } from '@/app/chat/conversationWrite';
import { replyProduce } from '@/app/chat/replyProduce';
import { type LastEvent, releaseWrite, type Turn } from '@/app/chat/turnRun';
import type { TurnSetup } from '@/app/chat/turnSetup';
import { filesDiscardWrite } from '@/app/files/filesDiscard';
import { bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import { findingsEvent } from '@/app/messages/promptBubble';
import { blockedMessage, type Verdict } from '@/app/policy/verdict';
import type { Services } from '@/services';

/** A prompt that the policy has judged: a new one, or a stored one judged again. */
export interface JudgedPrompt {
    prompt: Omit<OpenMessage, 'status'>;
    policy: Policy;
    verdict: Verdict;
    setup: TurnSetup;
    memory: ConversationMemory;
    /** What the audit says if it goes to a model. */
    sending: AuditEntry['type'][];
    /** False when its findings were counted at an earlier event. */
    countsForAlerts: boolean;
    /** Stores the prompt, or gives the writes that will, to be committed with its audit event. */
    store(prompt: OpenMessage, fields?: { error: { code: string; message: string } }): Promise<(SQL | undefined)[]>;
}

/** Acts on the verdict: rejects the prompt, holds it for its author, or sends it. */
export function promptSettle(services: Services, turn: Turn, judged: JudgedPrompt): Promise<LastEvent> {
    const { blockedFor, needsConfirmation } = judged.verdict;
    if (blockedFor) return reject(services, turn, judged, blockedFor);
    const instructions = { text: judged.setup.assistant?.instructions ?? '', marks: [] };
    judged.memory.screening.book.reserve(literalPlaceholders(instructions));
    const parts = judged.memory.screening.assign(
        judged.prompt.parts.map((part): MarkedText => discardOriginals(part, isRemoved)),
    );
    if (needsConfirmation) return hold(services, turn, judged, { ...judged.prompt, parts, status: 'pending' });
    return replyProduce(services, turn, judged, { ...judged.prompt, parts, status: 'complete' });
}

async function reject(services: Services, turn: Turn, judged: JudgedPrompt, category: Category): Promise<LastEvent> {
    const parts = [discardOriginals(bodyOf(judged.prompt), () => true)];
    const prompt: OpenMessage = { ...judged.prompt, parts, fileIds: [], status: 'blocked' };
    const writes = await judged.store(prompt, { error: { code: 'blocked', message: blockedMessage(category) } });
    await commitUnsent(services, turn, judged, prompt, [...writes, filesDiscardWrite(judged.prompt.fileIds)]);
    return { event: 'blocked', data: { category } };
}

async function hold(services: Services, turn: Turn, judged: JudgedPrompt, prompt: OpenMessage): Promise<LastEvent> {
    await commitUnsent(services, turn, judged, prompt, await judged.store(prompt));
    return pendingEvent(turn);
}

export function pendingEvent({ replyId }: Turn): LastEvent {
    return { event: 'done', data: { replyId, status: 'pending', modelUsed: null } };
}

async function commitUnsent(
    services: Services,
    turn: Turn,
    judged: JudgedPrompt,
    prompt: OpenMessage,
    writes: (SQL | undefined)[],
): Promise<void> {
    const { verdict, setup, memory, countsForAlerts } = judged;
    const type = prompt.status === 'blocked' ? 'blocked' : 'warned';
    const entry = {
        type,
        modelId: setup.choices.modelId,
        findingCounts: verdict.findingCounts,
        action: verdict.action,
        countsForAlerts,
    } as const;
    const conversation = conversationWrite(services, turn, setup.choices, prompt, memory.screening);
    await auditCommit(services, turn.actor, [entry], [...writes, conversation, releaseWrite(turn)]);
    turn.isReleased = true;
    turn.listener.emit({ event: 'findings', data: findingsEvent(prompt) });
}
