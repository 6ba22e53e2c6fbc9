import { type ReactElement, type Ref, use, useId } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { fonts, radius } from '@/theme/theme';
import { SheetInputContext } from './sheet/SheetInputContext';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    hint?: string;
    error?: string;
    ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, ...props }: FieldProps): ReactElement {
    const { theme } = useUnistyles();
    const noteId = useId();
    const Input = use(SheetInputContext) ?? TextInput;
    const note = error ?? hint;
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            <Text variant="label" color="secondary">
                {label}
            </Text>
            <Input
                aria-label={label}
                aria-invalid={error !== undefined}
                aria-describedby={note ? noteId : undefined}
                placeholderTextColor={theme.colors.muted}
                {...props}
                style={[styles.input, props.multiline && styles.multiline, error !== undefined && styles.invalid]}
            />
            {note ? (
                <Text
                    id={noteId}
                    role={error ? 'alert' : undefined}
                    aria-live={error ? 'polite' : undefined}
                    variant="subtitle"
                    color={error ? 'error' : 'muted'}
                >
                    {note}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: 6 },
    input: {
        minHeight: 48,
        paddingHorizontal: 12,
        paddingVertical: 11,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.input,
        color: theme.colors.text,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
    invalid: { borderColor: theme.colors.error },
}));
