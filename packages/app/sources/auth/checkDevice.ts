import { isDevice, isRootedExperimentalAsync } from 'expo-device';
import { getTags } from 'react-native-device-info';

/** Best effort: looks for the usual traces of rooting, and for an Android build signed with the public test keys. */
export async function checkDevice(): Promise<'ready' | 'rooted'> {
    // Emulators look rooted, and developers need them.
    if (__DEV__ && !isDevice) return 'ready';
    const [hasTraces, tags] = await Promise.all([
        isRootedExperimentalAsync().catch(() => false),
        getTags().catch(() => ''),
    ]);
    return hasTraces || tags.includes('test-keys') ? 'rooted' : 'ready';
}
