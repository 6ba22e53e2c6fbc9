import { getDraft, setDraft } from '@/state/draftStore';
import { getChat, type Outgoing, updateChat } from './chatStore';

/** Empties the composer, and returns what was in it. */
export function takeOutgoing(chatId: string): Outgoing {
    const outgoing = { text: getDraft(chatId), attachments: getChat(chatId).attachments };
    setDraft(chatId, '');
    updateChat(chatId, { attachments: [] });
    return outgoing;
}

/** Returns a message to the composer, ahead of anything typed since. */
export function putBack(chatId: string, { text, attachments }: Outgoing): void {
    const typedSince = getDraft(chatId);
    if (!typedSince.startsWith(text)) setDraft(chatId, typedSince ? `${text}\n\n${typedSince}` : text);
    const addedSince = getChat(chatId).attachments.filter(({ key }) => !attachments.some((it) => it.key === key));
    updateChat(chatId, { attachments: [...attachments, ...addedSince] });
}
