import { type AlertRecipient, alertRuleCreateSchema, CATEGORIES } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { z } from 'zod';
import { Banner, Button, ChipChoice, ChoiceRow, FormField, Group, Sheet } from '@/components';
import { typedNumber } from '@/forms/typedNumber';
import { messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { createRule } from './alertQueries';

const { threshold, windowMinutes } = alertRuleCreateSchema.shape;
const formSchema = alertRuleCreateSchema.extend({
    threshold: typedNumber(threshold),
    windowMinutes: typedNumber(windowMinutes),
});

interface RuleSheetProps {
    visible: boolean;
    admins: AlertRecipient[];
    onClose: () => void;
}

/** Closing it keeps what was typed, until the rule is saved. */
export function RuleSheet({ visible, admins, onClose }: RuleSheetProps): ReactElement {
    const { activity, chat, common } = strings;
    const { control, formState, handleSubmit, reset, setError } = useForm<
        z.input<typeof formSchema>,
        unknown,
        z.output<typeof formSchema>
    >({
        resolver: zodResolver(formSchema),
        defaultValues: { category: 'PII', threshold: '10', windowMinutes: '60', recipientIds: [useProfile().id] },
    });
    const category = useController({ control, name: 'category' }).field;
    const recipients = useController({ control, name: 'recipientIds' }).field;
    const problem = formState.errors.root?.message ?? formState.errors.recipientIds?.message;
    const save = useAction(
        handleSubmit(async (rule) => {
            await createRule(rule);
            onClose();
            reset();
        }),
        (error) => setError('root', { message: messageOf(error) }),
    );

    function toggle(id: string): void {
        const isChosen = (other: string): boolean => recipients.value.includes(other) !== (other === id);
        recipients.onChange(admins.map((admin) => admin.id).filter(isChosen));
    }

    const footer = (
        <>
            {problem && <Banner tone="error" message={problem} />}
            <Button label={common.save} busy={save.isBusy} onPress={() => save.run()} />
        </>
    );
    return (
        <Sheet visible={visible} title={activity.newRule} onClose={onClose} background="grouped" footer={footer}>
            <Group title={`${activity.category}: ${chat.categories[category.value]}`} padded>
                <ChipChoice
                    label={activity.category}
                    options={CATEGORIES}
                    value={category.value}
                    onChange={category.onChange}
                />
                <View style={styles.numbers}>
                    <View style={styles.number}>
                        <FormField
                            control={control}
                            name="threshold"
                            label={activity.threshold}
                            hint={activity.thresholdHint}
                            inputMode="numeric"
                        />
                    </View>
                    <View style={styles.number}>
                        <FormField
                            control={control}
                            name="windowMinutes"
                            label={activity.window}
                            hint={activity.windowHint}
                            inputMode="numeric"
                        />
                    </View>
                </View>
            </Group>
            <Group title={activity.recipients} role="group">
                {admins.map(({ id, email }) => (
                    <ChoiceRow
                        key={id}
                        multiple
                        title={email}
                        selected={recipients.value.includes(id)}
                        onPress={() => toggle(id)}
                    />
                ))}
            </Group>
        </Sheet>
    );
}

const styles = StyleSheet.create({ numbers: { flexDirection: 'row', gap: 12 }, number: { flex: 1 } });
