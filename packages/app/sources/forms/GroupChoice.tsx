import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip, Loaded, Text } from '@/components';
import { useGroups } from '@/gateway/groups';
import { toggled } from './toggled';

interface GroupChoiceProps {
    label: string;
    value: string[];
    error?: string;
    onChange: (groupIds: string[]) => void;
}

/** Any number of the organisation's groups. */
export function GroupChoice({ label, value, error, onChange }: GroupChoiceProps): ReactElement {
    return (
        <View role="group" aria-label={label}>
            <Text variant="label" color="secondary">
                {label}
            </Text>
            <Loaded query={useGroups()} compact>
                {(groups) => (
                    <View style={styles.chips}>
                        {groups.map(({ id, name }) => (
                            <Chip
                                key={id}
                                role="checkbox"
                                variant="filter"
                                label={name}
                                icon={value.includes(id) ? 'checkmark' : 'add'}
                                selected={value.includes(id)}
                                onPress={() => onChange(toggled(value, id))}
                            />
                        ))}
                    </View>
                )}
            </Loaded>
            {error ? (
                <Text role="alert" variant="subtitle" color="error">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
