import type { Conversation } from '@gateway/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, Text, Touchable } from '@/components';
import { titleOf } from '@/gateway/conversations';
import { openChat } from '@/navigation/openSection';
import { usePlace } from '@/navigation/place';
import { useIsOnline } from '@/state/connectivityStore';
import { strings } from '@/strings';
import { fonts, radius } from '@/theme/theme';

interface ConversationRowProps {
    conversation: Conversation;
    isFirst: boolean;
    isLast: boolean;
    onOptions: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
    conversation,
    isFirst,
    isLast,
    onOptions,
}: ConversationRowProps): ReactElement {
    const isCurrent = usePlace((place) => place.conversationId === conversation.id);
    const isOnline = useIsOnline();
    const title = titleOf(conversation);
    const showOptions = isOnline ? () => onOptions(conversation) : undefined;
    return (
        <View
            style={[
                styles.row,
                isFirst ? styles.first : styles.divided,
                isLast && styles.last,
                isCurrent && styles.current,
            ]}
        >
            <Touchable
                testID="conversation"
                aria-current={isCurrent ? 'page' : undefined}
                onPress={() => openChat({ conversationId: conversation.id })}
                onLongPress={showOptions}
                style={styles.open}
            >
                <Text numberOfLines={1} style={[styles.title, isCurrent && styles.currentTitle]}>
                    {title}
                </Text>
            </Touchable>
            <IconButton
                icon="ellipsis-horizontal"
                size={18}
                color="muted"
                label={strings.shell.optionsFor(title)}
                disabled={!isOnline}
                onPress={showOptions}
                style={styles.options}
            />
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    row: { justifyContent: 'center', overflow: 'hidden', backgroundColor: theme.colors.card },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divided: { borderTopWidth: 1, borderTopColor: theme.colors.grouped },
    current: { backgroundColor: theme.colors.selected },
    open: { minHeight: 48, paddingLeft: 14, paddingRight: 46, justifyContent: 'center' },
    title: { fontSize: 15 },
    currentTitle: { fontFamily: fonts.semibold },
    options: { position: 'absolute', right: 2 },
}));
