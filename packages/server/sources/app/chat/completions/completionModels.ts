import type { CompletionModels, CompletionRequest } from '@gateway/contract';
import { wantsJson } from '@/app/chat/completions/completionFields';
import { modelsCandidate } from '@/app/chat/modelsCandidate';
import type { Actor } from '@/app/identity/actor';
import { modelsAllowed, type StoredModel } from '@/app/models/modelsAllowed';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';

const AUTO = 'auto';

export async function completionModelsList(services: Services, actor: Actor): Promise<CompletionModels> {
    const allowed = (await modelsAllowed(services, actor)).map(({ id, createdAt, provider }) => {
        return { id, object: 'model', created: Math.floor(createdAt.getTime() / 1_000), owned_by: provider } as const;
    });
    return {
        object: 'list',
        data: [{ id: AUTO, object: 'model', created: 0, owned_by: services.tenant.name }, ...allowed],
    };
}

/** The models to try for a request. Only OpenAI-format ones take tools and JSON replies. */
export async function completionCandidates(
    services: Services,
    actor: Actor,
    request: CompletionRequest,
    prompt: string,
): Promise<StoredModel[]> {
    const task = { prompt, searching: false, recentModelIds: actor.recentModelIds };
    const models = modelsCandidate(
        await modelsAllowed(services, actor),
        request.model === AUTO ? null : request.model,
        task,
    );
    const usesTools =
        request.tools?.length || request.messages.some(({ role, tool_calls }) => role === 'tool' || tool_calls?.length);
    const able = usesTools || wantsJson(request) ? models.filter(({ protocol }) => protocol === 'openai') : models;
    if (able.length === 0)
        throw badInput('Tools and response_format work only with OpenAI-format models; choose one of those');
    return able;
}
