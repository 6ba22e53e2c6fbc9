import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const SOURCES = join(ROOT, 'packages/server/sources');

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

/** Our own packages go into the bundles. Libraries stay outside, so an installed gateway has only the root's. */
const keepLibrariesOutside = {
    name: 'keep-libraries-outside',
    setup(build) {
        build.onResolve({ filter: /^[\w@]/ }, ({ path, kind }) => {
            if (kind === 'entry-point' || /^@(gateway)?\//.test(path)) return undefined;
            const [name] = path.match(/^(@[^/]+\/)?[^/]+/);
            if (path.startsWith('node:') || name in dependencies) return { external: true };
            return { errors: [{ text: `Add ${name} to the dependencies in the root package.json` }] };
        });
    },
};

/**
 * Bundles the command and each `*Worker.ts` into dist/. It takes under a second, so it always runs.
 * `prune` removes the chunks of earlier builds, which a gateway that is still running may need.
 */
export async function buildServer({ prune = false } = {}) {
    const { build } = await import('esbuild');
    const workers = readdirSync(SOURCES, { recursive: true }).filter((path) => path.endsWith('Worker.ts'));
    const { outputFiles } = await build({
        entryPoints: [...workers, 'cli.ts'].map((path) => join(SOURCES, path)),
        absWorkingDir: ROOT,
        outdir: 'dist',
        entryNames: '[name]',
        bundle: true,
        // So that an organisation never loads the demo or the embedded database.
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        define: { BUNDLED: 'true' },
        plugins: [keepLibrariesOutside],
        write: false,
    });
    mkdirSync(join(ROOT, 'dist'), { recursive: true });
    for (const name of prune ? readdirSync(join(ROOT, 'dist')) : []) {
        if (name.endsWith('.js')) rmSync(join(ROOT, 'dist', name));
    }
    // Renamed into place, since a running gateway may be starting a worker from it.
    for (const { path, contents } of outputFiles) {
        writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
        renameSync(`${path}.${process.pid}`, path);
    }
}
