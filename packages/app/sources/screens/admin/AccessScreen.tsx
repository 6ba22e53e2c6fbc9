import type { Access } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Banner, Group, Loaded, Row, Screen } from '@/components';
import { toast } from '@/dialogs/toast';
import { SaveBar } from '@/forms/SaveBar';
import { gateway } from '@/gateway/client';
import { useGroups } from '@/gateway/groups';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { groupsAfter, type Kind, type Tick, updateOf, withTick } from './access/grants';
import { Matrix, type MatrixRow } from './access/Matrix';
import { refreshAccess, useAccess } from './adminQueries';

function rowsOf({ models, connections }: Access, ticks: Tick[]): Record<Kind, MatrixRow[]> {
    return {
        models: models.map((model) => ({
            id: model.id,
            name: model.displayName,
            note: model.enabled ? model.provider : strings.admin.disabled,
            groupIds: groupsAfter(ticks, 'models', model),
        })),
        connections: connections.map((it) => ({
            id: it.id,
            name: it.name,
            groupIds: groupsAfter(ticks, 'connections', it),
        })),
    };
}

export function AccessScreen({ navigation }: ScreenProps<'Access'>): ReactElement {
    const words = strings.admin.access;
    const access = useAccess();
    const groupsQuery = useGroups();
    const [ticks, setTicks] = useState<Tick[]>([]);
    useDiscardGuard(ticks.length > 0);
    const save = useAction(async () => {
        // Read again, so that a cell which another admin has changed since isn't put back.
        await gateway.put('/access', updateOf(ticks, await gateway.get<Access>('/access')));
        await refreshAccess();
        setTicks((latest) => latest.filter((tick) => !ticks.includes(tick)));
        toast(words.saved);
    });

    function matrix(kind: Kind, rows: MatrixRow[], onOpen: (id: string) => void): ReactElement | false {
        const onTick = (id: string, groupId: string, isGranted: boolean): void => {
            if (!save.isBusy) setTicks((earlier) => withTick(earlier, { kind, id, groupId, isGranted }));
        };
        return (
            rows.length > 0 && (
                <Loaded query={groupsQuery} compact>
                    {(groups) => <Matrix rows={rows} groups={groups} onOpen={onOpen} onTick={onTick} />}
                </Loaded>
            )
        );
    }

    const note = ticks.length > 0 ? strings.policies.unsaved(ticks.length) : undefined;
    return (
        <Loaded query={access}>
            {(saved) => {
                const { models, connections } = rowsOf(saved, ticks);
                const ungranted = Object.values(rowsOf(saved, []))
                    .flat()
                    .filter(({ groupIds }) => groupIds.length === 0);
                return (
                    <Screen
                        footer={
                            <SaveBar onSave={save.run} busy={save.isBusy} disabled={ticks.length === 0} note={note} />
                        }
                    >
                        {groupsQuery.data?.length === 0 && <Banner message={words.noGroups} />}
                        {ungranted.length > 0 && (
                            <Banner tone="warning" message={words.ungranted(ungranted.map(({ name }) => name))} />
                        )}
                        <Group title={words.models} footer={models.length > 0 ? words.modelsNote : undefined}>
                            {matrix('models', models, (modelId) => navigation.navigate('ModelEditor', { modelId }))}
                            <Row
                                icon="add-circle-outline"
                                title={words.addModel}
                                onPress={() => navigation.navigate('ModelEditor')}
                            />
                        </Group>
                        <Group title={words.connections} footer={words.connectionsNote}>
                            {matrix('connections', connections, (connectionId) =>
                                navigation.navigate('ConnectionEditor', { connectionId }),
                            )}
                            <Row
                                icon="add-circle-outline"
                                title={strings.admin.connections.add}
                                onPress={() => navigation.navigate('ConnectionEditor')}
                            />
                        </Group>
                    </Screen>
                );
            }}
        </Loaded>
    );
}
