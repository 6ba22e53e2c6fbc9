/** Stands in for expo-secure-store, with its rules for keys and the size that a keychain is sure to accept. */
export const entries = new Map<string, string>();

export async function setItemAsync(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large for the keychain');
    entries.set(key, value);
}

export async function getItemAsync(key: string): Promise<string | null> {
    return entries.get(key) ?? null;
}

export async function deleteItemAsync(key: string): Promise<void> {
    entries.delete(key);
}
