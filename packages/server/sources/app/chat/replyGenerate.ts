import { setTimeout as sleep } from 'node:timers/promises';
import { MODEL_UNAVAILABLE } from '@gateway/contract';
import type { Policy } from '@gateway/guard';
import type { SQL } from 'drizzle-orm';
import { type AuditEntry, auditCommit } from '@/app/audit/auditWrites';
import { apiTooLongFor, tooLongFor } from '@/app/chat/contextWindow';
import type { Actor } from '@/app/identity/actor';
import { modelForbidden } from '@/app/models/modelChosen';
import { modelEndpoint } from '@/app/models/modelEndpoint';
import { modelsAllowed, type StoredModel } from '@/app/models/modelsAllowed';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { type Clearance, type DraftRequest, requestClear } from '@/app/policy/requestClear';
import { badInput, GatewayError } from '@/gatewayError';
import { ContextExceeded, ProviderError, type ProviderEvent } from '@/providers/provider';
import { ADAPTERS, streamCompletion } from '@/providers/streamCompletion';
import type { Services } from '@/services';

const RETRY_PAUSE_MS = 250;
/** A provider that asks for a longer wait is given up on. */
const LONGEST_RETRY_PAUSE_MS = 10_000;
/** A model that never ends can't fill the memory. */
const LONGEST_REPLY_CHARS = 1_000_000;

export type Finish = Extract<ProviderEvent, { type: 'finish' }>;
export type Delta = Exclude<ProviderEvent, Finish>;

/** One way in: the app's chat, or the OpenAI-compatible API. */
export interface Front {
    actor: Actor;
    signal: AbortSignal;
    models: StoredModel[];
    /** The events of the first call. The last one's channel and findings also describe later calls. */
    audit: AuditEntry[];
    /** The request under `policy`, or a GatewayError if this model can't take it. */
    draft(model: StoredModel, policy: Policy): DraftRequest | GatewayError;
    /** What to commit together with the audit of the call just drafted. */
    writes(model: StoredModel): (SQL | undefined)[];
    /** An audited call begins, and whatever an earlier one wrote is void. */
    begin(model: StoredModel, clearance: Clearance): void;
    receive(deltas: Delta[]): Promise<void>;
    canBeginAgain(): boolean;
}

/** Clear, audit, generate: each call under the policy and access of its moment, with one retry and then the next model. */
export async function replyGenerate(services: Services, front: Front): Promise<Finish> {
    const { actor, signal } = front;
    const { channel, findingCounts, action } = front.audit.at(-1) as AuditEntry;
    let calls = 0;
    let refusal = modelForbidden();

    for (const candidate of front.models) {
        for (let attempt = 1; attempt <= 2; attempt++) {
            const model =
                calls === 0 ? candidate : (await modelsAllowed(services, actor)).find(({ id }) => id === candidate.id);
            if (!model) break;
            const policy = await policyCurrent(services);
            const draft = front.draft(model, policy);
            if (draft instanceof GatewayError) {
                if (calls === 0) refusal = draft;
                break;
            }
            const clearance = requestClear(draft, policy);
            const objection = ADAPTERS[model.protocol].objection?.(clearance.request);
            if (objection) {
                if (calls === 0) refusal = badInput(objection);
                break;
            }
            signal.throwIfAborted();
            const entries: AuditEntry[] =
                calls++ === 0 ? front.audit : [{ type: 'retry', channel, findingCounts, action }];
            await auditCommit(
                services,
                actor,
                entries.map((entry) => ({ ...entry, modelId: model.id })),
                front.writes(model),
            );
            front.begin(model, clearance);
            try {
                return await relay(streamCompletion(modelEndpoint(services, model), clearance.request, signal), front);
            } catch (error) {
                signal.throwIfAborted();
                if (!(error instanceof ProviderError)) throw error;
                await auditCommit(services, actor, [
                    { type: 'model_error', modelId: model.id, channel, detail: error.message },
                ]);
                refusal = refusalFor(error, model, channel);
                if (!front.canBeginAgain()) throw refusal;
                const pauseMs = error.retryAfterMs ?? RETRY_PAUSE_MS;
                if (!error.retryable || attempt === 2 || pauseMs > LONGEST_RETRY_PAUSE_MS) break;
                await sleep(pauseMs, undefined, { signal });
            }
        }
    }
    throw refusal;
}

function refusalFor(error: ProviderError, model: StoredModel, channel: AuditEntry['channel']): GatewayError {
    if (error instanceof ContextExceeded) return channel === 'api' ? apiTooLongFor(model) : tooLongFor(model);
    const { code, message } = MODEL_UNAVAILABLE;
    return error.retryable
        ? new GatewayError(503, code, message, { retryAfterSeconds: 5 })
        : new GatewayError(502, code, message);
}

async function relay(stream: AsyncIterable<ProviderEvent[]>, front: Front): Promise<Finish> {
    let chars = 0;
    let finish: Finish | undefined;
    for await (const events of stream) {
        finish = events.find((event) => event.type === 'finish');
        const deltas = events.filter((event) => event.type !== 'finish');
        if (deltas.length > 0) await front.receive(deltas);
        for (const delta of deltas) chars += (delta.type === 'text' ? delta.text : delta.arguments).length;
        if (chars > LONGEST_REPLY_CHARS) return { type: 'finish', reason: 'length' };
    }
    if (!finish) throw new ProviderError('The stream ended without its end marker', true);
    return finish;
}
