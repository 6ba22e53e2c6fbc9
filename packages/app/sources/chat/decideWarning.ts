import type { ChatConfirm, Originals } from '@gateway/contract';
import { gateway } from '@/gateway/client';
import { invalidateConversations } from '@/gateway/conversations';
import { getChat, type Outgoing, updateChat } from './chatStore';
import { putBack } from './outgoing';
import { runTurn } from './runTurn';
import { splitBySpans } from './splitBySpans';
import { refreshThread } from './thread';
import { blankMessage, type Warning } from './turn';

export async function sendAnyway(conversationId: string): Promise<void> {
    const { review } = getChat(conversationId);
    if (!review) return;
    const { messageId, text, findings, attachments } = review.warning;
    const prompt = { ...blankMessage(messageId, 'user'), text, findings, attachments };
    const body: ChatConfirm = { messageId, decision: 'send' };
    await runTurn(conversationId, prompt, { path: '/chat/confirm', body }, review.outgoing);
}

export async function editInstead(conversationId: string): Promise<void> {
    const { review } = getChat(conversationId);
    if (!review) return;
    updateChat(conversationId, { review: undefined });
    putBack(conversationId, review.outgoing ?? (await recoverOutgoing(review.warning)));
    const body: ChatConfirm = { messageId: review.warning.messageId, decision: 'edit' };
    // If this is lost, the prompt stays unsent until the next one or the time limit removes it.
    await gateway.post('/chat/confirm', body).catch(() => undefined);
    await Promise.all([refreshThread(conversationId), invalidateConversations()]);
}

/** After a restart the typed text is gone, so it is rebuilt from the vault. Redacted values can't be. */
async function recoverOutgoing({ messageId, text, findings, attachments }: Warning): Promise<Outgoing> {
    const { originals } = await gateway
        .get<Originals>(`/messages/${messageId}/originals`)
        .catch((): Originals => ({ originals: {} }));
    const masked = findings.filter(({ action }) => action === 'mask');
    return {
        text: splitBySpans(text, masked)
            .map((piece) => originals[piece.span?.placeholder ?? ''] ?? piece.text)
            .join(''),
        attachments: attachments.flatMap(({ fileId, name }) =>
            fileId ? [{ key: fileId, name, status: 'ready' as const, fileId }] : [],
        ),
    };
}
