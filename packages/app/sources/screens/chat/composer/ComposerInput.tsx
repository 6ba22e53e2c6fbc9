import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { EnrichedTextInput, type EnrichedTextInputInstance } from 'react-native-enriched-html';
import { useUnistyles } from 'react-native-unistyles';
import { strings } from '@/strings';
import { fonts } from '@/theme/theme';
import { type ComposerInputProps, INPUT_BOX } from './composerInputProps';

const ZERO_WIDTH_SPACE = '\u200B';

/** The editor would parse text wrapped in <html>. It hides this character itself, and never reports it. */
const asPlainText = (text: string): string => (/<\/html>\s*$/.test(text) ? text + ZERO_WIDTH_SPACE : text);

/** The native editor keeps its own text. It is cleared in place, and created anew for text that it didn't type. */
export function ComposerInput({ value, editable, onChange }: ComposerInputProps): ReactElement {
    const { theme } = useUnistyles();
    const editor = useRef<EnrichedTextInputInstance>(null);
    const shown = useRef(value);
    const [start, setStart] = useState({ key: 0, text: value });
    const [focusedKey, setFocusedKey] = useState<number | null>(null);

    useEffect(() => {
        if (value === shown.current) return;
        shown.current = value;
        if (value === '') editor.current?.setValue('');
        else setStart(({ key }) => ({ key: key + 1, text: value }));
    }, [value]);

    return (
        <EnrichedTextInput
            key={start.key}
            ref={editor}
            accessibilityLabel={strings.chat.composer.label}
            defaultValue={asPlainText(start.text)}
            editable={editable}
            placeholder={strings.chat.composer.placeholder}
            placeholderTextColor={theme.colors.muted}
            cursorColor={theme.colors.link}
            submitBehavior="newline"
            // Nothing typed or pasted may turn into formatting.
            textShortcuts={[]}
            mentionIndicators={[]}
            linkRegex={null}
            // Android drops a paste from a web page without this, and would mangle the starting text with it.
            useHtmlNormalizer={Platform.OS === 'android' && focusedKey === start.key}
            style={{ ...INPUT_BOX, fontFamily: fonts.regular, fontSize: 16, color: theme.colors.text }}
            onFocus={() => setFocusedKey(start.key)}
            onChangeText={({ nativeEvent }) => {
                shown.current = nativeEvent.value;
                onChange(nativeEvent.value);
            }}
        />
    );
}
