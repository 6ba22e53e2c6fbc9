import { INSIGHT_PERIODS, type InsightPeriod, type Insights } from '@gateway/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, ChipChoice, EmptyState, Loaded, Screen, Spinner, Text } from '@/components';
import { gateway } from '@/gateway/client';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { Adoption } from './Adoption';
import { Assumptions } from './Assumptions';
import { DailyFigures } from './DailyFigures';
import { formatDay } from './format';
import { Measures } from './Measures';
import { GroupTrainingCards } from './TrainingCards';

function Report({ report, onSample }: { report: Insights; onSample?: (isSample: boolean) => void }): ReactElement {
    const { insights } = strings;
    const { isSample, scope, daily, settings, totals } = report;
    const { groups } = useProfile();
    if (scope === 'groups' && groups.length === 0) {
        return <EmptyState icon="people-outline" title={insights.noGroupsTitle} message={insights.noGroupsMessage} />;
    }
    const dates = [daily[0], daily.at(-1)].map((day) => day && formatDay(day.date)).join(' – ');
    return (
        <>
            <View style={styles.overview}>
                <Text variant="subtitle" color="secondary">
                    {[
                        scope === 'groups' ? insights.yourGroups : insights.wholeOrganisation,
                        dates,
                        settings.timeZone,
                    ].join(' · ')}
                </Text>
                {onSample && (
                    <Banner
                        icon="flask-outline"
                        message={isSample ? insights.sample : insights.real}
                        action={{
                            label: isSample ? insights.showReal : insights.showSample,
                            onPress: () => onSample(!isSample),
                        }}
                    />
                )}
                {totals.prompts === 0 && <Banner tone="neutral" message={insights.noUse} />}
                <Measures key={daily.length} {...report} />
                <DailyFigures {...report} />
            </View>
            <Assumptions {...report} />
            <Adoption {...report} />
            <GroupTrainingCards {...report} />
        </>
    );
}

export function InsightsScreen(): ReactElement {
    const { insights } = strings;
    const { isDemo } = useProfile().tenant;
    const [days, setDays] = useState<InsightPeriod>(30);
    const [wantsSample, setWantsSample] = useState(isDemo);
    const query = useQuery({
        queryKey: ['insights', wantsSample, days],
        queryFn: ({ signal }) =>
            gateway.get<Insights>(wantsSample ? '/insights/sample' : '/insights', { params: { days }, signal }),
        placeholderData: keepPreviousData,
    });
    return (
        <Screen>
            <View style={styles.period}>
                <ChipChoice
                    label={insights.period}
                    options={INSIGHT_PERIODS}
                    nameOf={insights.days}
                    value={days}
                    onChange={setDays}
                />
                {query.isPlaceholderData && <Spinner />}
            </View>
            <Loaded query={query}>
                {(report) => <Report report={report} onSample={isDemo ? setWantsSample : undefined} />}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    period: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -16 },
    overview: { gap: 12 },
});
