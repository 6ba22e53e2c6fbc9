import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Set by the build, whose bundles sit in `dist/`, nearer to the root than this file. */
declare const BUNDLED: true | undefined;

export const INSTALL_ROOT = fileURLToPath(new URL(typeof BUNDLED === 'undefined' ? '../../..' : '..', import.meta.url));
export const MIGRATIONS_DIR = join(INSTALL_ROOT, 'packages/server/migrations');
export const TAGGER_DIR = join(INSTALL_ROOT, 'packages/guard/model');

/** The bundle of a `*Worker.ts` file, to run as a child process. */
export function workerEntry(name: `${string}Worker`): string {
    return join(INSTALL_ROOT, 'dist', `${name}.js`);
}

export function installedVersion(): string {
    return JSON.parse(readFileSync(join(INSTALL_ROOT, 'package.json'), 'utf8')).version;
}
