import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command with its output showing, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env = {} } = {}) {
    const PATH = `${join(ROOT, 'node_modules/.bin')}${delimiter}${process.env.PATH}`;
    const { status, error } = spawnSync(command, args, {
        cwd,
        env: { ...process.env, PATH, ...env },
        stdio: 'inherit',
        shell: process.platform === 'win32',
    });
    if (status === 0) return;
    console.error(`"${[command, ...args].join(' ')}" failed${error ? `: ${error.message}` : ''}`);
    process.exit(status ?? 1);
}
