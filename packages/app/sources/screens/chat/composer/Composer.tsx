import { type Assistant, LIMITS } from '@gateway/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { attachFiles } from '@/chat/attachments';
import { useChatState } from '@/chat/chatStore';
import { type ChatSettings, modelName, useModels } from '@/chat/queries';
import { hasSomethingToSend } from '@/chat/sendMessage';
import { stopTurn } from '@/chat/streamTurn';
import { Chip, IconButton } from '@/components';
import { pickFiles } from '@/files/pickFiles';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/state/connectivityStore';
import { setDraft, useDraft } from '@/state/draftStore';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';
import { AttachmentList } from './AttachmentList';
import { ComposerInput } from './ComposerInput';
import { ComposerNotice } from './ComposerNotice';
import { StatusLine } from './StatusLine';
import { useDroppedFiles } from './useDroppedFiles';

interface ComposerProps {
    chatId: string;
    settings: ChatSettings;
    assistant: Assistant | undefined;
    /** False until the conversation's own settings are known. */
    isReady: boolean;
    onSend: () => void;
    onPick: (picker: 'model' | 'assistant') => void;
    onChange: (changes: Partial<ChatSettings>) => void;
}

export function Composer({
    chatId,
    settings,
    assistant,
    isReady,
    onSend,
    onPick,
    onChange,
}: ComposerProps): ReactElement {
    const { composer, models, assistants } = strings.chat;
    const text = useDraft(chatId);
    const attachments = useChatState(chatId, (chat) => chat.attachments);
    const phase = useChatState(chatId, (chat) => chat.turn?.phase ?? 'ended');
    const isOnline = useIsOnline();
    const usableModels = useModels().data;

    const modelId = assistant?.modelId ?? settings.modelId;
    const model = modelId === null ? models.auto : modelName(usableModels, modelId);
    const isTooLong = text.length > LIMITS.promptChars;
    const isEnabled = isOnline && isReady;
    const attach = useAction(async () => attachFiles(chatId, await pickFiles()));
    useDroppedFiles((files) => isEnabled && attachFiles(chatId, files));
    const canSend = isEnabled && phase === 'ended' && !isTooLong && hasSomethingToSend(text, attachments);

    return (
        <View style={styles.composer}>
            <ComposerNotice
                chatId={chatId}
                isTooLong={isTooLong}
                usesCompanyData={settings.useCompanyData}
                onResend={canSend ? onSend : undefined}
                onChooseModel={() => onPick('model')}
            />
            <View style={styles.above}>
                <StatusLine chatId={chatId} />
                <Chip
                    icon={settings.useCompanyData ? 'checkmark-circle' : 'business-outline'}
                    label={composer.companyData}
                    selected={settings.useCompanyData}
                    disabled={!isEnabled}
                    onPress={() => onChange({ useCompanyData: !settings.useCompanyData })}
                />
            </View>
            <View style={styles.panel}>
                <AttachmentList chatId={chatId} attachments={attachments} />
                <ComposerInput
                    value={text}
                    editable={isOnline}
                    onChange={(typed) => setDraft(chatId, typed)}
                    onSubmit={() => canSend && onSend()}
                />
                <View style={styles.controls}>
                    <View style={styles.chips}>
                        <Chip
                            icon="cube-outline"
                            label={model}
                            aria-label={models.chip(model)}
                            disabled={!isEnabled}
                            style={styles.modelChip}
                            onPress={() => onPick('model')}
                        />
                        <Chip
                            icon="sparkles-outline"
                            label={assistant?.name ?? assistants.unset}
                            aria-label={assistants.chip(assistant?.name ?? assistants.none)}
                            disabled={!isEnabled}
                            style={styles.assistantChip}
                            onPress={() => onPick('assistant')}
                        />
                    </View>
                    <IconButton
                        icon="attach"
                        color="muted"
                        label={composer.attach}
                        disabled={!isEnabled}
                        onPress={attach.run}
                    />
                    {phase === 'ended' ? (
                        <IconButton filled icon="arrow-up" label={composer.send} disabled={!canSend} onPress={onSend} />
                    ) : (
                        <IconButton
                            filled
                            icon="stop"
                            label={composer.stop}
                            busy={phase === 'stopping'}
                            onPress={() => stopTurn(chatId)}
                        />
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    // Above a keyboard there is little room, so the text and the files give way before Send does.
    composer: {
        flexShrink: 1,
        width: '100%',
        maxWidth: layout.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: 8,
        paddingBottom: 8,
    },
    above: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: 12,
    },
    panel: { flexShrink: 1, borderRadius: radius.panel, backgroundColor: theme.colors.input },
    controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6, paddingRight: 2, paddingBottom: 2 },
    chips: { flex: 1, flexDirection: 'row' },
    modelChip: { flexShrink: 1 },
    assistantChip: { maxWidth: '55%' },
}));
