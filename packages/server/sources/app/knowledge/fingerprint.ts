import { createHmac } from 'node:crypto';
import { perInstance, type Services } from '@/services';

const keyOf = perInstance(({ cipher }) => cipher.deriveKey('document fingerprints'));

/** A UUID (version 8) that is the same for the same parts, and says nothing about them without the master key. */
export function fingerprint(services: Services, parts: readonly string[]): string {
    const hex = createHmac('sha256', keyOf(services)).update(JSON.stringify(parts)).digest('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
