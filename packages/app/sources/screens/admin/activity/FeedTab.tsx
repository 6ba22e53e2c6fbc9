import { isFuture } from 'date-fns';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, Chip, EmptyState, IconButton, Loaded, Text } from '@/components';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { useAccess } from '../adminQueries';
import { ALERT_POLL_MS, useLatestAlert } from './alertQueries';
import { EventRow } from './EventRow';
import { exportFeed } from './exportFeed';
import { type FeedChoice, FeedFilters } from './FeedFilters';
import { PushPrompt } from './PushPrompt';
import { useFeed } from './useFeed';

interface FeedTabProps {
    tabs: ReactNode;
    choice: FeedChoice;
    onChoose: (choice: FeedChoice) => void;
    onShowAlerts: () => void;
}

export function FeedTab({ tabs, choice, onChoose, onShowAlerts }: FeedTabProps): ReactElement {
    const { activity } = strings;
    const filter = { category: choice.category, userId: choice.user?.id };
    const [isLive, setIsLive] = useState(true);
    const { query, older } = useFeed(filter, isLive);
    const alert = useLatestAlert(ALERT_POLL_MS);
    const download = useAction(() => exportFeed(filter));
    const models = useAccess().data?.models;
    const events = query.data?.items ?? [];

    const header = (
        <View style={[styles.column, styles.header]}>
            <View style={styles.controls}>
                {tabs}
                <View style={styles.tools}>
                    <Chip
                        icon={isLive ? 'radio-outline' : 'pause-outline'}
                        label={isLive ? activity.live : activity.paused}
                        aria-label={activity.liveUpdates}
                        selected={isLive}
                        onPress={() => setIsLive(!isLive)}
                    />
                    <IconButton
                        icon="download-outline"
                        label={activity.export}
                        busy={download.isBusy}
                        onPress={() => download.run()}
                    />
                </View>
            </View>
            {alert && isFuture(alert.silencedUntil) && (
                <Banner
                    tone="warning"
                    icon="notifications-outline"
                    message={activity.alert(alert)}
                    action={{ label: activity.view, onPress: onShowAlerts }}
                />
            )}
            <PushPrompt onlyIfFixable />
            {query.isRefetchError && <Banner tone="warning" message={activity.notUpdating} />}
            <FeedFilters choice={choice} onChange={onChoose} />
        </View>
    );

    const empty =
        choice.category || choice.user ? (
            <EmptyState
                icon="funnel-outline"
                title={activity.noMatchTitle}
                message={activity.noMatchMessage}
                action={{ label: activity.clearFilters, onPress: () => onChoose({}) }}
            />
        ) : (
            <EmptyState icon="pulse-outline" title={activity.emptyTitle} message={activity.emptyMessage} />
        );

    const footer = (
        <View style={[styles.column, styles.footer]}>
            {query.data?.nextCursor ? (
                <Button variant="secondary" label={activity.older} busy={older.isBusy} onPress={() => older.run()} />
            ) : null}
            <Text variant="subtitle" color="muted" centered>
                {activity.noText}
            </Text>
        </View>
    );

    return (
        <View style={styles.screen}>
            <FlatList
                data={events}
                extraData={models}
                keyExtractor={({ id }) => id}
                initialNumToRender={20}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={header}
                ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
                ListFooterComponent={footer}
                renderItem={({ item, index }) => (
                    <View style={styles.column}>
                        <EventRow
                            event={item}
                            modelName={models?.find(({ id }) => id === item.modelId)?.displayName}
                            isFirst={index === 0}
                            isLast={index === events.length - 1}
                        />
                    </View>
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: {
        flex: 1,
        paddingLeft: runtime.insets.left,
        paddingRight: runtime.insets.right,
        backgroundColor: theme.colors.grouped,
    },
    column: { width: '100%', maxWidth: layout.contentWidth, alignSelf: 'center', paddingHorizontal: layout.gutter },
    header: { gap: 8, paddingTop: 20, paddingBottom: 8 },
    controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    tools: { flexDirection: 'row' },
    footer: { gap: 16, paddingTop: 16, paddingBottom: 24 + runtime.insets.bottom },
}));
