import { type Action, type AuditEvent, type AuditType, CATEGORIES } from '@gateway/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName, Tag, Text, type Tone } from '@/components';
import { strings } from '@/strings';
import { type ColorName, layout, radius } from '@/theme/theme';
import { formatMoment } from './formatMoment';

const MARKS: Partial<Record<AuditType, [IconName, ColorName]>> = {
    prompt: ['chatbubble-outline', 'link'],
    retry: ['refresh-outline', 'muted'],
    warned: ['warning-outline', 'warning'],
    override: ['arrow-redo-outline', 'warning'],
    edited: ['create-outline', 'success'],
    blocked: ['ban-outline', 'error'],
    model_error: ['alert-circle-outline', 'error'],
    audit_export: ['download-outline', 'accent'],
};
const TONES: Record<Action, Tone> = { allow: 'neutral', warn: 'warning', mask: 'info', redact: 'info', block: 'error' };

/** The strictest action, except around a warning, where "Masked" would hide what became of the warned text. */
function outcomeOf({ type, action }: AuditEvent): { label: string; tone: Tone } | undefined {
    const { actions, sentAnyway, notSent } = strings.activity;
    if (type === 'warned') return { label: actions.warn, tone: 'warning' };
    if (type === 'override') return { label: sentAnyway, tone: 'warning' };
    if (type === 'edited') return { label: notSent, tone: 'success' };
    return action ? { label: actions[action], tone: TONES[action] } : undefined;
}

interface EventRowProps {
    event: AuditEvent;
    /** Unknown for a model that has been removed. */
    modelName?: string;
    isFirst: boolean;
    isLast: boolean;
}

export const EventRow = memo(function EventRow({ event, modelName, isFirst, isLast }: EventRowProps): ReactElement {
    const { activity } = strings;
    const { type, userEmail, modelId, findingCounts, channel, detail, at } = event;
    const [icon, color] = MARKS[type] ?? ['settings-outline', 'accent'];
    const outcome = outcomeOf(event);
    const found = CATEGORIES.filter((category) => findingCounts[category]);
    const total = found.reduce((sum, category) => sum + (findingCounts[category] ?? 0), 0);
    const facts = [
        modelName ?? modelId,
        channel === 'api' && activity.viaApi,
        (total > 0 || type === 'prompt') && activity.findings(total),
    ];
    return (
        <View testID="event" style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
            <Icon name={icon} size={22} color={color} />
            <View style={styles.texts}>
                <View style={styles.heading}>
                    <Text variant="strong" style={styles.title}>
                        {activity.events[type]}
                    </Text>
                    <Text variant="caption" color="muted">
                        {formatMoment(at)}
                    </Text>
                </View>
                <Text variant="subtitle" selectable>
                    {userEmail}
                </Text>
                {detail ? (
                    <Text variant="subtitle" color="secondary" selectable>
                        {detail}
                    </Text>
                ) : null}
                <View style={styles.facts}>
                    {facts.some(Boolean) && (
                        <Text variant="subtitle" color="secondary" style={styles.shrinking}>
                            {facts.filter(Boolean).join(' · ')}
                        </Text>
                    )}
                    {found.map((category) => (
                        <Tag key={category} label={`${category} ${findingCounts[category]}`} />
                    ))}
                    {outcome && <Tag {...outcome} />}
                </View>
            </View>
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: layout.gutter,
        paddingVertical: 12,
        backgroundColor: theme.colors.card,
    },
    first: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
    last: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
    divided: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
    texts: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    title: { flex: 1 },
    shrinking: { flexShrink: 1 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
}));
