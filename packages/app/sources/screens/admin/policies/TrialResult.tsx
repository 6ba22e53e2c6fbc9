import type { PolicyPreviewed } from '@gateway/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { splitBySpans } from '@/chat/splitBySpans';
import { Banner, Group, Row, Text, type Tone } from '@/components';
import { TONES } from '@/components/tones';
import { strings } from '@/strings';
import { fonts } from '@/theme/theme';
import { ACTION_TONES } from './policyWords';

const LISTED = 50;
const EXCERPT_CHARS = 120;

function verdictOf(findings: PolicyPreviewed['findings']): { tone: Tone; message: string } {
    const { blocked, warned, sent, nothing } = strings.policies.trial;
    if (findings.some(({ action }) => action === 'block')) return { tone: 'error', message: blocked };
    if (findings.some(({ action }) => action === 'warn')) return { tone: 'warning', message: warned };
    return findings.length > 0 ? { tone: 'info', message: sent } : { tone: 'success', message: nothing };
}

export function TrialResult({ text, findings }: { text: string } & PolicyPreviewed): ReactElement {
    const { trial, actions } = strings.policies;
    const listed = findings.slice(0, LISTED);
    // Text past the listed findings would look clean, so it is left out.
    const marked = text.slice(0, findings[LISTED]?.start);
    return (
        <>
            <Banner {...verdictOf(findings)} />
            {findings.length > 0 && (
                <>
                    <Group padded>
                        <Text>
                            {splitBySpans(marked, listed).map(({ start, text: piece, span }) =>
                                span ? (
                                    <Text key={start} testID="finding" style={styles.mark(ACTION_TONES[span.action])}>
                                        {piece}
                                    </Text>
                                ) : (
                                    piece
                                ),
                            )}
                        </Text>
                    </Group>
                    <Group
                        title={trial.findings(findings.length)}
                        footer={findings.length > LISTED ? trial.shown(LISTED) : undefined}
                    >
                        {listed.map(({ start, end, category, type, action, reason }) => (
                            <Row
                                key={`${start}-${end}-${category}-${type}`}
                                title={
                                    end - start > EXCERPT_CHARS
                                        ? `${text.slice(start, start + EXCERPT_CHARS)}…`
                                        : text.slice(start, end)
                                }
                                subtitle={`${category} · ${strings.chat.types[type]}\n${reason}`}
                                tag={{ label: actions[action], tone: ACTION_TONES[action] }}
                            />
                        ))}
                    </Group>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    mark: (tone: Tone) => ({
        fontFamily: fonts.semibold,
        color: theme.colors[TONES[tone].ink],
        backgroundColor: theme.colors[TONES[tone].box],
    }),
}));
