import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunkedStorage } from './chunkedStorage';

/** Keeps UTF-8 bytes, refuses large entries, and dies after `changesLeft` changes. */
function fakeKeychain() {
    const keychain = {
        entries: new Map<string, Buffer>(),
        changesLeft: Infinity,
        read: async (key: string) => keychain.entries.get(key)?.toString() ?? null,
        async write(key: string, value: string) {
            if (keychain.changesLeft-- <= 0 || Buffer.byteLength(value) > 2048) throw new Error('Refused');
            keychain.entries.set(key, Buffer.from(value));
        },
        async remove(key: string) {
            if (keychain.changesLeft-- <= 0) throw new Error('Refused');
            keychain.entries.delete(key);
        },
    };
    return keychain;
}

const longText = fc
    .array(fc.tuple(fc.constantFrom('a', '\n', 'é', '漢', '🙂'), fc.nat(2_500)), { maxLength: 4 })
    .map((runs) => runs.map(([character, count]) => character.repeat(count)).join(''));

test('overlapping writes leave the last value, and removing it leaves nothing', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(longText, { minLength: 1, maxLength: 3 }), async (values) => {
            const keychain = fakeKeychain();
            const storage = chunkedStorage(keychain);
            await Promise.all(values.map((value) => storage.write('draft', value)));
            expect(await storage.read('draft')).toBe(values.at(-1));
            await storage.remove('draft');
            expect(keychain.entries.size).toBe(0);
        }),
        { seed: 1 },
    );
});

test('an app killed during a write keeps one whole value, and no scraps outlive its removal', async () => {
    await fc.assert(
        fc.asyncProperty(longText, longText, fc.nat(15), async (earlier, later, changes) => {
            const keychain = fakeKeychain();
            await chunkedStorage(keychain).write('draft', earlier);
            keychain.changesLeft = changes;
            await chunkedStorage(keychain)
                .write('draft', later)
                .catch(() => undefined);
            keychain.changesLeft = Infinity;

            const restarted = chunkedStorage(keychain);
            expect([earlier, later]).toContain(await restarted.read('draft'));
            await restarted.remove('draft');
            expect(keychain.entries.size).toBe(0);
        }),
        { seed: 1 },
    );
});
