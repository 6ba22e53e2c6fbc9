import type { ChatRetry, Message } from '@gateway/contract';
import { getChat } from './chatStore';
import { runTurn } from './runTurn';

/** Asks again for a reply to the last prompt. For one that awaits a decision, this brings its warning back. */
export async function retryPrompt(conversationId: string, prompt: Message, modelId?: string | null): Promise<void> {
    const { turn } = getChat(conversationId);
    if (turn && turn.phase !== 'ended') return;
    const body: ChatRetry = { messageId: prompt.id, modelId };
    await runTurn(conversationId, prompt, { path: '/chat/retry', body });
}
