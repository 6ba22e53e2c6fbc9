import { createCipheriv, createDecipheriv, createSecretKey, hkdfSync, type KeyObject, randomBytes } from 'node:crypto';

const KEY_ID = 1;
const IV_END = 13;
const TAG_BYTES = 16;

/**
 * AES-256-GCM over JSON, which keeps NULs and lone surrogates intact. The layout is key id, IV, ciphertext, tag.
 * `identity` names the row and column, as in `files.name:<id>`, so that a value can't be moved to another row.
 */
export class Cipher {
    private readonly key: KeyObject;
    private random = Buffer.alloc(0);

    constructor(private readonly masterKey: Buffer) {
        this.key = createSecretKey(this.deriveKey('encryption'));
    }

    /** An independent 32-byte key for another purpose, such as signing sessions. */
    deriveKey(purpose: string): Buffer {
        return Buffer.from(hkdfSync('sha256', this.masterKey, '', purpose, 32));
    }

    seal(value: unknown, identity: string): Buffer {
        const header = this.takeRandom(IV_END);
        header[0] = KEY_ID;
        const cipher = createCipheriv('aes-256-gcm', this.key, header.subarray(1));
        cipher.setAAD(Buffer.from(identity));
        return Buffer.concat([header, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()]);
    }

    open<Value = string>(sealed: Uint8Array, identity: string): Value {
        if (sealed[0] !== KEY_ID) throw new Error('Sealed with an unknown key');
        const decipher = createDecipheriv('aes-256-gcm', this.key, sealed.subarray(1, IV_END), {
            authTagLength: TAG_BYTES,
        });
        decipher.setAAD(Buffer.from(identity));
        decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = decipher.update(sealed.subarray(IV_END, -TAG_BYTES));
        decipher.final();
        return JSON.parse(plain.toString());
    }

    /** Drawn in bulk, since each draw costs about as much as sealing a short value. No byte is given out twice. */
    private takeRandom(bytes: number): Buffer {
        if (this.random.length < bytes) this.random = randomBytes(4_096);
        const taken = this.random.subarray(0, bytes);
        this.random = this.random.subarray(bytes);
        return taken;
    }
}
