import type { Category } from '@gateway/contract';
import { isFuture } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState, Group, Loaded, Row, Screen } from '@/components';
import { strings } from '@/strings';
import { useAlertSetup, useAlerts } from './alertQueries';
import { formatMoment } from './formatMoment';
import { PushPrompt } from './PushPrompt';
import { RulesGroup } from './RulesGroup';

export function AlertsTab({
    tabs,
    onShowFeed,
}: {
    tabs: ReactNode;
    onShowFeed: (category: Category) => void;
}): ReactElement {
    const { activity } = strings;
    const alerts = useAlerts();
    const setup = useAlertSetup();
    return (
        <Screen>
            <View style={styles.top}>
                {tabs}
                <PushPrompt />
            </View>
            <Loaded query={alerts} compact>
                {(items) => (
                    <Group title={activity.alerts}>
                        {items.length === 0 && (
                            <EmptyState
                                compact
                                icon="notifications-outline"
                                title={activity.noAlerts}
                                message={activity.noAlertsMessage}
                            />
                        )}
                        {items.map((alert) => {
                            const isOpen = isFuture(alert.silencedUntil);
                            const silence = isOpen
                                ? ` · ${activity.silencedUntil(formatMoment(alert.silencedUntil))}`
                                : '';
                            return (
                                <Row
                                    key={alert.id}
                                    icon="notifications-outline"
                                    iconColor={isOpen ? 'warning' : 'muted'}
                                    title={activity.alert(alert)}
                                    subtitle={formatMoment(alert.at) + silence}
                                    onPress={() => onShowFeed(alert.category)}
                                />
                            );
                        })}
                        {alerts.hasNextPage && (
                            <Row
                                icon="time-outline"
                                title={activity.older}
                                chevron={false}
                                busy={alerts.isFetchingNextPage}
                                onPress={() => alerts.fetchNextPage()}
                            />
                        )}
                    </Group>
                )}
            </Loaded>
            <Loaded query={setup} compact>
                {(loaded) => <RulesGroup {...loaded} />}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({ top: { gap: 8 } });
