import type { Insights } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Group, Row } from '@/components';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { AssumptionsSheet } from './AssumptionsSheet';
import { formatMoney, formatNumber, formatShare } from './format';

export function Assumptions({ settings, totals, daily, scope, costShare }: Insights): ReactElement {
    const { insights } = strings;
    const isAdmin = useProfile().role === 'admin';
    const [isEditing, setIsEditing] = useState(false);
    const money = (amount: number): string => formatMoney(amount, settings.currency);
    const share = scope === 'groups' ? insights.costShareNote(formatShare(costShare)) : '';
    return (
        <>
            <Group title={insights.assumptions} footer={insights.formula}>
                <Row title={insights.minutesPerPrompt} value={formatNumber(settings.minutesPerPrompt)} />
                <Row title={insights.hourlyRate} value={money(settings.hourlyRate)} />
                <Row
                    title={insights.periodCost(daily.length)}
                    subtitle={
                        settings.monthlyCost === 0
                            ? insights.noCost
                            : insights.costNote(money(settings.monthlyCost), daily.length) + share
                    }
                    value={money(totals.cost)}
                />
                {isAdmin && (
                    <Row icon="create-outline" title={insights.editAssumptions} onPress={() => setIsEditing(true)} />
                )}
            </Group>
            {isAdmin && (
                <AssumptionsSheet visible={isEditing} settings={settings} onClose={() => setIsEditing(false)} />
            )}
        </>
    );
}
