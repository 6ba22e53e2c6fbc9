import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';

interface ChipChoiceProps<Option> {
    label: string;
    options: readonly Option[];
    value: Option;
    nameOf?: (option: Option) => string;
    onChange: (option: Option) => void;
}

/** One choice among a few, as a row of pills. */
export function ChipChoice<Option>({
    label,
    options,
    value,
    nameOf = String,
    onChange,
}: ChipChoiceProps<Option>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.choice}>
            {options.map((option) => (
                <Chip
                    key={String(option)}
                    variant="filter"
                    label={nameOf(option)}
                    selected={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ choice: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
