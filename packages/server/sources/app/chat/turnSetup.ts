import type { ChatRequest } from '@gateway/contract';
import { assistantForTurn, type TurnAssistant } from '@/app/assistants/assistantForTurn';
import { modelsCandidate } from '@/app/chat/modelsCandidate';
import type { Actor } from '@/app/identity/actor';
import { modelsAllowed, type StoredModel } from '@/app/models/modelsAllowed';
import type { Services } from '@/services';

export type TurnChoices = Pick<ChatRequest, 'modelId' | 'assistantId' | 'useCompanyData'>;

export interface TurnSetup {
    choices: TurnChoices;
    assistant: TurnAssistant | null;
    /** Whether the turn searches documents: the company's, or its assistant's. */
    searching: boolean;
    models: StoredModel[];
}

/** Checks the actor's right to what they chose. An assistant's fixed model answers only for those who may use it. */
export async function turnSetup(
    services: Services,
    actor: Actor,
    { modelId, assistantId, useCompanyData }: TurnChoices,
    prompt: string,
): Promise<TurnSetup> {
    const [allowed, assistant] = await Promise.all([
        modelsAllowed(services, actor),
        assistantId ? assistantForTurn(services, actor, assistantId) : null,
    ]);
    const searching =
        useCompanyData || (assistant !== null && assistant.fileIds.length + assistant.connectionIds.length > 0);
    const models = modelsCandidate(allowed, assistant?.modelId ?? modelId, {
        prompt,
        searching,
        recentModelIds: actor.recentModelIds,
    });
    return { choices: { modelId, assistantId, useCompanyData }, assistant, searching, models };
}
