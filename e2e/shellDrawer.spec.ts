import { expect, test } from './support/test';

test('the drawer links to what the role allows', async ({ app, page }) => {
    const expected = {
        member: ['Assistants'],
        viewer: ['Assistants', 'Insights'],
        admin: ['Assistants', 'Insights', 'Admin'],
    };
    for (const role of ['admin', 'viewer', 'member'] as const) {
        await app.signIn({ role });
        const drawer = await app.openDrawer();
        await expect(drawer.getByText('Start your first chat')).toBeVisible();
        await expect(drawer.getByRole('button', { name: /^(Assistants|Insights|Admin)$/ })).toContainText(
            expected[role],
        );
        await expect(drawer.getByRole('button', { name: /^(Assistants|Insights|Admin)$/ })).toHaveCount(
            expected[role].length,
        );
    }
    await app.expectAccessible();

    await app.open('/admin/policies');
    await expect(page.getByRole('heading', { name: "You don't have access to this page" })).toBeVisible();
});

test('conversations are listed by last activity, found by a masked name, renamed and deleted', async ({
    app,
    page,
}) => {
    const me = await app.addSession();
    const audit = await me.chat('Plan the audit');
    await me.chat('Draft the menu');
    await me.chat('Email Jane Roe about it', { conversationId: audit.conversationId });
    await me.newConversation();
    await app.open(`/chat/${audit.conversationId}`);
    const drawer = await app.openDrawer();
    const rows = drawer.getByTestId('conversation');
    await expect(rows).toHaveText(['New chat', 'Plan the audit', 'Draft the menu']);
    await expect(rows.nth(1)).toHaveAttribute('aria-current', 'page');
    await app.expectAccessible();

    await drawer.getByRole('searchbox').fill('jane');
    await expect(rows).toHaveText(['Plan the audit']);
    await drawer.getByRole('searchbox').fill('zebra');
    await expect(drawer.getByText('No chats found')).toBeVisible();
    await drawer.getByRole('button', { name: 'Clear search' }).click();

    await drawer.getByRole('button', { name: 'Options for Plan the audit' }).click();
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByLabel('Title').fill(' ');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('Required');
    await app.expectAccessible();
    await page.getByLabel('Title').fill('Spring audit');
    await page.getByLabel('Title').press('Enter');

    await drawer.getByRole('button', { name: 'Options for Spring audit' }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog', { name: 'Delete this chat?' }).getByRole('button', { name: 'Delete' }).click();
    await expect(rows).toHaveText(['New chat', 'Draft the menu']);
    await expect(page).toHaveURL('/app/chat');
    expect((await app.storedData()).disk).not.toContain(audit.conversationId);
});

test('a long list loads a page at a time', async ({ app }) => {
    const me = await app.addSession();
    await me.chat('The oldest chat');
    for (let count = 0; count < 45; count++) await me.newConversation();
    await app.open();
    const drawer = await app.openDrawer();
    await drawer.getByTestId('conversation').first().waitFor();
    await expect(drawer.getByText('The oldest chat')).toHaveCount(0);

    await expect(async () => {
        await drawer.getByTestId('conversations').evaluate((list) => list.scrollBy(0, 600));
        await expect(drawer.getByText('The oldest chat')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
});

test('the keyboard opens the drawer, and Escape closes one layer at a time', async ({ app, page }) => {
    await (await app.addSession()).newConversation();
    await app.open();
    const menuButton = page.getByRole('button', { name: 'Open menu' });
    await menuButton.press('Enter');
    await expect(app.drawer).toBeFocused();

    await app.drawer.getByRole('button', { name: 'Options for New chat' }).press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.drawer).toBeVisible();

    await page.keyboard.press('Escape');
    await expect(app.drawer).toBeHidden();
    await expect(menuButton).toBeFocused();
});

test('on a wide window the drawer stays open, and addresses, reload and Back work', async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    const me = await app.addSession({ role: 'admin' });
    const first = await me.chat('Plan the audit');
    const second = await me.chat('Draft the menu');
    const heading = page.getByRole('heading', { level: 1 });
    await app.open('/no/such/page');
    await expect(page).toHaveURL('/app/chat');
    await expect(page.getByRole('button', { name: 'Open menu' })).toHaveCount(0);

    const stops = [
        { name: 'Plan the audit', url: `/app/chat/${first.conversationId}` },
        { name: 'Settings', url: '/app/settings' },
        { name: 'Draft the menu', url: `/app/chat/${second.conversationId}` },
    ];
    async function expectAt(index: number) {
        await expect(page).toHaveURL(stops[index]?.url ?? '');
        await expect(heading).toHaveText(stops[index]?.name ?? '');
    }
    for (const [index, { name }] of stops.entries()) {
        await app.drawer.getByRole('button', { name, exact: true }).click();
        await expectAt(index);
    }
    await app.expectAccessible();
    await page.goBack();
    await expectAt(1);
    await page.reload();
    await expectAt(1);
    await page.goBack();
    await expectAt(0);
    await page.goForward();
    await expectAt(1);
    await page.goForward();
    await expectAt(2);

    await app.open('/admin/policies');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/app/admin');
});

test("on a phone's browser, Back closes the drawer, and then returns to the chat before", async ({ app, page }) => {
    const me = await app.addSession();
    const first = await me.chat('Plan the audit');
    await me.chat('Draft the menu');
    await app.open(`/chat/${first.conversationId}`);
    const heading = page.getByRole('heading', { level: 1 });
    await (await app.openDrawer()).getByRole('button', { name: 'Draft the menu', exact: true }).click();
    await expect(app.drawer).toBeHidden();
    await expect(heading).toHaveText('Draft the menu');

    await app.openDrawer();
    await page.goBack();
    await expect(app.drawer).toBeHidden();
    await expect(heading).toHaveText('Draft the menu');

    await page.goBack();
    await expect(page).toHaveURL(`/app/chat/${first.conversationId}`);
    await expect(app.drawer).toBeHidden();
    await expect(heading).toHaveText('Plan the audit');
});

test("unsaved changes aren't left without a question, by Back or by the drawer", async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.signIn({ role: 'admin', path: '/admin' });
    await page.getByRole('button', { name: /^Policies/ }).click();
    const redact = page.getByRole('radio', { name: 'Redact' }).first();
    await redact.click();

    await page.evaluate(() => history.back());
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page).toHaveURL('/app/admin/policies');
    await expect(redact).toBeChecked();

    await app.drawer.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page).toHaveURL('/app/settings');
});

test('starting without the gateway shows the masked copy, read-only, until it is back', async ({ app, page }) => {
    const me = await app.addSession();
    const { conversationId } = await me.chat('Email Jane Roe about the audit');
    await app.open(`/chat/${conversationId}`);
    await expect((await app.openDrawer()).getByTestId('conversation')).toHaveText('Email Jane Roe about the audit');
    await expect.poll(async () => (await app.storedData()).disk).toContain(`messages/${conversationId}`);
    expect(JSON.stringify(await app.storedData())).not.toMatch(/Jane|Roe/);

    const isApiCall = ({ pathname }: URL) => !pathname.startsWith('/app');
    await page.route(isApiCall, (route) => route.abort('connectionrefused'));
    await page.reload();

    const banner = page.getByText("Offline – messages can't be sent");
    await expect(banner).toBeVisible();
    await expect(page.getByRole('main').getByText('[PERSON_1]').first()).toBeVisible();
    await expect(page.getByRole('main').getByRole('textbox')).not.toBeEditable();
    await app.expectAccessible();
    const drawer = await app.openDrawer();
    await expect(drawer.getByTestId('conversation')).toHaveText('Email [PERSON_1] about the audit');
    await expect(drawer.getByRole('button', { name: /^Options for/ })).toBeDisabled();

    await page.unroute(isApiCall);
    await expect(banner).toBeHidden();
    await expect(drawer.getByTestId('conversation')).toHaveText('Email Jane Roe about the audit');
});
