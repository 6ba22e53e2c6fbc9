import { type ReactElement, useState } from 'react';
import { ChipChoice } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { AlertsTab } from './activity/AlertsTab';
import type { FeedChoice } from './activity/FeedFilters';
import { FeedTab } from './activity/FeedTab';

const TABS = ['feed', 'alerts'] as const;

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactElement {
    const names = strings.activity.tabs;
    const [choice, setChoice] = useState<FeedChoice>({});
    const tab = route.params?.tab === 'alerts' ? 'alerts' : 'feed';
    const show = (next: typeof tab): void => navigation.setParams({ tab: next === 'alerts' ? next : undefined });
    const tabs = (
        <ChipChoice label={names.label} options={TABS} nameOf={(name) => names[name]} value={tab} onChange={show} />
    );

    if (tab === 'feed')
        return <FeedTab tabs={tabs} choice={choice} onChoose={setChoice} onShowAlerts={() => show('alerts')} />;
    return (
        <AlertsTab
            tabs={tabs}
            onShowFeed={(category) => {
                setChoice({ category });
                show('feed');
            }}
        />
    );
}
