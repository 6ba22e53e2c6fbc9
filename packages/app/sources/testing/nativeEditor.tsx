import { type ReactElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { EnrichedTextInputProps } from 'react-native-enriched-html';

/** Stands in for the native editor, which holds its own text. A test reads that from the `text` prop. */
export function NativeEditor({
    ref,
    defaultValue,
    accessibilityLabel,
    editable,
    onChangeText,
}: EnrichedTextInputProps): ReactElement {
    const [text, setText] = useState(defaultValue);
    useImperativeHandle(ref, () => ({ setValue: setText }) as never);
    const type: typeof onChangeText = (event) => {
        setText(event.nativeEvent.value);
        onChangeText?.(event);
    };
    return <View accessibilityLabel={accessibilityLabel} {...{ text, editable, onChangeText: type }} />;
}
