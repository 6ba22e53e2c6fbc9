import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { Cipher } from '@/storage/cipher';

const cipher = new Cipher(randomBytes(32));

test('any text comes back as it was, and no IV repeats', () => {
    const text = 'nul \u0000 and a lone \ud83d';
    const sealed = Array.from({ length: 2_000 }, () => cipher.seal(text, 'row 1'));
    expect(new Set(sealed.map((bytes) => cipher.open(bytes, 'row 1')))).toEqual(new Set([text]));
    expect(new Set(sealed.map((bytes) => bytes.toString('hex', 1, 13))).size).toBe(2_000);
});

test("a value doesn't open in another row, under another key or once changed", () => {
    const sealed = cipher.seal('Jane Roe', 'row 1');
    expect(() => cipher.open(sealed, 'row 2')).toThrow();
    expect(() => new Cipher(randomBytes(32)).open(sealed, 'row 1')).toThrow();
    sealed[15] ^= 1;
    expect(() => cipher.open(sealed, 'row 1')).toThrow();
});
