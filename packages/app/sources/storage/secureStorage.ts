import * as SecureStore from 'expo-secure-store';
import { chunkedStorage, type TextStorage } from './chunkedStorage';

// "This device only" keeps the values out of backups and off a user's next phone.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: TextStorage = chunkedStorage({
    read: (key) => SecureStore.getItemAsync(key, options),
    write: (key, value) => SecureStore.setItemAsync(key, value, options),
    remove: (key) => SecureStore.deleteItemAsync(key, options),
});
