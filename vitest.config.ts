import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const sourcesOf = (name: string) => ({ '@': fileURLToPath(new URL(`packages/${name}/sources`, import.meta.url)) });

export default defineConfig({
    test: {
        // The default leaves a core idle, which on two cores runs the files one by one.
        maxWorkers: '100%',
        projects: [
            {
                test: {
                    name: 'guard',
                    include: ['packages/{guard,contract}/sources/**/*.test.ts'],
                    testTimeout: 30_000,
                },
            },
            {
                resolve: { alias: sourcesOf('app') },
                test: { name: 'app', include: ['packages/app/sources/**/*.test.ts'] },
            },
            {
                resolve: { alias: sourcesOf('server') },
                test: {
                    name: 'server',
                    include: ['packages/server/{sources,testing}/**/*.test.ts'],
                    // These need real servers, which the "postgres" part of `npm test` starts.
                    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
                    globalSetup: 'packages/server/testing/globalSetup.ts',
                    testTimeout: 60_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
});
