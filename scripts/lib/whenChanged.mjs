import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const GENERATED = new Set(['node_modules', '.expo', 'ios', 'android']);

function filesUnder(path) {
    if (!statSync(path).isDirectory()) return [path];
    return readdirSync(path)
        .filter((name) => !GENERATED.has(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `step` unless `stamp` records that it last ran on the same `inputs`. */
export function whenChanged(inputs, stamp, step) {
    const hash = createHash('sha256');
    for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) hash.update(readFileSync(file));
    const fingerprint = hash.digest('hex');
    const stampPath = join(ROOT, stamp);
    if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === fingerprint) return;
    step();
    writeFileSync(stampPath, fingerprint);
}
