import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { useSessionStore } from '@/state/sessionStore';
import { parseStored } from './parseStored';

const PREFIX = 'cache/';
const MESSAGES = 'messages/';

const prefixOf = (userId: string): string => `${PREFIX}${encodeURIComponent(userId)}/`;

function keyOf(name: string): string | null {
    const { session } = useSessionStore.getState();
    return session && prefixOf(session.user.id) + name;
}

async function removeWhere(isUnwanted: (key: string) => boolean): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && isUnwanted(key));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** The name under which a conversation's messages are cached. */
export const messagesCacheName = (conversationId: string): string => MESSAGES + conversationId;

/** The signed-in user's offline copy. It is not encrypted: give it masked text only. */
export const maskedCache = {
    async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
        const key = keyOf(name);
        return key === null ? null : parseStored(await AsyncStorage.getItem(key).catch(() => null), schema);
    },

    /** When storage is full, other conversations' messages make room. A failure costs only the offline copy. */
    async write(name: string, value: unknown): Promise<void> {
        const key = keyOf(name);
        if (key === null) return;
        const save = (): Promise<void> => AsyncStorage.setItem(key, JSON.stringify(value));
        await save()
            .catch(() => removeWhere((other) => other.includes(`/${MESSAGES}`)).then(save))
            .catch(() => undefined);
    },

    async remove(name: string): Promise<void> {
        const key = keyOf(name);
        if (key !== null) await AsyncStorage.removeItem(key);
    },

    /** Removes every user's copy, except that of `keptUserId`. */
    async wipe(keptUserId?: string): Promise<void> {
        const isKept = (key: string): boolean => keptUserId !== undefined && key.startsWith(prefixOf(keptUserId));
        await removeWhere((key) => !isKept(key));
    },
};
