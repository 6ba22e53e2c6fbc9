import { type Insights, type Page, TRAINING_DAYS, type TrainingCard, type TrainingSignal } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Group, type IconName, Row } from '@/components';
import { gateway } from '@/gateway/client';
import { strings } from '@/strings';

const ICONS: Record<TrainingSignal, IconName> = {
    low_company_data: 'library-outline',
    low_assistants: 'sparkles-outline',
    high_overrides: 'warning-outline',
};

function Card({ card, groupName }: { card: TrainingCard; groupName?: string }): ReactElement {
    const { insights } = strings;
    const { title, advice } = (groupName ? insights.forGroup : insights.forYou)[card.signal];
    return (
        <Row
            icon={ICONS[card.signal]}
            iconColor={card.signal === 'high_overrides' ? 'warning' : 'accent'}
            title={groupName ? `${groupName}: ${title}` : title}
            subtitle={`${insights.evidence(card)} ${advice}`}
        />
    );
}

export function GroupTrainingCards({ groups }: Insights): ReactElement {
    const { insights } = strings;
    const cards = groups.flatMap(({ id, name, training }) =>
        training.map((card) => <Card key={id + card.signal} card={card} groupName={name} />),
    );
    return (
        <Group title={insights.training}>
            {cards.length > 0 ? (
                cards
            ) : (
                <Row
                    icon="checkmark-circle-outline"
                    iconColor="success"
                    title={insights.noTraining}
                    subtitle={insights.noTrainingMessage}
                />
            )}
        </Group>
    );
}

/** The signed-in person's own cards, when there are any. */
export function TrainingCards(): ReactElement | null {
    const { insights } = strings;
    const { data } = useQuery({
        queryKey: ['training'],
        queryFn: () => gateway.get<Page<TrainingCard>>('/me/training'),
    });
    if (!data?.items.length) return null;
    return (
        <Group title={insights.yourTraining} footer={insights.yourTrainingNote(TRAINING_DAYS)}>
            {data.items.map((card) => (
                <Card key={card.signal} card={card} />
            ))}
        </Group>
    );
}
