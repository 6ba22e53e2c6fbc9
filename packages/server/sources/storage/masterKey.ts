import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '@/settings';

/** The configured key or, for the demo, one generated into the data folder. */
export function loadMasterKey({ masterKey, dataDir }: Settings): Buffer {
    if (masterKey) return Buffer.from(masterKey, 'base64');
    const path = join(dataDir, 'master.key');
    if (!existsSync(path)) {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 });
        writeFileSync(path, randomBytes(32).toString('base64'), { mode: 0o600, flag: 'wx', flush: true });
    }
    return Buffer.from(readFileSync(path, 'utf8'), 'base64');
}
