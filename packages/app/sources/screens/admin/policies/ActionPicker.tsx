import { ACTIONS, type Action, type Category } from '@gateway/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip, Tag, Text } from '@/components';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';

interface ActionPickerProps {
    category: Category;
    action: Action;
    savedAction: Action;
    onChange: (action: Action) => void;
}

/** A category, what it finds, and what is done with that. */
export function ActionPicker({ category, action, savedAction, onChange }: ActionPickerProps): ReactElement {
    const { finds, actions, actionFor, effects, was } = strings.policies;
    return (
        <View style={styles.picker}>
            <View style={styles.heading}>
                <Text role="heading" aria-level={2} variant="title">
                    {strings.chat.categories[category]}
                </Text>
                <Tag label={category} />
                {action !== savedAction && <Tag tone="warning" label={was(actions[savedAction])} />}
            </View>
            <Text variant="subtitle" color="secondary">
                {finds[category]}
            </Text>
            <View role="radiogroup" aria-label={actionFor(category)} style={styles.actions}>
                {ACTIONS.map((option) => (
                    <Chip
                        key={option}
                        variant="filter"
                        label={actions[option]}
                        selected={option === action}
                        onPress={() => onChange(option)}
                        stretched
                    />
                ))}
            </View>
            <Text aria-live="polite" variant="subtitle" color={action === 'allow' ? 'warning' : 'text'}>
                {effects[action]}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { padding: layout.gutter, gap: 4 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    actions: { maxWidth: 440, flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, marginVertical: 2 },
});
