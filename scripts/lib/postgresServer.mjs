import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort.mjs';
import { TOOLS_DIR } from './testTools.mjs';

const NOBODY = 65_534;

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. `settings` are its own, as in `fsync=off`. */
export async function startPostgres(/** @type {string[]} */ settings = []) {
    const folder = mkdtempSync(join(tmpdir(), 'gateway-postgres-'));
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
    if (user) chownSync(folder, NOBODY, NOBODY);
    const call = (name, ...args) =>
        execFileSync(join(TOOLS_DIR, 'bin', name), ['-D', folder, ...args], {
            ...user,
            cwd: folder,
            stdio: ['ignore', 'ignore', 'inherit'],
        });

    const port = await freePort();
    const options = [
        `port=${port}`,
        'listen_addresses=127.0.0.1',
        `unix_socket_directories=${folder}`,
        'max_connections=300',
        ...settings,
    ];
    const startArgs = ['-w', '-l', join(folder, 'log'), '-o', options.map((option) => `-c ${option}`).join(' ')];
    call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    call('pg_ctl', 'start', ...startArgs);

    function stop() {
        process.off('exit', stop);
        call('pg_ctl', 'stop', '-m', 'immediate');
        rmSync(folder, { recursive: true, force: true });
    }
    process.on('exit', stop);
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        pid: () => Number.parseInt(readFileSync(join(folder, 'postmaster.pid'), 'utf8'), 10),
        crashAndRestart: () => void call('pg_ctl', 'restart', '-m', 'immediate', ...startArgs),
        stop,
    };
}
