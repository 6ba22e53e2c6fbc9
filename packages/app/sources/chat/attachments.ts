import { LIMITS } from '@gateway/contract';
import { randomUUID } from 'expo-crypto';
import { toast } from '@/dialogs/toast';
import type { PickedFile } from '@/files/pickFiles';
import { discardFile, uploadFile } from '@/files/uploadFile';
import { messageOf } from '@/gateway/errors';
import { strings } from '@/strings';
import { type Attachment, getChat, updateChat } from './chatStore';

const uploads = new Map<string, AbortController>();

export function attachFiles(chatId: string, picked: PickedFile[]): void {
    const room = LIMITS.filesPerMessage - getChat(chatId).attachments.length;
    if (picked.length > room) toast(strings.chat.attachments.tooMany);
    for (const file of picked.slice(0, Math.max(0, room))) void upload(chatId, file);
}

async function upload(chatId: string, picked: PickedFile): Promise<void> {
    const identity = { key: randomUUID(), name: picked.name };
    const controller = new AbortController();
    const show = (next: Attachment): void =>
        updateChat(chatId, { attachments: getChat(chatId).attachments.map((it) => (it.key === next.key ? next : it)) });

    uploads.set(identity.key, controller);
    const added: Attachment = { ...identity, status: 'uploading', fraction: 0 };
    updateChat(chatId, { attachments: [...getChat(chatId).attachments, added] });
    try {
        const { id, warning } = await uploadFile(picked, {
            signal: controller.signal,
            onProgress: (progress) => show({ ...identity, ...progress }),
        });
        show({ ...identity, status: 'ready', fileId: id, warning });
    } catch (error) {
        show({ ...identity, status: 'failed', error: messageOf(error) });
    } finally {
        uploads.delete(identity.key);
    }
}

export function removeAttachment(chatId: string, attachment: Attachment): void {
    uploads.get(attachment.key)?.abort();
    if (attachment.status === 'ready') discardFile(attachment.fileId);
    updateChat(chatId, { attachments: getChat(chatId).attachments.filter(({ key }) => key !== attachment.key) });
}
