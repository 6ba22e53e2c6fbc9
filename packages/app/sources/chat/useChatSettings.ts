import type { Conversation } from '@gateway/contract';
import { useState } from 'react';
import { toast } from '@/dialogs/toast';
import { gateway } from '@/gateway/client';
import { messageOf } from '@/gateway/errors';
import { refreshProfile } from '@/gateway/profile';
import { queryClient } from '@/gateway/queryClient';
import { type ChatSettings, conversationKey } from './queries';

const DEFAULTS: ChatSettings = { modelId: null, assistantId: null, useCompanyData: false };

/** The model, assistant and toggle. A choice holds at once and goes with the next prompt, even if saving it fails. */
export function useChatSettings(
    conversation: Conversation | undefined,
    firstAssistantId: string | undefined,
): [ChatSettings, (changes: Partial<ChatSettings>) => void] {
    const [chosen, setChosen] = useState<Partial<ChatSettings>>(
        firstAssistantId ? { assistantId: firstAssistantId } : {},
    );
    const { modelId, assistantId, useCompanyData } = { ...DEFAULTS, ...conversation, ...chosen };

    async function save(id: string, changes: Partial<ChatSettings>): Promise<void> {
        await gateway.patch(`/conversations/${id}`, changes);
        await Promise.all([queryClient.invalidateQueries({ queryKey: conversationKey(id) }), refreshProfile()]);
    }

    function change(changes: Partial<ChatSettings>): void {
        setChosen((earlier) => ({ ...earlier, ...changes }));
        if (conversation) save(conversation.id, changes).catch((error: unknown) => toast(messageOf(error)));
    }

    return [{ modelId, assistantId, useCompanyData }, change];
}
