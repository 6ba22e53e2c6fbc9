import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { removeAttachment } from '@/chat/attachments';
import type { Attachment } from '@/chat/chatStore';
import { Icon, IconButton, Spinner, Text } from '@/components';
import { strings } from '@/strings';
import { type ColorName, radius } from '@/theme/theme';

function describe(attachment: Attachment): { text: string; color: ColorName } {
    const { uploading, reading, ready } = strings.chat.attachments;
    switch (attachment.status) {
        case 'uploading':
            return { text: uploading(attachment.fraction), color: 'secondary' };
        case 'indexing':
            return { text: reading, color: 'secondary' };
        case 'ready':
            return attachment.warning
                ? { text: attachment.warning, color: 'warning' }
                : { text: ready, color: 'secondary' };
        case 'failed':
            return { text: attachment.error, color: 'error' };
    }
}

export function AttachmentList({
    chatId,
    attachments,
}: {
    chatId: string;
    attachments: Attachment[];
}): ReactElement | null {
    if (attachments.length === 0) return null;
    const hasFailure = attachments.some(({ status }) => status === 'failed');
    return (
        <View style={styles.list}>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
                <View style={styles.cards}>
                    {attachments.map((attachment) => (
                        <Card
                            key={attachment.key}
                            attachment={attachment}
                            onRemove={() => removeAttachment(chatId, attachment)}
                        />
                    ))}
                </View>
            </ScrollView>
            {hasFailure && (
                <Text role="alert" variant="caption" color="error" style={styles.hint}>
                    {strings.chat.attachments.removeFailed}
                </Text>
            )}
        </View>
    );
}

function Card({ attachment, onRemove }: { attachment: Attachment; onRemove: () => void }): ReactElement {
    const { text, color } = describe(attachment);
    const { name, status } = attachment;
    return (
        <View style={styles.card}>
            {status === 'ready' && <Icon name="document-text-outline" color="secondary" />}
            {status === 'failed' && <Icon name="alert-circle-outline" color="error" />}
            {'fraction' in attachment && <Spinner />}
            <View style={styles.texts}>
                <Text variant="label" numberOfLines={1}>
                    {name}
                </Text>
                <Text variant="caption" color={color}>
                    {text}
                </Text>
            </View>
            <IconButton
                icon="close"
                size={18}
                color="secondary"
                label={strings.chat.attachments.remove(name)}
                onPress={onRemove}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: 8, paddingTop: 8, gap: 6 },
    scroller: { maxHeight: 136 },
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    card: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 10,
        borderRadius: radius.field,
        backgroundColor: theme.colors.surface,
    },
    texts: { flexShrink: 1, minWidth: 64, paddingVertical: 6 },
    hint: { paddingHorizontal: 6 },
}));
