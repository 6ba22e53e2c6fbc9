import { AppDriver } from './support/appDriver';
import { ChatDriver } from './support/chatDriver';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.signIn({ role: 'admin', path: '/admin/policies' }));

test("acceptance 10: PII set to redact shows in a member's next prompt, and is logged", async ({
    app,
    page,
    provider,
    toasts,
}) => {
    const member = new AppDriver(await page.context().newPage(), app.url);
    await member.signIn();
    const chat = new ChatDriver(member.page);
    await chat.chooseModel('recorded');

    await page.bringToFront();
    await page.getByRole('radiogroup', { name: 'Action for PII' }).getByRole('radio', { name: 'Redact' }).click();
    await expect(page.getByText('Was Mask')).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(() => toasts).toContain('Policy saved. It applies now.');

    await chat.send('Email Jane Roe about the audit');
    await expect(chat.prompt).toContainText('Email [REDACTED] about the audit');
    await chat.replied();
    expect(provider.received).not.toContain('Jane');

    await page.getByRole('button', { name: 'Back' }).click();
    await app.expectAccessible();
    await page.getByRole('button', { name: /Activity & Alerts/ }).click();
    await expect(page.getByTestId('event').filter({ hasText: 'Policy change' }).first()).toContainText(/PII.*redact/i);
});

test('a pasted list is split as shown, tried unsaved, and survives a refused stale save', async ({
    app,
    page,
    admin,
}) => {
    const sheet = page.getByRole('dialog');
    await page.getByRole('button', { name: 'SECRET custom terms: None' }).click();
    await sheet.getByLabel('Type a term, or paste a list').fill('Bluebird, "Acme, Inc."\n\nbluebird, Nightjar');
    await expect(sheet).toContainText('Split at commas and lines into 3 new terms');
    await expect(sheet).toContainText('1 duplicate left out');
    await app.expectAccessible();
    await sheet.getByRole('button', { name: 'Add 3 terms' }).click();
    await sheet.getByRole('button', { name: 'Remove Nightjar' }).click();
    await sheet.getByRole('button', { name: 'Close' }).click();

    await page.getByRole('button', { name: 'Try it' }).click();
    await sheet.getByLabel('Text to try').fill('Charge the bluebird launch to 4111 1111 1111 1111');
    await expect(sheet.getByTestId('finding')).toHaveText(['bluebird', '4111 1111 1111 1111']);
    await expect(sheet).toContainText('On the custom term list for SECRET');
    await expect(sheet).toContainText('This would be blocked');
    await app.expectAccessible();
    await sheet.getByRole('button', { name: 'Close' }).click();

    await admin.json('PUT', '/policies', {
        policies: [{ category: 'SECRET', action: 'block', customTerms: ['Osprey'] }],
    });
    const secrets = async () =>
        (await admin.json('GET', '/policies')).policies.find(
            ({ category }: { category: string }) => category === 'SECRET',
        );
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(sheet).toContainText(/Someone else saved first.*SECRET: Mask → Block.*2 terms added/);
    await app.expectAccessible();
    await sheet.getByRole('button', { name: 'Load theirs, keep my changes' }).click();
    expect((await secrets()).customTerms).toEqual(['Osprey']);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(secrets).toMatchObject({ action: 'block', customTerms: ['Bluebird', 'Acme, Inc.', 'Osprey'] });
});

test('a list of 50,000 terms can be searched, cut and saved', async ({ app, page, admin, gateway, toasts }) => {
    await gateway.setPolicy({}, { IP: Array.from({ length: 50_000 }, (_, n) => `Compound ${n}`) });
    await page.reload();
    await page.getByRole('button', { name: 'IP custom terms: 50,000' }).click();
    await page.getByLabel('Search this list').fill('compound 4999');
    await expect(page.getByRole('heading', { name: '11 of 50,000 terms' })).toBeVisible();
    await page.getByRole('button', { name: 'Remove Compound 4999', exact: true }).click();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(() => toasts).toContain('Policy saved. It applies now.');
    const { customTerms } = (await admin.json('GET', '/policies')).policies.find(
        ({ category }: { category: string }) => category === 'IP',
    );
    expect([customTerms.length, customTerms.includes('Compound 4999')]).toEqual([49_999, false]);
});
