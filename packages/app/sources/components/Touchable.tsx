import type { ReactElement } from 'react';
import {
    Pressable,
    type PressableProps,
    type PressableStateCallbackType,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { spaceKeyProps } from './spaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
    /** `tint` greys the background under a finger or pointer; `fade` suits a control with its own fill. */
    feedback?: 'tint' | 'fade';
}

/** The base of every control: a button unless given another role, which shows hovering and pressing. */
export function Touchable({ style, feedback = 'tint', role = 'button', ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            {...props}
            {...spaceKeyProps(role, props.disabled ? undefined : props.onPress)}
            role={role}
            style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
                style,
                !props.disabled && (pressed || hovered) && styles[feedback],
                !props.disabled && pressed && styles.pressed,
            ]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    tint: { backgroundColor: theme.colors.selected },
    fade: { opacity: 0.94 },
    pressed: { opacity: 0.7 },
}));
