import type { TextStorage } from './chunkedStorage';

/** A browser has no keychain, so these values last only as long as the tab. */
export const secureStorage: TextStorage = {
    read: async (key) => sessionStorage.getItem(key),
    write: async (key, value) => sessionStorage.setItem(key, value),
    remove: async (key) => sessionStorage.removeItem(key),
};
