// Runs the demo, restarting the server and reloading the page when their sources change.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './lib/buildServer.mjs';
import { EXPO } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';
import { ROOT } from './lib/run.mjs';

const WEB_DIR = join(ROOT, '.cache/dev-web');
const SETTLE_MS = 150;
let server;

async function restartServer() {
    await buildServer();
    if (server?.kill()) await once(server, 'exit');
    server = spawn(process.execPath, [join(ROOT, 'dist/cli.js')], {
        stdio: 'inherit',
        env: { ...process.env, GATEWAY_WEB_DIR: WEB_DIR },
    });
}

async function exportWeb() {
    const draft = `${WEB_DIR}.new`;
    const args = [
        join(ROOT, 'node_modules/expo/bin/cli'),
        'export',
        '--platform',
        'web',
        '--no-minify',
        '--output-dir',
        draft,
    ];
    const [status] = await once(
        spawn(process.execPath, args, { cwd: EXPO.cwd, env: { ...process.env, ...EXPO.env }, stdio: 'inherit' }),
        'exit',
    );
    if (status !== 0) return;
    const build = String(Date.now());
    const reloadOnNewBuild = `const now = await fetch('/app/build.txt').catch(() => {}); if (now?.ok && (await now.text()) !== '${build}') location.reload();`;
    writeFileSync(join(draft, 'reload.js'), `setInterval(async () => { ${reloadOnNewBuild} }, 1000);`);
    appendFileSync(join(draft, 'index.html'), '<script src="/app/reload.js"></script>');
    cpSync(draft, WEB_DIR, { recursive: true });
    writeFileSync(join(WEB_DIR, 'build.txt'), build);
}

/** Runs `task` now and after each burst of changes, one run at a time. */
function onChange(packages, task) {
    let runs = Promise.resolve();
    let timer;
    const runNext = () => {
        runs = runs.then(task).catch((error) => console.error(error.message));
    };
    for (const name of packages) {
        watch(join(ROOT, 'packages', name, 'sources'), { recursive: true }, () => {
            clearTimeout(timer);
            timer = setTimeout(runNext, SETTLE_MS);
        });
    }
    runNext();
    return runs;
}

install();
await onChange(['app', 'contract'], exportWeb);
await onChange(['server', 'guard', 'contract'], restartServer);
