import { CATEGORIES, type Category, type User } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip, ChoiceRow, Group, Sheet } from '@/components';
import { strings } from '@/strings';
import { UserSheet } from './UserSheet';

export interface FeedChoice {
    category?: Category;
    user?: User;
}

export function FeedFilters({
    choice,
    onChange,
}: {
    choice: FeedChoice;
    onChange: (choice: FeedChoice) => void;
}): ReactElement {
    const { activity, chat } = strings;
    const [open, setOpen] = useState<keyof FeedChoice | null>(null);
    const close = (): void => setOpen(null);

    function choose(change: FeedChoice): void {
        close();
        onChange({ ...choice, ...change });
    }

    const chip = (name: keyof FeedChoice, label: string): ReactElement => (
        <Chip
            variant="filter"
            icon={name === 'user' ? 'person-outline' : 'funnel-outline'}
            label={label}
            selected={choice[name] !== undefined}
            role="button"
            aria-label={`${activity[name]}: ${label}`}
            onPress={() => setOpen(name)}
        />
    );

    return (
        <View style={styles.filters}>
            {chip('category', choice.category ?? activity.allCategories)}
            {chip('user', choice.user?.email ?? activity.allUsers)}
            <Sheet visible={open === 'category'} title={activity.category} onClose={close} background="grouped">
                <Group role="radiogroup">
                    {[undefined, ...CATEGORIES].map((category) => (
                        <ChoiceRow
                            key={category ?? 'all'}
                            title={category ?? activity.allCategories}
                            subtitle={category && chat.categories[category]}
                            selected={category === choice.category}
                            onPress={() => choose({ category })}
                        />
                    ))}
                </Group>
            </Sheet>
            <UserSheet
                visible={open === 'user'}
                userId={choice.user?.id}
                onChoose={(user) => choose({ user })}
                onClose={close}
            />
        </View>
    );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
