import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void };
    /** Smaller, for the drawer or a card. */
    compact?: boolean;
}

export function EmptyState({ icon, title, message, action, compact }: EmptyStateProps): ReactElement {
    const state = (
        <View style={styles.state}>
            <Icon name={icon} size={compact ? 40 : 64} color="outline" />
            <Text role="heading" aria-level={2} variant={compact ? 'title' : 'heading'} centered style={styles.text}>
                {title}
            </Text>
            {message !== undefined && (
                <Text variant={compact ? 'subtitle' : 'body'} color="secondary" centered style={styles.text}>
                    {message}
                </Text>
            )}
            {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
        </View>
    );
    // With large text it can be taller than a small phone.
    return compact ? (
        state
    ) : (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={fill}>
            {state}
        </ScrollView>
    );
}

const fill = { flexGrow: 1 };

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
    text: { maxWidth: 360 },
    action: { marginTop: 16, minWidth: 200 },
});
