import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

interface InlineButtonProps extends TextProps {
    role: 'button' | 'link';
    onPress: () => void;
}

/** A control inside a line of text. */
export function InlineButton(props: InlineButtonProps): ReactElement {
    // A browser gives a real button its keys, but not a link without an address.
    const keys = Platform.OS === 'web' &&
        props.role === 'link' && { onKeyDown: ({ key }: KeyboardEvent) => key === 'Enter' && props.onPress() };
    return <Text {...props} {...keys} />;
}
