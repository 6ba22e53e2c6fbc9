import { citedTitles, writeFiles } from '../packages/server/testing/knowledgeSetup';
import { expect, test } from './support/test';

test('a model is added, granted, tested and disabled, and loses its key', async ({
    app,
    page,
    gateway,
    admin,
    provider,
}) => {
    const member = await gateway.signIn('member', ['Finance']);
    const mayUse = async () => (await member.items('/models')).some(({ id }) => id === 'ward/notes');
    const field = (name: string) => page.getByLabel(name, { exact: true });
    const save = page.getByRole('button', { name: 'Save', exact: true });
    await app.signIn({ role: 'admin', path: '/admin/access' });
    await page.getByRole('button', { name: 'Add a model' }).click();
    await save.click();
    await expect(field('Address')).toHaveAccessibleDescription('Must be an http or https address');
    await field('Name').fill('Ward notes');
    await field('Provider').fill('In-house');
    await field('ID').fill('ward/notes');
    await field('Address').fill(`${provider.url}/v1`);
    await field("The provider's name for the model").fill('notes-2');
    await field('API key').fill('ward-key');
    await save.click();

    await expect(page.getByText(/Nobody can use .*Ward notes/)).toBeVisible();
    expect(await mayUse()).toBe(false);
    await page.getByRole('checkbox', { name: 'Ward notes for Finance' }).click();
    await app.expectAccessible();
    await save.click();
    await expect.poll(mayUse).toBe(true);

    await page.getByRole('button', { name: 'Open Ward notes' }).click();
    await expect(field('API key')).toHaveValue('');
    await page.getByRole('button', { name: /Test the model/ }).click();
    await expect.poll(() => provider.calls.length).toBe(1);
    await page.getByRole('switch', { name: /Enabled/ }).click();
    await expect.poll(mayUse).toBe(false);
    await app.expectAccessible();
    await field('Address').fill(`${provider.url}/moved/v1`);
    await save.click();
    await expect(field('API key')).toHaveAccessibleDescription('Enter the key again to use it with a new address');

    await page.getByRole('button', { name: 'Remove the stored key' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Remove the stored key' })).toHaveCount(0);
    await save.click();
    await expect
        .poll(async () => (await admin.json('GET', '/access')).models)
        .toContainEqual(expect.objectContaining({ baseUrl: `${provider.url}/moved/v1`, hasKey: false }));
});

test('a disabled user is locked out at once', async ({ app, page, gateway }) => {
    const member = await gateway.signIn('member', ['Sales'], 'leaver@demo.example');
    await app.signIn({ role: 'admin', path: '/admin/users' });
    await page.getByLabel('Search by email').fill('leaver');
    await expect(page.getByRole('switch')).toHaveCount(1);
    const row = page.getByRole('switch', { name: /leaver@demo.example/ });
    await row.click();
    await page.getByRole('button', { name: 'Disable', exact: true }).click();
    await expect(row).not.toBeChecked();
    expect((await member.attempt('GET', '/me')).status).toBe(401);
    await app.expectAccessible();
});

test('a folder is connected, granted, cited, edited and disabled', async ({ app, page, gateway, toasts }) => {
    writeFiles(gateway.folder, {
        'depot/Sales/parking.txt': 'The parking fee at the Bergen depot is 40 kroner a day.',
        'depot/Sales/scan.pdf': '%PDF-1.4',
    });
    const member = await gateway.signIn();
    const cited = async () =>
        citedTitles(await member.chat('What is the parking fee at the Bergen depot?', { useCompanyData: true }));
    const save = page.getByRole('button', { name: 'Save', exact: true });
    await app.signIn({ role: 'admin', path: '/admin/connections' });
    await page.getByRole('button', { name: 'Add a connection' }).click();
    await page.getByLabel('Display name').fill('Depot share');
    await save.click();
    await expect(page.getByLabel('Folder', { exact: true })).toHaveAccessibleDescription('Required');
    await expect(page.getByText('Choose at least one group')).toBeVisible();
    await app.expectAccessible();
    await page.getByLabel('Folder', { exact: true }).fill(`${gateway.folder}/depot`);
    await page.getByLabel('Subfolder').fill('Sails');
    await page.getByRole('checkbox', { name: 'Sales' }).click();
    await save.click();
    await expect(page.getByText('There is no subfolder "Sails"')).toBeVisible();
    await page.getByLabel('Subfolder').fill('Sales');
    await save.click();

    await expect(page.getByText('scan.pdf')).toBeVisible();
    await expect(page.getByText('Ready', { exact: true }).filter({ visible: true })).toBeVisible();
    await app.expectAccessible();
    expect(await cited()).not.toContain('parking.txt');
    await page.getByRole('button', { name: 'Grant access' }).click();
    await page.getByRole('checkbox', { name: 'Depot share for Sales' }).click();
    await save.click();
    await expect.poll(() => toasts).toContain('Access saved. It applies now.');
    expect(await cited()).toContain('parking.txt');

    await page.getByRole('button', { name: 'Back' }).click();
    for (const isOpenToSales of [false, true]) {
        await page.getByRole('button', { name: /Edit settings/ }).click();
        await expect(page.getByLabel('Subfolder')).toHaveValue('Sales');
        for (const name of ['Sales', 'Finance']) await page.getByRole('checkbox', { name }).click();
        await expect(page.getByRole('checkbox', { name: 'Sales' })).toBeChecked({ checked: isOpenToSales });
        await save.click();
        await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled();
        expect((await cited()).includes('parking.txt')).toBe(isOpenToSales);
    }

    await page.getByRole('switch', { name: /Enabled/ }).click();
    await expect(page.getByRole('button', { name: 'Sync now' })).toBeDisabled();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: /Depot share/ })).toContainText(/Disabled.*1 unreadable.*Last sync/s);
    expect(await cited()).not.toContain('parking.txt');
    await app.expectAccessible();
});
