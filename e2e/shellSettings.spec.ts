import { ApiClient } from '../packages/server/testing/apiClient';
import { expect, test } from './support/test';

const [WHITE, BLACK, DARK_SURFACE] = ['rgb(255, 255, 255)', 'rgb(0, 0, 0)', 'rgb(33, 33, 33)'];

test('acceptance 12: with the theme on System, the app turns dark when the device does', async ({ app, page }) => {
    await app.signIn({ path: '/settings' });
    const heading = page.getByRole('heading', { name: 'Settings' });
    await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
    await expect(heading).toHaveCSS('color', BLACK);
    await app.expectAccessible();

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(heading).toHaveCSS('color', WHITE);
    await expect(page.locator('html')).toHaveCSS('background-color', DARK_SURFACE);
    await app.expectAccessible();
    await page.emulateMedia({ colorScheme: 'light' });
    await expect(heading).toHaveCSS('color', BLACK);
});

test('a chosen theme overrides the device, and is painted before the app loads', async ({ app, page }) => {
    const me = await app.signIn({ path: '/settings' });
    const savedTheme = async () => (await me.json('GET', '/me')).theme;
    const heading = page.getByRole('heading', { name: 'Settings' });
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(heading).toHaveCSS('color', WHITE);
    await page.getByRole('radio', { name: 'Light' }).press('Space');
    await expect(heading).toHaveCSS('color', BLACK);
    await expect.poll(savedTheme).toBe('light');
    await page.reload();
    await expect(heading).toHaveCSS('color', BLACK);

    await page.emulateMedia({ colorScheme: 'light' });
    await page.getByRole('radio', { name: 'Dark' }).click();
    await expect(heading).toHaveCSS('color', WHITE);
    await expect.poll(savedTheme).toBe('dark');

    await page.route('**/_expo/**', (route) => route.abort());
    await page.reload();
    await expect(page.locator('html')).toHaveCSS('background-color', DARK_SURFACE);
});

test('an API key is shown once, and works until it is revoked', async ({ app, page, gateway, toasts }) => {
    await app.signIn({ path: '/settings' });
    await page.getByRole('button', { name: 'Create a key' }).click();
    await page.getByLabel('Key name').fill('Editor');
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    const key = await page.getByTestId('api-key').innerText();
    const tool = new ApiClient(gateway.url, key);
    expect((await tool.attempt('GET', '/v1/models')).status).toBe(200);
    await app.expectAccessible();

    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(page.getByText(key)).toHaveCount(0);
    expect(JSON.stringify(await app.storedData())).not.toContain(key);

    await page.getByRole('button', { name: 'Revoke Editor' }).click();
    await app.expectAccessible();
    await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
    await expect.poll(() => toasts).toContain('Key revoked');
    expect((await tool.attempt('GET', '/v1/models')).status).toBe(401);
});

test('signing out ends the session, and wipes the drafts and the offline copy', async ({ app, page }) => {
    const me = await app.addSession({ email: 'departing@demo.example' });
    await me.chat('Plan the audit');
    await app.open();
    await page.getByRole('main').getByRole('textbox').fill('An unsent thought');
    await expect
        .poll(() => app.storedData())
        .toEqual({
            disk: expect.stringContaining('Plan the audit'),
            tab: expect.stringContaining('An unsent thought'),
        });
    await (await app.openDrawer()).getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByRole('main').getByText('departing@demo.example')).toBeVisible();

    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('button', { name: 'Continue with SSO' })).toBeVisible();
    await expect(page.getByText('Your session has expired')).toHaveCount(0);
    await expect(page).toHaveURL('/app');
    await expect.poll(() => app.storedData()).toEqual({ disk: '{}', tab: '{}' });
    await expect.poll(async () => (await me.attempt('GET', '/me')).status).toBe(401);
});
