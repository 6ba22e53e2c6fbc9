import type { Notice } from '@gateway/contract';
import { type MarkedText, type Policy, type RestoredText, Restorer } from '@gateway/guard';
import { type SQL, sql } from 'drizzle-orm';
import type { AuditEntry } from '@/app/audit/auditWrites';
import { inputRoom, newestTurns, tooLongFor } from '@/app/chat/contextWindow';
import { promptPosition } from '@/app/chat/conversationMemory';
import { conversationWrite } from '@/app/chat/conversationWrite';
import type { JudgedPrompt } from '@/app/chat/promptSettle';
import { messageOutgoing } from '@/app/chat/promptWording';
import type { Delta, Front } from '@/app/chat/replyGenerate';
import { countersWrite } from '@/app/chat/replyScan';
import { contextClear, type TurnContext } from '@/app/chat/turnContext';
import { emitStage, type Turn } from '@/app/chat/turnRun';
import type { Actor } from '@/app/identity/actor';
import { messageInsertWrites } from '@/app/messages/messageWrites';
import { EMPTY_TEXT, type OpenMessage } from '@/app/messages/openMessage';
import { findingsEvent } from '@/app/messages/promptBubble';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { recentModelWrite } from '@/app/models/recentModels';
import { type MaskedValue, Outgoing } from '@/app/policy/outgoing';
import type { Clearance, DraftRequest } from '@/app/policy/requestClear';
import { lessonsWrite } from '@/app/vault/lessons';
import { type VaultValue, vaultValuesOf, vaultWrite } from '@/app/vault/vault';
import type { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

const HISTORY_TRIMMED: Notice = {
    code: 'history_trimmed',
    message: 'This conversation has outgrown the model, so it no longer sees the oldest messages.',
};

/** The model call in progress, and its reply so far with the restored values marked. */
interface Call {
    model: StoredModel;
    values: Clearance['values'];
    restorer: Restorer;
    body: MarkedText;
}

/** The app's way in: a stored conversation, answered as chat events. */
export class ChatFront implements Front {
    readonly actor: Actor;
    readonly signal: AbortSignal;
    readonly models: StoredModel[];
    readonly audit: AuditEntry[];
    readonly reply: OpenMessage;
    /** Unset until the prompt is stored and a model is called. */
    call: Call | undefined;
    policy: Policy;
    notices: Notice[] = [];
    private newValues: VaultValue[] = [];

    constructor(
        private readonly services: Services,
        private readonly turn: Turn,
        private readonly judged: JudgedPrompt,
        private readonly prompt: OpenMessage,
        private readonly promptWrites: (SQL | undefined)[],
        private readonly context: TurnContext,
    ) {
        const { setup, verdict, sending, countsForAlerts } = judged;
        this.actor = turn.actor;
        this.signal = turn.signal;
        this.models = setup.models;
        this.policy = judged.policy;
        const usage = { usedCompanyData: setup.choices.useCompanyData, usedAssistant: setup.assistant !== null };
        this.audit = sending.map((type) => ({
            type,
            findingCounts: verdict.findingCounts,
            action: verdict.action,
            countsForAlerts,
            ...usage,
        }));
        const position = promptPosition(turn) + 1;
        this.reply = {
            id: turn.replyId,
            role: 'assistant',
            position,
            status: 'streaming',
            createdAt: new Date(),
            parts: [EMPTY_TEXT],
            fileIds: [],
        };
    }

    draft(model: StoredModel, policy: Policy): DraftRequest | GatewayError {
        const { memory } = this.judged;
        const history = memory.history(policy);
        // If the policy has changed since the prompt was accepted, the prompt counts as history.
        const isRemarked = policy !== this.judged.policy;
        const parts = isRemarked
            ? memory.screening.assign(this.prompt.parts.map((part) => memory.screening.rejudge(part, policy)))
            : this.prompt.parts;
        const { marked, system, passages } = contextClear(this.context, memory.screening, policy);
        const question = Outgoing.paragraphs([...passages, messageOutgoing({ ...this.prompt, parts }, policy)]);
        const room = inputRoom(model) - system.tokens - question.tokens;
        if (room < 0) return tooLongFor(model);

        const recent = newestTurns(history, room);
        this.policy = policy;
        this.notices = [this.context.notice ?? [], recent.length < history.length ? HISTORY_TRIMMED : []].flat();
        this.newValues = vaultValuesOf(isRemarked ? [...marked, ...parts] : marked, this.reply.createdAt);
        const messages = [
            { role: 'system', text: system } as const,
            ...recent,
            { role: 'user', text: question } as const,
        ];
        return { messages: messages.filter(({ text }) => text.text !== ''), sampling: {} };
    }

    writes(model: StoredModel): (SQL | undefined)[] {
        const { services, turn, reply } = this;
        const { memory, setup } = this.judged;
        const vault = vaultWrite(services, turn, reply.id, [...memory.unsavedValues.splice(0), ...this.newValues]);
        if (this.call)
            return [
                vault,
                countersWrite(turn, memory.screening),
                sql`update messages set model_used = ${model.id} where id = ${reply.id}`,
            ];
        return [
            ...this.promptWrites,
            ...messageInsertWrites(services, turn, reply, {
                modelUsed: model.id,
                sourceIds: this.context.sources.map(({ id }) => id),
            }),
            vault,
            lessonsWrite(services, turn, reply, memory.screening.takeLessons()),
            conversationWrite(services, turn, setup.choices, this.prompt, memory.screening),
            setup.choices.modelId === model.id ? recentModelWrite(this.actor, model.id) : undefined,
        ];
    }

    begin(model: StoredModel, { values, restorable }: Clearance): void {
        const { listener } = this.turn;
        if (!this.call) {
            listener.emit({ event: 'findings', data: findingsEvent(this.prompt) });
            if (this.context.searching) listener.emit({ event: 'sources', data: { sources: this.context.sources } });
        }
        this.call = { model, values, restorer: new Restorer(restorable), body: { text: '', marks: [] } };
        emitStage(this.turn, 'generating');
        for (const data of this.notices) listener.emit({ event: 'notice', data });
    }

    receive(deltas: Delta[]): Promise<void> {
        const chunk = deltas.map((delta) => (delta.type === 'text' ? delta.text : '')).join('');
        if (this.call) this.show(this.call, this.call.restorer.push(chunk));
        return this.turn.listener.caughtUp(this.signal);
    }

    canBeginAgain(): boolean {
        return true;
    }

    show({ body, values }: Call, piece: RestoredText): void {
        if (piece.text === '') return;
        const offset = body.text.length;
        for (const { start, end, placeholder } of piece.restored) {
            const { type, categories } = values.get(placeholder) as MaskedValue;
            body.marks.push({
                start: offset + start,
                end: offset + end,
                type,
                categories,
                action: 'mask',
                placeholder,
                confirmed: false,
                lost: false,
            });
        }
        body.text += piece.text;
        this.turn.listener.emit({ event: 'token', data: piece });
    }
}
