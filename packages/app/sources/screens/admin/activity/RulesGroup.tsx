import type { AlertRule } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Group, IconButton, Row } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { type AlertSetup, deleteRule } from './alertQueries';
import { RuleSheet } from './RuleSheet';

export function RulesGroup({ rules, admins }: AlertSetup): ReactElement {
    const { activity, common } = strings;
    const [isAdding, setIsAdding] = useState(false);
    const remove = useAction(async (rule: AlertRule) => {
        const question = { title: activity.deleteTitle, message: activity.deleteMessage(activity.rule(rule)) };
        if (await dialogs.confirm({ ...question, confirmLabel: common.delete, destructive: true }))
            await deleteRule(rule.id);
    });
    return (
        <>
            <Group title={activity.rules} footer={activity.rulesNote}>
                {rules.map((rule) => (
                    <Row
                        key={rule.id}
                        icon="timer-outline"
                        iconColor="accent"
                        title={activity.rule(rule)}
                        subtitle={activity.pushTo(
                            admins.filter(({ id }) => rule.recipientIds.includes(id)).map(({ email }) => email),
                        )}
                        action={
                            <IconButton
                                icon="trash-outline"
                                color="muted"
                                label={activity.deleteRule(activity.rule(rule))}
                                onPress={() => remove.run(rule)}
                            />
                        }
                    />
                ))}
                <Row
                    icon="add-circle-outline"
                    title={activity.addRule}
                    chevron={false}
                    onPress={() => setIsAdding(true)}
                />
            </Group>
            <RuleSheet visible={isAdding} admins={admins} onClose={() => setIsAdding(false)} />
        </>
    );
}
