import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from '@/theme/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'accessory'> {
    checked: boolean;
    onChange: (checked: boolean) => void;
}

/** The whole row is the switch, so the knob is only drawn: a real one would be a second, smaller target. */
export function SwitchRow({ checked, onChange, ...props }: SwitchRowProps): ReactElement {
    return (
        <Row
            {...props}
            role="switch"
            aria-checked={checked}
            chevron={false}
            onPress={() => onChange(!checked)}
            accessory={
                <View style={[styles.track, checked && styles.on]}>
                    <View style={styles.knob} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: theme.colors.outline },
    on: { alignItems: 'flex-end', backgroundColor: theme.colors.primary },
    knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: theme.colors.card },
}));
