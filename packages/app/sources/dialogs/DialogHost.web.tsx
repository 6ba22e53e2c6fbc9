import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Text } from '@/components';
import { WebModal } from '@/components/sheet/WebModal';
import { radius } from '@/theme/theme';
import { useDialogStore } from './dialogStore';

export function DialogHost(): ReactElement | null {
    const question = useDialogStore((state) => state.questions[0]);
    if (!question) return null;
    const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
    return (
        <WebModal label={title} onClose={() => answer(false)}>
            <View style={styles.backdrop}>
                <View style={styles.card}>
                    <ScrollView contentContainerStyle={SPACED}>
                        <Text role="heading" aria-level={2} variant="title">
                            {title}
                        </Text>
                        {message !== undefined && <Text color="secondary">{message}</Text>}
                    </ScrollView>
                    <View style={styles.buttons}>
                        {cancelLabel !== undefined && (
                            <Button compact variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
                        )}
                        <Button
                            compact
                            variant={destructive ? 'destructive' : 'primary'}
                            label={confirmLabel}
                            onPress={() => answer(true)}
                        />
                    </View>
                </View>
            </View>
        </WebModal>
    );
}

const SPACED = { gap: 8 };

const styles = StyleSheet.create((theme) => ({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 24,
        backgroundColor: theme.colors.backdrop,
    },
    card: {
        width: '100%',
        maxWidth: 380,
        maxHeight: '100%',
        gap: 8,
        padding: 20,
        borderRadius: radius.panel,
        backgroundColor: theme.colors.card,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 12 },
}));
