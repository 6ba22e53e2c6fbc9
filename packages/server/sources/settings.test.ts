import { expect, test } from 'vitest';
import { describeError } from '@/log';
import { readSettings } from '@/settings';

test.each([
    [{ GATEWAY_PORT: 'eighty' }, 'GATEWAY_PORT must be a whole number from 0 to 65535'],
    [{ GATEWAY_MASTER_KEY: 'short' }, 'GATEWAY_MASTER_KEY must be 32 bytes in base64'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must start with postgres://'],
    [{ GATEWAY_HOST: '0.0.0.0' }, 'loopback only'],
])('%j stops the start with what to change', (environment, advice) => {
    expect(() => readSettings(environment)).toThrow(advice);
});

test("a logged error keeps its place and drops its message, and its cause's", () => {
    const error = new Error('Failed query\n    at Jane Roe', { cause: new SyntaxError('"Jane" is not JSON') });
    const logged = JSON.stringify(describeError(error));
    expect(logged).toContain('settings.test.ts');
    expect(logged).not.toContain('Jane');
});
