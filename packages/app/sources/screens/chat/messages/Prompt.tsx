import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { blockNotice, summariseFindings } from '@/chat/describeFindings';
import { Banner, Button, Icon, Text, Touchable } from '@/components';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';
import { FindingsText, MaskedText } from './MaskedText';
import type { MessageProps } from './messageActions';

const FOLDED_CHARS = 1_200;

export function Prompt({ message, retryable, actions }: MessageProps): ReactElement {
    const { prompt, modelView } = strings.chat;
    const { id, text, findings, attachments, status } = message;
    const [isUnfolded, setIsUnfolded] = useState(false);
    const isLong = text.length > FOLDED_CHARS * 1.5;
    const shown = isLong && !isUnfolded ? `${text.slice(0, FOLDED_CHARS)}…` : text;
    const summary = status === 'complete' ? summariseFindings(findings) : '';

    return (
        <View role="article" aria-label={prompt.label} style={styles.prompt}>
            <View style={[styles.bubble, !summary && styles.spaced]}>
                {attachments.map(({ name }, position) => (
                    <View key={position} style={styles.file}>
                        <Icon name="document-text-outline" size={18} color="secondary" />
                        <Text variant="label" numberOfLines={1} style={styles.fileName}>
                            {name}
                        </Text>
                    </View>
                ))}
                {text.trim() !== '' && (
                    <Text selectable>
                        {findings.length > 0 ? (
                            <FindingsText
                                text={shown}
                                findings={findings}
                                onPress={(token, finding) => actions.showToken({ messageId: id, token, finding })}
                            />
                        ) : (
                            <MaskedText text={shown} />
                        )}
                    </Text>
                )}
                {isLong && (
                    <Button
                        variant="plain"
                        compact
                        label={isUnfolded ? prompt.showLess : prompt.showAll}
                        onPress={() => setIsUnfolded(!isUnfolded)}
                    />
                )}
            </View>
            {summary !== '' && (
                <Touchable
                    aria-label={`${summary}. ${modelView.title}`}
                    feedback="fade"
                    style={styles.summary}
                    onPress={() => actions.showModelView(id)}
                >
                    <Icon name="shield-checkmark-outline" size={14} color="muted" />
                    <Text variant="caption" color="muted">
                        {summary}
                    </Text>
                </Touchable>
            )}
            {status === 'blocked' && (
                <View style={styles.notice}>
                    <Banner tone="error" icon="ban-outline" {...blockNotice(message)} />
                </View>
            )}
            {status === 'pending' && (
                <View style={styles.notice}>
                    <Banner
                        tone="warning"
                        message={prompt.pending}
                        action={retryable && { label: prompt.review, onPress: () => actions.retry(retryable) }}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    prompt: { alignItems: 'flex-end', paddingTop: 4 },
    bubble: { maxWidth: '90%', gap: 8, padding: 12, borderRadius: radius.card, backgroundColor: theme.colors.bubble },
    spaced: { marginBottom: 12 },
    file: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        padding: 8,
        borderRadius: radius.code,
        backgroundColor: theme.colors.surface,
    },
    fileName: { flexShrink: 1 },
    summary: {
        minHeight: layout.touchTarget,
        marginTop: -6,
        marginBottom: -4,
        paddingHorizontal: 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
    },
    notice: { alignSelf: 'stretch', marginBottom: 12 },
}));
