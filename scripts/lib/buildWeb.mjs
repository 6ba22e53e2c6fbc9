import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';
import { whenChanged } from './whenChanged.mjs';

export const EXPO = { cwd: join(ROOT, 'packages/app'), env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } };

/** Metro and Jest leave a core idle unless told, which on two cores doubles their time. */
export const WORKERS = String(Math.min(availableParallelism(), 6));

/** Exports the app's web build into dist/web, unless GATEWAY_WEB_DIR names one made elsewhere. */
export function buildWeb() {
    if (process.env.GATEWAY_WEB_DIR) return;
    whenChanged(['package-lock.json', 'packages/app', 'packages/contract'], 'dist/web/.built', () => {
        console.log('Building the web app…');
        run(
            'expo',
            ['export', '--platform', 'web', '--max-workers', WORKERS, '--output-dir', join(ROOT, 'dist/web')],
            EXPO,
        );
    });
}
