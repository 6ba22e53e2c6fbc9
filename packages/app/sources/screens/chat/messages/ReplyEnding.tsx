import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { modelName, useModels } from '@/chat/queries';
import { Banner, Button, IconButton, Text } from '@/components';
import { copyText } from '@/dialogs/copyText';
import { toast } from '@/dialogs/toast';
import { useConnectivityStore } from '@/state/connectivityStore';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { SourceCards } from '../source/SourceCards';
import type { MessageProps } from './messageActions';

/** What follows a reply once it has ended: its sources, anything that went wrong, and its buttons. */
export function ReplyEnding({ message, retryable, actions }: MessageProps): ReactElement {
    const { reply, modelView } = strings.chat;
    const { id, text, status, sources, notices, error, modelUsed } = message;
    const models = useModels().data;
    const facts = [status === 'stopped' && reply.stopped, modelUsed && modelName(models, modelUsed)].filter(Boolean);
    const retry = retryable && {
        label: strings.common.retry,
        onPress: () =>
            useConnectivityStore.getState().isOnline ? actions.retry(retryable) : toast(strings.shell.offline),
    };

    return (
        <>
            {sources.length > 0 && text !== '' && <SourceCards sources={sources} onOpen={actions.openSource} />}
            {notices.map((notice) => (
                <Text key={notice.code} variant="subtitle" color="muted" style={styles.below}>
                    {notice.message}
                </Text>
            ))}
            {status === 'failed' && (
                <View style={[text !== '' && styles.below, text === '' && styles.alone]}>
                    <Banner tone="error" message={error ? reply.failure(error.message) : reply.failed} action={retry} />
                </View>
            )}
            {(text !== '' || status !== 'failed') && (
                <View style={styles.buttons}>
                    {text !== '' && (
                        <View style={styles.icons}>
                            <IconButton
                                icon="copy-outline"
                                size={17}
                                color="muted"
                                label={reply.copy}
                                onPress={() => copyText(text)}
                            />
                            <IconButton
                                icon="eye-outline"
                                size={19}
                                color="muted"
                                label={modelView.title}
                                onPress={() => actions.showModelView(id)}
                            />
                        </View>
                    )}
                    <Text variant="caption" color="muted" numberOfLines={1} style={styles.facts}>
                        {facts.join(' · ')}
                    </Text>
                    {status === 'stopped' && retry && <Button variant="plain" compact {...retry} />}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    below: { marginTop: 12 },
    alone: { marginBottom: 8 },
    buttons: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 4 },
    icons: { flexDirection: 'row', marginLeft: -13 },
    facts: { flexShrink: 1 },
});
