export interface TextStorage {
    read(key: string): Promise<string | null>;
    write(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

/** At most 2,000 bytes of UTF-8, and never half a character. */
const CHUNK = /\p{ASCII}{501,2000}|.{1,500}/gsu;

/**
 * Stores long values in a keychain that may refuse entries over 2,048 bytes. A value is written to the spare one
 * of two slots before the key points at it, so an app killed midway keeps the earlier value whole.
 */
export function chunkedStorage(keychain: TextStorage): TextStorage {
    let queue: Promise<unknown> = Promise.resolve();

    function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
        const result = queue.then(work);
        queue = result.catch(() => undefined);
        return result;
    }

    async function readSlot(slot: string): Promise<string[]> {
        const chunks: string[] = [];
        for (;;) {
            const chunk = await keychain.read(`${slot}.${chunks.length}`);
            if (chunk === null) return chunks;
            chunks.push(chunk);
        }
    }

    // Last chunk first, so that an interrupted clearing leaves no gap to hide the rest behind.
    async function clearSlot(slot: string): Promise<void> {
        for (let index = (await readSlot(slot)).length - 1; index >= 0; index--) {
            await keychain.remove(`${slot}.${index}`);
        }
    }

    return {
        read: (key) =>
            inTurn(async () => {
                const slot = await keychain.read(key);
                return slot === null ? null : (await readSlot(slot)).join('');
            }),
        write: (key, value) =>
            inTurn(async () => {
                const [first, second] = [`${key}.a`, `${key}.b`];
                const [spare, used] = (await keychain.read(key)) === first ? [second, first] : [first, second];
                await clearSlot(spare);
                for (const [index, chunk] of (value.match(CHUNK) ?? []).entries()) {
                    await keychain.write(`${spare}.${index}`, chunk);
                }
                await keychain.write(key, spare);
                await clearSlot(used);
            }),
        remove: (key) =>
            inTurn(async () => {
                await keychain.remove(key);
                await clearSlot(`${key}.a`);
                await clearSlot(`${key}.b`);
            }),
    };
}
