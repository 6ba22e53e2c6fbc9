import { samplePdf } from '../packages/server/testing/samplePdf';
import { ChatDriver } from './support/chatDriver';
import { expect, test } from './support/test';

test('acceptance 7: an assistant with a 2 MB PDF cites it', async ({ app, page, provider }) => {
    provider.script = () => ({ text: 'It is 180 euros a night [1].' });
    await app.signIn({ groups: ['Engineering'], path: '/assistants' });
    await expect(page.getByRole('heading', { name: 'Create an assistant' })).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'New assistant' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Travel desk');
    await page.getByLabel('Instructions').fill('Answer from the travel policy.');
    await expect(page.getByRole('radio', { name: 'Shared' })).toHaveCount(0);
    await page.getByRole('button', { name: /Model/ }).click();
    await page.getByRole('radio', { name: /recorded/ }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /Add files/ }).click();
    const buffer = samplePdf({ text: 'The hotel allowance in Oslo is 180 euros a night.', minBytes: 2 ** 21 });
    await (await chooser).setFiles([
        { name: 'travel.pdf', mimeType: 'application/pdf', buffer },
        { name: 'cut.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') },
    ]);
    await expect(page.getByTestId('file')).toHaveText([/travel\.pdf.*Ready/, /cut\.pdf.*Failed/]);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText("Remove the files that couldn't be read")).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Remove cut.pdf' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    const row = page.getByRole('button', { name: 'Chat with Travel desk' });
    await expect(row).toContainText('1 file ready');
    await app.expectAccessible();
    await row.click();
    const chat = new ChatDriver(page);
    await chat.send('What is the hotel allowance in Oslo?');
    await expect(chat.button('Source 1: travel.pdf')).toBeVisible();
    await chat.replied();
    expect(provider.received).toMatch(/Answer from the travel policy.*180 euros/s);
});

test('an admin shares an assistant with a group, then deletes it', async ({ app, page, gateway, toasts }) => {
    const member = await gateway.signIn('member', ['Finance']);
    const seen = async () => (await member.items('/assistants')).some(({ name }) => name === 'Month end');
    await app.signIn({ role: 'admin', path: '/assistants/edit' });
    await page.getByLabel('Name', { exact: true }).fill('Month end');
    await page.getByRole('radio', { name: 'Shared' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Choose at least one group')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Finance', exact: true }).click();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(seen).toBe(true);

    await page.getByRole('button', { name: 'Edit Month end' }).click();
    await page.getByRole('button', { name: 'Delete this assistant' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect.poll(() => toasts).toContain('Assistant deleted');
    await expect(page.getByRole('button', { name: 'Chat with Month end' })).toHaveCount(0);
    expect(await seen()).toBe(false);
});
