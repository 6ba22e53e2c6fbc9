import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { useSessionStore } from '@/state/sessionStore';
import { parseStored } from './parseStored';

const PREFIX = 'cache/';

const prefixOf = (userId: string): string => `${PREFIX}${encodeURIComponent(userId)}/`;

function keyOf(name: string): string | null {
    const { session } = useSessionStore.getState();
    return session && prefixOf(session.user.id) + name;
}

/** The name under which a conversation's messages are cached. */
export const messagesCacheName = (conversationId: string): string => `messages/${conversationId}`;

/** The signed-in user's offline copy. It is not encrypted: give it masked text only. */
export const maskedCache = {
    async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
        const key = keyOf(name);
        return key === null ? null : parseStored(await AsyncStorage.getItem(key).catch(() => null), schema);
    },

    /** A full disk costs only the offline copy, so it doesn't fail the caller. */
    async write(name: string, value: unknown): Promise<void> {
        const key = keyOf(name);
        if (key !== null) await AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined);
    },

    async remove(name: string): Promise<void> {
        const key = keyOf(name);
        if (key !== null) await AsyncStorage.removeItem(key);
    },

    /** Removes every user's copy, except that of `keptUserId`. */
    async wipe(keptUserId?: string): Promise<void> {
        const isKept = (key: string): boolean => keptUserId !== undefined && key.startsWith(prefixOf(keptUserId));
        const keys = await AsyncStorage.getAllKeys();
        await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX) && !isKept(key)));
    },
};
