import type { Finding } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Text as Span, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useChatState } from '@/chat/chatStore';
import { editInstead, sendAnyway } from '@/chat/decideWarning';
import { excerptAround } from '@/chat/excerpt';
import type { Warning } from '@/chat/turn';
import { Button, Group, Sheet, Text } from '@/components';
import { useIsOnline } from '@/state/connectivityStore';
import { strings } from '@/strings';
import { fonts, layout, radius } from '@/theme/theme';
import { MaskedText } from '../messages/MaskedText';
import { FindingLabel } from './FindingLabel';
import { useLastShown } from './useLastShown';

const SHOWN_AT_ONCE = 30;

interface Flagged {
    finding: Finding;
    /** The text that the finding's offsets point into. */
    context: string;
    fileName?: string;
}

function flaggedIn({ text, findings, attachments }: Warning): Flagged[] {
    return [
        ...findings.filter(({ action }) => action === 'warn').map((finding) => ({ finding, context: text })),
        ...attachments.flatMap(({ name, warnings }) =>
            warnings.map((finding) => ({ finding, context: finding.excerpt, fileName: name })),
        ),
    ];
}

/** Closing it counts as Edit, so nothing is sent and nothing is lost. */
export function WarningSheet({ conversationId }: { conversationId: string }): ReactElement {
    const text = strings.chat.warning;
    const review = useChatState(conversationId, (chat) => chat.review);
    const warning = useLastShown(review?.warning);
    const flagged = warning ? flaggedIn(warning) : [];
    const [limit, setLimit] = useState(SHOWN_AT_ONCE);
    const isOnline = useIsOnline();
    const edit = (): void => void editInstead(conversationId);
    return (
        <Sheet
            visible={review !== undefined}
            title={text.title}
            background="grouped"
            onClose={edit}
            footer={
                <>
                    <Text variant="caption" color="muted" centered>
                        {text.logged}
                    </Text>
                    <Button label={text.edit} onPress={edit} />
                    <Button
                        variant="secondary"
                        label={text.send}
                        disabled={!isOnline}
                        onPress={() => void sendAnyway(conversationId)}
                    />
                </>
            }
        >
            <Text color="secondary">{text.intro(flagged.length)}</Text>
            <Group>
                {flagged.slice(0, limit).map((item, position) => (
                    <FlaggedSpan key={position} {...item} />
                ))}
            </Group>
            {flagged.length > limit && (
                <Button variant="plain" label={text.more(flagged.length - limit)} onPress={() => setLimit(limit * 4)} />
            )}
        </Sheet>
    );
}

function FlaggedSpan({ finding, context, fileName }: Flagged): ReactElement {
    const { before, match, after } = excerptAround(context, finding);
    return (
        <View style={styles.flagged}>
            <FindingLabel finding={finding} />
            <Text>
                <MaskedText text={before} />
                <Span style={styles.match}>{match}</Span>
                <MaskedText text={after} />
            </Text>
            {fileName !== undefined && (
                <Text variant="caption" color="muted">
                    {strings.chat.warning.inFile(fileName)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    flagged: { gap: 8, paddingHorizontal: layout.gutter, paddingVertical: 12 },
    match: {
        fontFamily: fonts.semibold,
        backgroundColor: theme.colors.highlight,
        _web: { borderRadius: radius.tag, padding: '1px 2px' },
    },
}));
