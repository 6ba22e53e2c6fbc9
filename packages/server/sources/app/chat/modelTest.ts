import type { ModelTest } from '@gateway/contract';
import { auditCommit } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { modelEndpoint } from '@/app/models/modelEndpoint';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { Outgoing } from '@/app/policy/outgoing';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { requestClear } from '@/app/policy/requestClear';
import { ProviderError } from '@/providers/provider';
import { streamCompletion } from '@/providers/streamCompletion';
import type { Services } from '@/services';

const PATIENCE_SECONDS = 30;

/** Asks a model a fixed question, audited like any call, and says what went wrong. */
export async function modelTest(services: Services, actor: Actor, model: StoredModel): Promise<ModelTest> {
    const messages = [{ role: 'user', text: Outgoing.wording`Reply with the word "ready".` } as const];
    const { request } = requestClear({ messages, sampling: { maxTokens: 256 } }, await policyCurrent(services));
    await auditCommit(services, actor, [{ type: 'model_test', modelId: model.id }]);
    const signal = AbortSignal.timeout(PATIENCE_SECONDS * 1_000);
    const startedAt = performance.now();
    try {
        for await (const _ of streamCompletion(modelEndpoint(services, model), request, signal));
        return { ok: true, message: `Answered in ${((performance.now() - startedAt) / 1_000).toFixed(1)} s` };
    } catch (error) {
        if (signal.aborted) return { ok: false, message: `No whole answer within ${PATIENCE_SECONDS} s` };
        if (error instanceof ProviderError) return { ok: false, message: error.message };
        throw error;
    }
}
