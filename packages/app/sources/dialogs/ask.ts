import { Alert } from 'react-native';
import type { Question } from './dialogStore';

export function ask({ title, message, confirmLabel, cancelLabel, destructive }: Question): Promise<boolean> {
    return new Promise((resolve) => {
        const cancel = cancelLabel
            ? [{ text: cancelLabel, style: 'cancel' as const, onPress: () => resolve(false) }]
            : [];
        Alert.alert(
            title,
            message,
            [
                ...cancel,
                { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
            ],
            { cancelable: true, onDismiss: () => resolve(false) },
        );
    });
}
