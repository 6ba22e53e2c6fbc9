import { type Originals, REDACTED } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Group, Loaded, Sheet, Text } from '@/components';
import { gateway } from '@/gateway/client';
import { strings } from '@/strings';
import type { TappedToken } from '../messages/messageActions';
import { FindingLabel } from './FindingLabel';
import { useLastShown } from './useLastShown';

/** What a token hides, and why. */
export function TokenSheet({ tapped, onClose }: { tapped: TappedToken | null; onClose: () => void }): ReactElement {
    const shown = useLastShown(tapped);
    const { notKept, explanations } = strings.chat.token;
    return (
        <Sheet visible={tapped !== null} title={shown?.token ?? ''} background="grouped" onClose={onClose}>
            {shown && (
                <Group
                    padded
                    footer={
                        explanations[
                            shown.token === REDACTED && shown.finding.action !== 'redact'
                                ? 'block'
                                : shown.finding.action
                        ]
                    }
                >
                    <FindingLabel finding={shown.finding} />
                    {shown.token === REDACTED ? <Text color="secondary">{notKept}</Text> : <Original {...shown} />}
                </Group>
            )}
        </Sheet>
    );
}

function Original({ messageId, token, finding }: TappedToken): ReactElement {
    const query = useQuery({
        queryKey: ['originals', messageId],
        queryFn: ({ signal }) => gateway.get<Originals>(`/messages/${messageId}/originals`, { signal }),
        gcTime: 0,
    });
    return (
        <Loaded query={query} compact>
            {({ originals }) => {
                const original = originals[finding.placeholder ?? token];
                if (original === undefined) return <Text color="secondary">{strings.chat.token.expired}</Text>;
                return (
                    <Text selectable variant="heading">
                        {original}
                    </Text>
                );
            }}
        </Loaded>
    );
}
