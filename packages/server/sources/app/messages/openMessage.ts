import type { MessageStatus } from '@gateway/contract';
import type { MarkedText } from '@gateway/guard';

/**
 * A message with its originals in place. In a reply, a mark's action says how the value got there: `mask` for one
 * that was restored, `allow` for one that the model wrote itself.
 */
export interface OpenMessage {
    id: string;
    role: 'user' | 'assistant';
    position: number;
    status: MessageStatus;
    createdAt: Date;
    /** Its own text, then each attachment's name and text. */
    parts: MarkedText[];
    fileIds: string[];
}

export const EMPTY_TEXT: MarkedText = { text: '', marks: [] };

export function bodyOf({ parts }: Pick<OpenMessage, 'parts'>): MarkedText {
    return parts[0] ?? EMPTY_TEXT;
}

export function attachmentsOf({
    parts,
    fileIds,
}: Pick<OpenMessage, 'parts' | 'fileIds'>): { fileId: string; name: MarkedText; content: MarkedText }[] {
    return fileIds.map((fileId, at) => ({
        fileId,
        name: parts[2 * at + 1] ?? EMPTY_TEXT,
        content: parts[2 * at + 2] ?? EMPTY_TEXT,
    }));
}

export const partIdentity = (messageId: string, part: number): string => `messages:${messageId}:${part}`;
