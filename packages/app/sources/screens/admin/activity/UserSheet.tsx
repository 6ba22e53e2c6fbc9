import type { Page, User } from '@gateway/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ChoiceRow, Field, Group, Loaded, Sheet } from '@/components';
import { gateway } from '@/gateway/client';
import { useDebounced } from '@/hooks/useDebounced';
import { strings } from '@/strings';

interface UserSheetProps {
    visible: boolean;
    userId: string | undefined;
    onChoose: (user: User | undefined) => void;
    onClose: () => void;
}

export function UserSheet({ visible, userId, onChoose, onClose }: UserSheetProps): ReactElement {
    const { activity } = strings;
    const [search, setSearch] = useState('');
    const q = useDebounced(search.trim(), 200) || undefined;
    const users = useQuery({
        queryKey: ['feedUsers', q],
        queryFn: ({ signal }) => gateway.get<Page<User>>('/users', { params: { q, limit: 20 }, signal }),
        enabled: visible,
        placeholderData: keepPreviousData,
    });
    return (
        <Sheet visible={visible} title={activity.user} onClose={onClose} background="grouped">
            <Group padded>
                <Field
                    label={activity.searchUsers}
                    value={search}
                    onChangeText={setSearch}
                    maxLength={200}
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            </Group>
            <Loaded query={users} compact>
                {({ items, nextCursor }) => (
                    <Group
                        role="radiogroup"
                        footer={nextCursor ? activity.moreUsers : items.length === 0 ? activity.noUsers : undefined}
                    >
                        <ChoiceRow title={activity.allUsers} selected={!userId} onPress={() => onChoose(undefined)} />
                        {items.map((user) => (
                            <ChoiceRow
                                key={user.id}
                                title={user.email}
                                selected={user.id === userId}
                                onPress={() => onChoose(user)}
                            />
                        ))}
                    </Group>
                )}
            </Loaded>
        </Sheet>
    );
}
