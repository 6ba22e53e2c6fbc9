import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getChat, useChatState } from '@/chat/chatStore';
import { retryPrompt } from '@/chat/retryPrompt';
import { useThread } from '@/chat/useThread';
import { ErrorState, LoadingState } from '@/components';
import { invalidateConversations } from '@/gateway/conversations';
import type { AppNavigation } from '@/navigation/routes';
import { NEW_CHAT_DRAFT } from '@/state/draftStore';
import { ModelViewSheet } from '../sheets/ModelViewSheet';
import { TokenSheet } from '../sheets/TokenSheet';
import { MessageList } from './MessageList';
import type { MessageActions, TappedToken } from './messageActions';

interface TranscriptProps {
    chatId: string;
    /** The model that a retry asks for. */
    modelId: string | null;
    empty: ReactElement;
}

/** The conversation in each of its states, and the sheets that its messages open. */
export function Transcript({ chatId, modelId, empty }: TranscriptProps): ReactElement {
    const navigation = useNavigation<AppNavigation>();
    const { data: thread, error, refetch } = useThread(chatId);
    const hasTurn = useChatState(chatId, (chat) => chat.turn !== undefined);
    const [tapped, setTapped] = useState<TappedToken | null>(null);
    const [inspectedId, setInspectedId] = useState<string | null>(null);

    const actions = useMemo<MessageActions>(
        () => ({
            showToken: setTapped,
            showModelView: setInspectedId,
            openSource: (sourceId) => navigation.navigate('Source', { sourceId }),
            retry: (prompt) => void retryPrompt(chatId, prompt, modelId),
        }),
        [chatId, modelId, navigation],
    );

    // A warning that was open before a restart opens again.
    const hasOpened = useRef(false);
    useEffect(() => {
        if (hasOpened.current || !thread?.askedAt) return;
        hasOpened.current = true;
        const last = thread.messages.at(-1);
        if (last?.status === 'pending' && !getChat(chatId).review) void retryPrompt(chatId, last);
    }, [chatId, thread]);

    function content(): ReactElement {
        if (hasTurn || thread?.messages.length)
            return <MessageList chatId={chatId} thread={thread} actions={actions} />;
        if (thread || chatId === NEW_CHAT_DRAFT) return empty;
        if (!error) return <LoadingState />;
        return <ErrorState error={error} onRetry={() => Promise.all([refetch(), invalidateConversations()])} />;
    }

    return (
        <View style={styles.transcript}>
            {content()}
            <TokenSheet tapped={tapped} onClose={() => setTapped(null)} />
            <ModelViewSheet messageId={inspectedId} onClose={() => setInspectedId(null)} />
        </View>
    );
}

const styles = StyleSheet.create({ transcript: { flex: 1 } });
