import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { updateChat, useChatState } from '@/chat/chatStore';
import { useAssistants, useConversation } from '@/chat/queries';
import { sendMessage } from '@/chat/sendMessage';
import { useChatSettings } from '@/chat/useChatSettings';
import { EmptyState, IconButton } from '@/components';
import { invalidateConversations } from '@/gateway/conversations';
import { hasStatus } from '@/gateway/errors';
import { Header } from '@/navigation/Header';
import { openChat } from '@/navigation/openSection';
import type { ScreenProps } from '@/navigation/routes';
import { NEW_CHAT_DRAFT } from '@/state/draftStore';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { AboveKeyboard } from './AboveKeyboard';
import { Composer } from './composer/Composer';
import { Transcript } from './messages/Transcript';
import { AssistantPicker } from './sheets/AssistantPicker';
import { ModelSelector } from './sheets/ModelSelector';
import { WarningSheet } from './sheets/WarningSheet';
import { Welcome } from './Welcome';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
    const { conversationId, assistantId } = route.params ?? {};
    const chatId = conversationId ?? NEW_CHAT_DRAFT;
    const { tenant } = useProfile();
    const conversation = useConversation(conversationId);
    const [settings, changeSettings] = useChatSettings(conversation.data, assistantId);
    const assistant = useAssistants().data?.find(({ id }) => id === settings.assistantId);
    const [picker, setPicker] = useState<'model' | 'assistant' | null>(null);
    const needsModel = useChatState(chatId, (chat) => chat.needsModel ?? false);

    // The gateway names a chat after its first prompt, which is long before a long reply ends.
    const isReplying = useChatState(chatId, ({ turn }) => turn?.phase === 'running' && turn.stage === 'generating');
    const isUntitled = !conversation.data?.title;
    useEffect(() => {
        if (isReplying && isUntitled) void invalidateConversations();
    }, [isReplying, isUntitled]);

    const title =
        conversation.data?.title ||
        (conversationId && !conversation.data ? strings.shell.screens.Chat : strings.shell.newChat);
    const isGone = hasStatus(conversation.error, 404) || hasStatus(conversation.error, 400);
    const newChat = { label: strings.shell.newChat, onPress: () => openChat() };

    function send(): void {
        void sendMessage(chatId, settings, (id) =>
            navigation.setParams({ conversationId: id, assistantId: undefined }),
        );
    }

    function closePicker(): void {
        setPicker(null);
        updateChat(chatId, { needsModel: false });
    }

    return (
        <View style={styles.screen}>
            <Header
                align="left"
                title={title}
                subtitle={assistant?.name ?? tenant.name}
                right={conversationId && <IconButton icon="create-outline" {...newChat} />}
            />
            {isGone ? (
                <EmptyState
                    icon="chatbubble-outline"
                    title={strings.chat.missing.title}
                    message={strings.chat.missing.hint}
                    action={newChat}
                />
            ) : (
                <AboveKeyboard>
                    <Transcript
                        chatId={chatId}
                        modelId={settings.modelId}
                        empty={<Welcome chatId={chatId} assistant={assistant} />}
                    />
                    <Composer
                        chatId={chatId}
                        settings={settings}
                        assistant={assistant}
                        isReady={conversationId === undefined || conversation.data !== undefined}
                        onSend={send}
                        onPick={setPicker}
                        onChange={changeSettings}
                    />
                </AboveKeyboard>
            )}
            <ModelSelector
                visible={picker === 'model' || needsModel}
                isForced={needsModel}
                selectedId={settings.modelId}
                assistant={assistant}
                onSelect={(modelId) => {
                    changeSettings({ modelId });
                    updateChat(chatId, { problem: undefined });
                }}
                onClose={closePicker}
            />
            <AssistantPicker
                visible={picker === 'assistant'}
                selectedId={settings.assistantId}
                onSelect={(id) => changeSettings({ assistantId: id })}
                onClose={closePicker}
            />
            <WarningSheet conversationId={chatId} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.surface },
}));
