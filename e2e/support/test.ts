import { test as base, expect } from '@playwright/test';
import type { ApiClient } from '../../packages/server/testing/apiClient';
import type { RecordingProvider } from '../../packages/server/testing/recordingProvider';
import { AppDriver } from './appDriver';
import { type BuiltGateway, startBuiltGateway } from './builtGateway';

export { expect };

interface Fixtures {
    app: AppDriver;
    admin: ApiClient;
    /** The model `recorded`, and the receiver of pushes. */
    provider: RecordingProvider;
    /** Every toast shown so far. One lasts two seconds, which a slow machine can spend between two looks. */
    toasts: string[];
    freshState: undefined;
    conduct: undefined;
}

const DEFAULT_POLICY = { PII: 'mask', PHI: 'warn', PCI: 'block', SECRET: 'mask', IP: 'warn' } as const;

export const test = base.extend<Fixtures, { gateway: BuiltGateway }>({
    gateway: [
        // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
        async ({}, use) => {
            const gateway = await startBuiltGateway();
            try {
                await use(await gateway.connect());
            } finally {
                await gateway.stop();
            }
        },
        { scope: 'worker', timeout: 180_000 },
    ],
    baseURL: ({ gateway }, use) => use(gateway.url),
    app: ({ page, gateway }, use) => use(new AppDriver(page, gateway.url)),
    admin: ({ gateway }, use) => use(gateway.admin),
    provider: ({ gateway }, use) => use(gateway.provider),

    toasts: [
        async ({ context }, use) => {
            const toasts: string[] = [];
            await context.exposeFunction('reportToast', (text: string) => toasts.push(text));
            await context.addInitScript(`{
                let last;
                new MutationObserver(() => {
                    const text = document.querySelector('[data-testid=toast]')?.textContent;
                    if (text && text !== last) reportToast(text);
                    last = text;
                }).observe(document, { subtree: true, childList: true, characterData: true });
            }`);
            await use(toasts);
        },
        { auto: true },
    ],

    freshState: [
        async ({ gateway }, use) => {
            await gateway.setPolicy(DEFAULT_POLICY);
            gateway.provider.reset();
            await use(undefined);
        },
        { auto: true },
    ],

    // In every test the app must call no host but its gateway, break no content security rule, and throw nothing.
    conduct: [
        async ({ context, gateway }, use) => {
            const faults: string[] = [];
            context.on('request', (request) => {
                const { protocol, origin } = new URL(request.url());
                if (protocol !== 'data:' && origin !== gateway.url) faults.push(`Called ${request.url()}`);
            });
            context.on('weberror', (error) => faults.push(`Threw ${error.error().stack}`));
            await context.exposeFunction('reportViolation', (fault: string) => faults.push(fault));
            await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
                reportViolation('Broke ' + event.violatedDirective + ' with ' + event.blockedURI))`);
            await use(undefined);
            expect(faults).toEqual([]);
        },
        { auto: true },
    ],
});
