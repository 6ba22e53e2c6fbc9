import type { Assistant } from '@gateway/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState, Text, Touchable } from '@/components';
import { useConversations } from '@/gateway/conversations';
import { setDraft, useDraft } from '@/state/draftStore';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';

export function Welcome({ chatId, assistant }: { chatId: string; assistant: Assistant | undefined }): ReactElement {
    const { tenant } = useProfile();
    const isFirst = useConversations().data?.length === 0;
    const hasDraft = useDraft(chatId) !== '';
    const { title, hint, assistantHint, examples } = strings.chat.welcome;
    return (
        <ScrollView contentContainerStyle={CENTRED} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <View>
                <EmptyState
                    icon={assistant ? 'sparkles-outline' : 'shield-checkmark-outline'}
                    title={assistant?.name ?? (isFirst ? strings.shell.noConversations : title)}
                    message={assistant ? assistantHint : hint}
                />
            </View>
            {tenant.isDemo && !assistant && (
                // Hidden rather than removed, so that the page doesn't jump at the first key.
                <View aria-hidden={hasDraft} style={[styles.examples, hasDraft && styles.hidden]}>
                    {examples.map((example) => (
                        <Touchable
                            key={example}
                            disabled={hasDraft}
                            style={styles.example}
                            onPress={() => setDraft(chatId, example)}
                        >
                            <Text variant="subtitle" color="secondary" centered>
                                {example}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            )}
        </ScrollView>
    );
}

const CENTRED = { flexGrow: 1, justifyContent: 'center' } as const;

const styles = StyleSheet.create((theme) => ({
    examples: { alignItems: 'center', gap: 8, paddingHorizontal: layout.gutter, paddingBottom: 16 },
    hidden: { opacity: 0 },
    example: {
        minHeight: layout.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderWidth: 1,
        borderColor: theme.colors.divider,
        borderRadius: radius.pill,
    },
}));
