import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { strings } from '@/strings';
import { typography } from '@/theme/theme';
import { type ComposerInputProps, INPUT_BOX } from './composerInputProps';

const hasRealKeyboard = (): boolean => matchMedia('(pointer: fine)').matches;

/** A plain text area: the rich editor's web build would turn pasted code into formatting. */
export function ComposerInput({ value, editable, onChange, onSubmit }: ComposerInputProps): ReactElement {
    const { theme } = useUnistyles();
    const input = useRef<TextInput & HTMLTextAreaElement>(null);
    const isEmpty = value === '';

    // The height follows the text.
    useLayoutEffect(() => {
        const area = input.current;
        if (!area || CSS.supports('field-sizing', 'content')) return;
        area.style.height = 'auto';
        area.style.height = `${area.scrollHeight}px`;
    }, [value]);

    // On opening, after sending, and when text comes back.
    useEffect(() => {
        if (hasRealKeyboard()) input.current?.focus();
    }, [isEmpty]);

    function sendOnEnter(event: TextInputKeyPressEvent): void {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        // Safari reports the Enter that ends an input method's composition only by this code.
        if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229 || !hasRealKeyboard()) return;
        event.preventDefault();
        onSubmit();
    }

    return (
        <TextInput
            ref={input}
            multiline
            numberOfLines={1}
            aria-label={strings.chat.composer.label}
            aria-disabled={!editable}
            autoComplete="off"
            readOnly={!editable}
            value={value}
            placeholder={strings.chat.composer.placeholder}
            placeholderTextColor={theme.colors.muted}
            style={[AREA, { color: theme.colors.text }]}
            onChangeText={onChange}
            onKeyPress={sendOnEnter}
        />
    );
}

const AREA = { ...INPUT_BOX, ...typography.body, outlineWidth: 0, fieldSizing: 'content' };
