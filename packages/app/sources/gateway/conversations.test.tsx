import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { maskedCache, messagesCacheName } from '@/storage/maskedCache';
import { signInAs } from '@/testing/renderScreen';
import { standIn } from '@/testing/standInGateway';
import { invalidateConversations, readCachedConversations, useConversations } from './conversations';
import { queryClient } from './queryClient';

const idOf = (day: number) => `7d1f7c52-3c0e-4a55-8f0b-5a4e1d9b2c0${day}`;
const chatOn = (day: number) => ({
    id: idOf(day),
    title: `Jane ${day}`,
    maskedTitle: `[PERSON_1] ${day}`,
    modelId: null,
    assistantId: null,
    useCompanyData: false,
    updatedAt: `2026-03-0${day}T09:00:00.000Z`,
});
const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const cachedMessages = (day: number) => maskedCache.read(messagesCacheName(idOf(day)), z.string());

beforeEach(() => signInAs());

test('the offline copy is masked, loses what was deleted elsewhere, and keeps older pages', async () => {
    standIn.on({ 'GET /conversations': { items: [4, 3, 2, 1].map(chatOn), nextCursor: null } });
    const { result } = renderHook(() => useConversations(), { wrapper });
    await waitFor(() => expect(result.current.data).toHaveLength(4));
    for (const day of [3, 1]) await maskedCache.write(messagesCacheName(idOf(day)), 'history');

    standIn.on({ 'GET /conversations': { items: [4, 2].map(chatOn), nextCursor: 'more' } });
    await act(invalidateConversations);
    standIn.isReachable = false;
    await act(invalidateConversations);

    await waitFor(() =>
        expect(result.current.data?.map(({ title }) => title)).toEqual([
            '[PERSON_1] 4',
            '[PERSON_1] 2',
            '[PERSON_1] 1',
        ]),
    );
    expect([await cachedMessages(3), await cachedMessages(1)]).toEqual([null, 'history']);
    await act(() => signInAs({ id: 'user-2' }));
    expect(await readCachedConversations()).toEqual([]);
});

test("full storage gives up other conversations' messages, and keeps the list", async () => {
    await maskedCache.write('conversations', [chatOn(1)]);
    await maskedCache.write(messagesCacheName(idOf(1)), 'older');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));

    await maskedCache.write(messagesCacheName(idOf(2)), 'newer');

    expect([await cachedMessages(1), await cachedMessages(2)]).toEqual([null, 'newer']);
    expect(await readCachedConversations()).toHaveLength(1);
});
