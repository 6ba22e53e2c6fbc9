// Runs every test, installing what each needs. `npm test -- unit e2e` runs only the parts named.
import { buildServer } from './lib/buildServer.mjs';
import { buildWeb, EXPO, WORKERS } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';
import { startPostgres } from './lib/postgresServer.mjs';
import { run } from './lib/run.mjs';
import { installBrowser, installServers, TOOLS_DIR } from './lib/testTools.mjs';

const PARTS = {
    unit() {
        run('vitest', ['run'], { env: { TEST_DATABASE_URL: '' } });
    },
    async postgres() {
        if (!installServers()) {
            const need = 'it needs PostgreSQL, pgvector and SeaweedFS: install micromamba, or set TEST_TOOLS_DIR';
            if (process.env.CI) throw new Error(`The "postgres" part can't run; ${need}`);
            return `NOT RUN, as ${need}`;
        }
        const server = await startPostgres(['fsync=off']);
        run('vitest', ['run', '--project', 'server'], {
            env: { TEST_DATABASE_URL: server.url, TEST_TOOLS_DIR: TOOLS_DIR },
        });
        server.stop();
    },
    phone() {
        run('jest', ['--maxWorkers', WORKERS], EXPO);
        run('npm', ['run', 'export:native', '--', '--no-minify', '--max-workers', WORKERS], EXPO);
    },
    e2e() {
        installBrowser();
        buildWeb();
        run('playwright', ['test']);
    },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!names.every((name) => Object.hasOwn(PARTS, name))) {
    console.error(`The parts are: ${Object.keys(PARTS).join(', ')}`);
    process.exit(1);
}
process.on('SIGINT', () => process.exit(130));
install();
await buildServer();
const outcomes = [];
for (const name of names) {
    console.log(`\n== ${name} ==`);
    const startedAt = Date.now();
    outcomes.push(`${name}: ${(await PARTS[name]()) ?? `passed in ${Math.round((Date.now() - startedAt) / 1_000)} s`}`);
}
console.log(`\n${outcomes.join('\n')}`);
