import type { AttachmentWarning, Category, ChatEventData, Finding } from '@gateway/contract';
import { confirmWarnings, type Mark, type MarkedText, maskAll, outgoingText } from '@gateway/guard';
import { attachmentsOf, bodyOf, type OpenMessage } from '@/app/messages/openMessage';

const EXCERPT_MARGIN = 60;

function asFinding({ categories, type, start, end, action, placeholder }: Mark): Finding {
    return { category: categories[0] as Category, type, start, end, action, placeholder };
}

/** A prompt as its author sees it: as a model gets it, with the warned spans readable. */
export function bubbleOf(marked: MarkedText): { text: string; findings: Finding[] } {
    const { text, marks } = outgoingText(confirmWarnings(marked));
    return { text, findings: marks.map(asFinding) };
}

export function findingsEvent(prompt: OpenMessage): ChatEventData<'findings'> {
    const needsConfirmation = prompt.status === 'pending';
    return {
        messageId: prompt.id,
        ...bubbleOf(bodyOf(prompt)),
        maskedText: maskAll(bodyOf(prompt)).text,
        needsConfirmation,
        attachments: attachmentsOf(prompt).map(({ fileId, name, content }) => ({
            fileId,
            name: name.text,
            maskedName: maskAll(name).text,
            findingCount: name.marks.length + content.marks.length,
            warnings: needsConfirmation ? [name, content].flatMap(warningsIn) : [],
        })),
    };
}

function warningsIn(marked: MarkedText): AttachmentWarning[] {
    const { text, findings } = bubbleOf(marked);
    return findings
        .filter(({ action }) => action === 'warn')
        .map((finding) => {
            const from = Math.max(0, finding.start - EXCERPT_MARGIN);
            return {
                ...finding,
                start: finding.start - from,
                end: finding.end - from,
                excerpt: text.slice(from, finding.end + EXCERPT_MARGIN),
            };
        });
}
