import { defineConfig } from 'drizzle-kit';

export default defineConfig({
    dialect: 'postgresql',
    schema: './sources/storage/schema/index.ts',
    out: './migrations',
});
