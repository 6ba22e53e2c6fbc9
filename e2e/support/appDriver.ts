import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import type { Role } from '@gateway/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { ApiClient } from '../../packages/server/testing/apiClient';

export interface SignInOptions {
    role?: Role;
    groups?: string[];
    /** A new user, unless this names one. */
    email?: string;
    /** The address to open, under /app. */
    path?: string;
}

/** Does in a page what every screen's tests need. */
export class AppDriver {
    readonly drawer: Locator;

    constructor(
        readonly page: Page,
        readonly url: string,
    ) {
        this.drawer = page.getByRole('navigation', { name: 'Menu' });
    }

    async open(path = ''): Promise<void> {
        await this.page.goto(`${this.url}/app${path}`);
        await this.page.getByRole('heading', { level: 1 }).first().waitFor();
    }

    /** Gives the tab a session without opening the app, and returns that user's API client. */
    async addSession({ role = 'member', groups = ['Sales'], email }: SignInOptions = {}): Promise<ApiClient> {
        const user = { role, groups, email: email ?? `${role}-${randomUUID().slice(0, 8)}@demo.example` };
        const session = await new ApiClient(this.url).json('POST', '/auth/stand-in', user);
        await this.page.goto(`${this.url}/health/ready`);
        await this.page.evaluate((json) => sessionStorage.setItem('session', json), JSON.stringify(session));
        return new ApiClient(this.url, session.token, session.user.id);
    }

    /** Opens the app signed in, skipping the identity provider. */
    async signIn(options: SignInOptions = {}): Promise<ApiClient> {
        const client = await this.addSession(options);
        await this.open(options.path);
        return client;
    }

    /** From the sign-in screen, through the demo's identity provider. */
    async signInWithSso(role: Role = 'member'): Promise<ApiClient> {
        await expect(this.page.getByLabel('Organisation domain')).toHaveValue('demo.example');
        await this.page.getByRole('button', { name: 'Continue with SSO' }).click();
        await this.page.getByRole('button', { name: `Continue as ${role}` }).click();
        await this.page.getByRole('navigation', { name: 'Menu', includeHidden: true }).waitFor({ state: 'attached' });
        const session = JSON.parse(await this.page.evaluate(() => sessionStorage.getItem('session') ?? ''));
        return new ApiClient(this.url, session.token, session.user.id);
    }

    async openDrawer(): Promise<Locator> {
        if (!(await this.drawer.isVisible())) await this.page.getByRole('button', { name: 'Open menu' }).click();
        await expect(this.drawer).toBeInViewport({ ratio: 1 });
        return this.drawer;
    }

    /** All that the app keeps in the browser: what outlives the tab, and what doesn't. */
    storedData(): Promise<{ disk: string; tab: string }> {
        return this.page.evaluate(() => ({ disk: JSON.stringify(localStorage), tab: JSON.stringify(sessionStorage) }));
    }

    async expectAccessible(): Promise<void> {
        const { violations } = await new AxeBuilder({ page: this.page }).analyze();
        const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
        expect(serious).toEqual([]);
    }
}
