import { MODEL_FORBIDDEN } from '@gateway/contract';
import type { ReactElement } from 'react';
import { updateChat, useChatState } from '@/chat/chatStore';
import { useConnections } from '@/chat/queries';
import { Banner } from '@/components';
import { strings } from '@/strings';

interface ComposerNoticeProps {
    chatId: string;
    isTooLong: boolean;
    usesCompanyData: boolean;
    onResend: (() => void) | undefined;
    onChooseModel: () => void;
}

/** The one thing, if any, that the user should know before sending. */
export function ComposerNotice({
    chatId,
    isTooLong,
    usesCompanyData,
    onResend,
    onChooseModel,
}: ComposerNoticeProps): ReactElement | null {
    const { composer, models } = strings.chat;
    const problem = useChatState(chatId, (chat) => chat.problem);
    const hasNoConnections = useConnections().data?.length === 0;

    if (isTooLong) return <Banner tone="error" message={composer.tooLong} />;
    if (problem?.code === MODEL_FORBIDDEN.code) {
        return (
            <Banner
                tone="warning"
                message={problem.message}
                action={{ label: models.choose, onPress: onChooseModel }}
            />
        );
    }
    if (problem) {
        const dismiss = { label: strings.common.ok, onPress: () => updateChat(chatId, { problem: undefined }) };
        const action = problem.canResend && onResend ? { label: strings.common.retry, onPress: onResend } : dismiss;
        return <Banner tone="error" message={composer.notSent(problem.message)} action={action} />;
    }
    return usesCompanyData && hasNoConnections ? <Banner message={composer.noConnections} /> : null;
}
