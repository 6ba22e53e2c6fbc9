import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

/** A member in a tab of their own, beside the admin's, with the recording model chosen. */
async function openMember({
    page,
    url,
}: AppDriver): Promise<{ tab: Page; email: string; send: (text: string) => Promise<void> }> {
    const tab = await page.context().newPage();
    const app = new AppDriver(tab, url);
    const email = `nurse-${crypto.randomUUID().slice(0, 8)}@demo.example`;
    const member = await app.addSession({ email });
    const conversationId = await member.newConversation();
    await member.json('PATCH', `/conversations/${conversationId}`, { modelId: 'recorded' });
    await app.open(`/chat/${conversationId}`);
    async function send(text: string): Promise<void> {
        await tab.getByRole('textbox', { name: 'Message' }).fill(text);
        await tab.getByRole('button', { name: 'Send', exact: true }).click();
    }
    return { tab, email, send };
}

test("acceptance 3: a member's override appears in the admin's open feed, without their text", async ({
    app,
    page,
    provider,
}) => {
    provider.script = () => ({ text: 'Here is a care plan.' });
    await app.signIn({ role: 'admin', path: '/admin/activity' });
    const member = await openMember(app);
    await member.send('The patient was diagnosed with type 2 diabetes');
    await member.tab.getByRole('button', { name: 'Send anyway' }).click();
    await expect(member.tab.getByText('Here is a care plan.').first()).toBeVisible();

    const events = page.getByTestId('event').filter({ hasText: member.email });
    await expect(events).toHaveText([
        /Prompt.*recorded/,
        /Override.*recorded · 1 finding.*PHI 1.*Sent anyway/,
        /Warning shown/,
    ]);
    await expect(page.getByRole('main')).not.toContainText('diabetes');
    await app.expectAccessible();
});

test('acceptance 11: two PII prompts send one push, and the alert shows in the app', async ({
    app,
    page,
    provider,
}) => {
    provider.script = () => ({ text: `Reply number ${provider.calls.length}` });
    const admin = await app.signIn({ role: 'admin', path: '/admin/activity' });
    await admin.json('POST', '/devices', { token: 'ExponentPushToken[admin]' });
    await page.getByRole('radio', { name: 'Alerts' }).click();
    await page.getByRole('button', { name: 'Add a rule' }).click();
    const sheet = page.getByRole('dialog', { name: 'New alert rule' });
    await sheet.getByLabel('Findings').fill('2');
    await sheet.getByLabel('Window in minutes').fill('4');
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(sheet.getByText('Must be a whole number from 5 to 1440')).toBeVisible();
    await app.expectAccessible();
    await sheet.getByLabel('Window in minutes').fill('10');
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('2 PII findings in 10 minutes')).toBeVisible();

    const member = await openMember(app);
    for (const n of [1, 2]) {
        await member.send(`Write to patient${n}@clinic.example`);
        await expect(member.tab.getByText(`Reply number ${n}`).first()).toBeVisible();
    }
    await expect(page.getByRole('button', { name: /2 PII findings within 10 minutes/ })).toHaveCount(1);
    await expect.poll(() => provider.pushes).toMatchObject([{ to: 'ExponentPushToken[admin]', title: 'PII alert' }]);
    await app.expectAccessible();

    await page.getByRole('button', { name: /^Delete the rule/ }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('2 PII findings in 10 minutes')).toHaveCount(0);
});

test('the filtered feed catches up after a lost connection, and exports', async ({ app, page, context, gateway }) => {
    const member = await gateway.signIn('member', ['Sales'], 'filtered@demo.example');
    await member.chat('Charge 4111 1111 1111 1111');
    await member.chat('Explain accruals');
    await (await gateway.signIn()).chat('Charge 4111 1111 1111 1111');
    await app.signIn({ role: 'admin', path: '/admin/activity' });
    await page.getByRole('button', { name: /^Category/ }).click();
    await page.getByRole('radio', { name: /PCI/ }).click();
    await page.getByRole('button', { name: /^User/ }).click();
    await page.getByLabel('Search by email').fill('filtered');
    await expect(page.getByRole('dialog').getByRole('radio', { name: /@/ })).toHaveCount(1);
    await page.getByRole('radio', { name: 'filtered@demo.example' }).click();
    await expect(page.getByTestId('event')).toHaveText([/Blocked prompt.*filtered@/]);

    await context.setOffline(true);
    await expect(page.getByText("The feed can't update")).toBeVisible();
    for (const n of [1, 2]) await member.chat(`Refund ${n} to 4111 1111 1111 1111`);
    await context.setOffline(false);
    await expect(page.getByTestId('event')).toHaveCount(3);

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export as CSV' }).click();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv.match(/"blocked","filtered@demo.example"/g)).toHaveLength(3);
});
