import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'accessory'> {
    selected: boolean;
    /** A checkbox, where several rows can be chosen; otherwise a radio. */
    multiple?: boolean;
    onPress: () => void;
}

export function ChoiceRow({ selected, multiple, ...props }: ChoiceRowProps): ReactElement {
    return (
        <Row
            {...props}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={selected}
            chevron={false}
            accessory={
                <View style={styles.mark}>
                    {selected && <Icon name={multiple ? 'checkbox' : 'checkmark'} size={22} color="link" />}
                    {!selected && multiple && <Icon name="square-outline" size={22} color="outline" />}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({ mark: { width: 22 } });
