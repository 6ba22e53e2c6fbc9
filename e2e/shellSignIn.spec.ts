import { expect, test } from './support/test';

test('signing in through the identity provider returns to the address that was opened', async ({ app, page }) => {
    await app.open('/settings');
    await expect(page.getByText('Demo', { exact: true })).toBeVisible();
    await app.expectAccessible();

    const authorization = page.waitForRequest(/code_challenge=/);
    await app.signInWithSso('viewer');

    const asked = Object.fromEntries(new URL((await authorization).url()).searchParams);
    expect(asked).toMatchObject({ response_type: 'code', code_challenge_method: 'S256', nonce: expect.any(String) });
    await expect(page).toHaveURL('/app/settings');
    await expect(page.getByText('Insights viewer')).toBeVisible();
    expect((await app.storedData()).disk).not.toContain('token');
    await page.reload();
    await expect(page.getByText('Insights viewer')).toBeVisible();
});

test("an unknown domain isn't set up, and a work address stands for its domain", async ({ app, page }) => {
    await app.open();
    const domain = page.getByLabel('Organisation domain');
    await expect(domain).toHaveValue('demo.example');

    await domain.fill(' ');
    await domain.press('Enter');
    await expect(page.getByRole('alert')).toHaveText("Enter your organisation's domain");

    await domain.fill('unknown.example');
    await domain.press('Enter');
    await expect(page.getByRole('alert')).toHaveText("Your organisation isn't set up");
    await app.expectAccessible();

    await domain.fill(' Jane@Demo.Example ');
    await domain.press('Enter');
    await expect(page.getByRole('button', { name: 'Continue as member' })).toBeVisible();

    await page.goBack();
    await expect(page.getByRole('button', { name: 'Continue with SSO' })).toBeEnabled();
});

test('an answer that belongs to another sign-in is refused, and the next try works', async ({ app, page }) => {
    await app.open();
    await page.route(
        '**/auth/exchange',
        (route) => route.continue({ postData: { ...route.request().postDataJSON(), state: 'another' } }),
        { times: 1 },
    );
    await expect(page.getByLabel('Organisation domain')).toHaveValue('demo.example');
    await page.getByRole('button', { name: 'Continue with SSO' }).click();
    await page.getByRole('button', { name: 'Continue as member' }).click();

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page).toHaveURL('/app');

    await app.signInWithSso('admin');
    await expect((await app.openDrawer()).getByRole('button', { name: 'Admin' })).toBeVisible();
});

test('an expired session returns to sign-in, and the draft waits for its author alone', async ({ app, page }) => {
    const composer = page.getByRole('main').getByRole('textbox');
    async function expireSession(client: Awaited<ReturnType<typeof app.signIn>>) {
        await client.json('POST', '/auth/sign-out', {});
        await page.getByRole('button', { name: 'Send', exact: true }).click();
        await expect(page.getByText('Your session has expired')).toBeVisible();
    }
    await app.open();
    const member = await app.signInWithSso('member');
    await composer.fill('Email Jane Roe about the audit');

    await expireSession(member);
    await app.expectAccessible();
    const sameMember = await app.signInWithSso('member');
    await expect(composer).toHaveValue('Email Jane Roe about the audit');

    await expireSession(sameMember);
    await app.signInWithSso('viewer');
    await expect(composer).toHaveValue('');
    expect(JSON.stringify(await app.storedData())).not.toContain('Jane');
});
