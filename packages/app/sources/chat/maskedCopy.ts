import type { Message } from '@gateway/contract';
import { blankMessage, isInProgress } from './turn';

const KEPT_MESSAGES = 200;

/** What may go to disk. Fields are named one by one, so that a new one stays out until it is known to be masked. */
export function maskedCopy(messages: Message[]): Message[] {
    return (
        messages
            // A reply is scanned only once it has ended.
            .filter((message) => !isInProgress(message))
            .slice(-KEPT_MESSAGES)
            .map(({ id, role, maskedText, status, attachments, sources, modelUsed, createdAt }) => ({
                ...blankMessage(id, role),
                text: maskedText,
                status,
                attachments: attachments.map(({ maskedName }) => ({ fileId: null, name: maskedName, maskedName })),
                sources: sources.map((source) => ({ index: source.index, id: source.id, title: '' })),
                modelUsed,
                createdAt,
            }))
    );
}
