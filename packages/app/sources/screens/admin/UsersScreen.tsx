import type { Page, User } from '@gateway/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button, EmptyState, Field, Group, Loaded, Row, Screen, SwitchRow } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { VERBATIM } from '@/forms/verbatim';
import { gateway } from '@/gateway/client';
import { groupNames, useGroups } from '@/gateway/groups';
import { queryClient } from '@/gateway/queryClient';
import { useAction } from '@/hooks/useAction';
import { useDebounced } from '@/hooks/useDebounced';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { formatMoment } from './activity/formatMoment';

export function UsersScreen(): ReactElement {
    const words = strings.admin.users;
    const [search, setSearch] = useState('');
    const q = useDebounced(search.trim(), 200) || undefined;
    const users = useInfiniteQuery({
        queryKey: ['users', q],
        queryFn: ({ pageParam: cursor, signal }) =>
            gateway.get<Page<User>>('/users', { params: { q, cursor }, signal }),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        placeholderData: keepPreviousData,
    });
    const more = useAction(() => users.fetchNextPage({ throwOnError: true }));
    return (
        <Screen>
            <Group padded footer={words.note}>
                <Field
                    label={words.search}
                    value={search}
                    onChangeText={setSearch}
                    maxLength={200}
                    inputMode="email"
                    {...VERBATIM}
                />
            </Group>
            <Loaded query={users} compact>
                {({ pages }) => {
                    const items = pages.flatMap((page) => page.items);
                    if (items.length === 0) return <EmptyState compact icon="search-outline" title={words.none} />;
                    return (
                        <Group>
                            {items.map((user) => (
                                <UserRow key={user.id} user={user} />
                            ))}
                        </Group>
                    );
                }}
            </Loaded>
            {users.hasNextPage && (
                <Button variant="secondary" label={words.more} busy={more.isBusy} onPress={() => more.run()} />
            )}
        </Screen>
    );
}

function UserRow({ user: { id, email, role, groupIds, disabled, lastSignInAt } }: { user: User }): ReactElement {
    const words = strings.admin.users;
    const isSelf = useProfile().id === id;
    const facts = [
        disabled && strings.admin.disabled,
        strings.common.roles[role],
        groupNames(useGroups().data, groupIds),
    ];
    const subtitle = `${facts.filter(Boolean).join(' · ')}\n${words.lastSignIn(formatMoment(lastSignInAt))}`;
    const enable = useAction(async (isEnabled: boolean) => {
        const question = {
            title: words.disableTitle(email),
            message: words.disableMessage,
            confirmLabel: words.disable,
        };
        if (!isEnabled && !(await dialogs.confirm({ ...question, destructive: true }))) return;
        await gateway.patch(`/users/${encodeURIComponent(id)}`, { disabled: !isEnabled });
        await queryClient.invalidateQueries({ queryKey: ['users'] });
    });
    if (isSelf) return <Row title={email} subtitle={subtitle} value={words.you} />;
    return (
        <SwitchRow title={email} subtitle={subtitle} checked={!disabled} busy={enable.isBusy} onChange={enable.run} />
    );
}
