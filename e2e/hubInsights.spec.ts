import { expect, test } from './support/test';

test("an admin's assumptions price a viewer's own group, and a member gets their own tips", async ({
    app,
    page,
    gateway,
}) => {
    const email = 'ward@demo.example';
    const member = await gateway.signIn('member', ['Sales', 'Ward 7'], email);
    for (let n = 0; n < 5; n++) await member.chat('Explain accruals');

    await app.signIn({ role: 'admin', path: '/insights' });
    await expect(page.getByText('Sample usage, made up for the demo.')).toBeVisible();
    await expect(page.getByRole('img', { name: /by day/ })).toHaveCount(4);
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Edit assumptions' }).click();
    const sheet = page.getByRole('dialog', { name: 'Assumptions' });
    await sheet.getByLabel('Minutes saved per prompt').fill('6');
    await sheet.getByLabel('Hourly rate').fill('80');
    await sheet.getByLabel('Currency').fill('gbp');
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Estimate, at 6 min a prompt')).toBeVisible();

    await app.signIn({ role: 'viewer', groups: ['Ward 7'], path: '/insights' });
    await page.getByRole('button', { name: 'Show real' }).click();
    await page.getByRole('radio', { name: '7 days' }).click();
    const main = page.getByRole('main');
    await expect(main).toContainText('Cost for these 7 days');
    await expect(page.getByRole('group', { name: 'Time saved' })).toContainText('0.5 h');
    await expect(page.getByRole('group', { name: 'ROI' })).toContainText('£40 of time saved');
    await expect(page.getByRole('group', { name: 'Adoption by group' })).toHaveText(
        'Ward 750%1 of 2 active · 5 prompts',
    );
    await expect(main).toContainText('Ward 7: Introduce assistants');
    await expect(main).not.toContainText(/Sales|Edit assumptions/);
    await page.getByRole('button', { name: 'Daily figures' }).click();
    await expect(page.getByRole('row')).toHaveCount(8);
    await app.expectAccessible();

    await app.signIn({ email, path: '/settings' });
    await expect(main).toContainText('0 of 5 prompts used company data');
});
