import { findProgram } from './findProgram.mjs';

/** CHROMIUM_PATH, or else a Chromium on PATH. With neither, Playwright uses the one that it installed. */
export function findChromium() {
    return (
        process.env.CHROMIUM_PATH ||
        findProgram('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable')
    );
}
