import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { buildServer } from '../../../scripts/lib/buildServer.mjs';

export default async function setup() {
    await buildServer();
    if (process.env.TEST_DATABASE_URL) return;
    // Making an embedded database takes seconds, so the test files copy one.
    const folder = mkdtempSync(join(tmpdir(), 'gateway-empty-'));
    await (await PGlite.create(folder)).close();
    process.env.TEST_EMPTY_DATABASE = folder;
    return () => rmSync(folder, { recursive: true, force: true });
}
