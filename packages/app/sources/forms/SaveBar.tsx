import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, Text } from '@/components';
import { strings } from '@/strings';

interface SaveBarProps {
    onSave: () => void;
    busy: boolean;
    disabled?: boolean;
    /** Why the last save failed. */
    problem?: string;
    note?: string;
    other?: { label: string; onPress: () => void };
}

/** The footer of a screen that is saved as a whole. */
export function SaveBar({ onSave, busy, disabled, problem, note, other }: SaveBarProps): ReactElement {
    return (
        <>
            {problem ? <Banner tone="error" message={problem} /> : null}
            {note ? (
                <Text role="status" variant="subtitle" color="secondary" centered>
                    {note}
                </Text>
            ) : null}
            <View style={styles.buttons}>
                {other && <Button variant="secondary" {...other} disabled={busy} style={styles.button} />}
                <Button
                    label={strings.common.save}
                    busy={busy}
                    disabled={disabled}
                    onPress={() => onSave()}
                    style={styles.button}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8 }, button: { flex: 1 } });
