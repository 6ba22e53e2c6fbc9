import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/findChromium.mjs';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    outputDir: process.env.TEST_RESULTS_DIR ?? 'test-results',
    // Each worker runs a gateway and a browser of its own.
    workers: '50%',
    forbidOnly: Boolean(process.env.CI),
    // Only a failing test waits this long, so they allow for a slow machine that is busy indexing.
    timeout: 150_000,
    expect: { timeout: 40_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        actionTimeout: 40_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
});
