import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ChatDriver } from './support/chatDriver';
import { expect, test } from './support/test';

test('a name is masked for the model, restored for the user, and never stored on the device', async ({
    app,
    page,
    provider,
}) => {
    const chat = new ChatDriver(page);
    provider.script = () => ({ text: 'Dear **[PERSON_1]**, the audit starts on Monday.' });
    await app.signIn();
    await expect(page.getByRole('heading', { name: 'Start your first chat' }).last()).toBeVisible();
    await app.expectAccessible();

    await chat.chooseModel('recorded');
    await chat.send('Email Jane Roe about the audit');
    await chat.replied();
    await expect(chat.prompt).toContainText('Email [PERSON_1] about the audit');
    await expect(chat.reply).toContainText('Dear Jane Roe, the audit starts on Monday.');
    expect(provider.received).toContain('Email [PERSON_1]');
    expect(provider.received).not.toMatch(/Jane|Roe/);
    await app.expectAccessible();

    await chat.button(/^\[PERSON_1\]/).click();
    await expect(chat.sheet).toContainText(/PII.*Jane Roe/);
    await app.expectAccessible();
    await chat.button('Close').click();

    await chat.button('What the model saw').click();
    await expect(chat.sheet).toContainText('Dear **[PERSON_1]**');
    await expect(chat.sheet).not.toContainText('Jane');
    await app.expectAccessible();

    await page.reload();
    await expect(chat.reply.getByTestId('restored')).toHaveText('Jane Roe');
    await expect.poll(async () => (await app.storedData()).disk).toContain('Dear **[PERSON_1]**');
    const stored = await app.storedData();
    expect(stored.disk + stored.tab + (await page.title())).not.toMatch(/Jane|Roe/);
});

test('a card number is blocked, logged and handed back', async ({ app, page, provider, admin }) => {
    const chat = new ChatDriver(page);
    const { userId } = await app.signIn();
    await chat.chooseModel('recorded');
    await chat.send('Charge 4111 1111 1111 1111 today');
    await expect(chat.prompt).toContainText(/Charge \[REDACTED\] today.*Blocked by policy: PCI/);
    await expect(chat.composer).toHaveValue('Charge 4111 1111 1111 1111 today');
    expect(provider.calls).toEqual([]);
    expect(await admin.items(`/audit?userId=${userId}`)).toMatchObject([{ type: 'blocked' }]);
    expect((await app.storedData()).disk).not.toContain('4111 1111');
    await app.expectAccessible();
});

test('a diagnosis asks first, even after a reload, and the choice is logged', async ({
    app,
    page,
    provider,
    admin,
}) => {
    const chat = new ChatDriver(page);
    const typed = 'Jane Roe was diagnosed with type 2 diabetes';
    const { userId } = await app.signIn();
    await chat.chooseModel('recorded');
    await chat.send(typed);
    await expect(chat.sheet).toContainText(/PHI.*was diagnosed with type 2 diabetes/);
    await app.expectAccessible();

    await page.reload();
    await chat.button('Edit').click();
    await expect(chat.composer).toHaveValue(typed);
    await expect(chat.prompt).toBeHidden();
    expect(provider.calls).toEqual([]);

    await chat.composer.press('Enter');
    await chat.button('Send anyway').click();
    await chat.replied();
    await expect(chat.reply).toContainText(typed);
    const logged = (await admin.items(`/audit?userId=${userId}`)).map(({ type }) => type);
    expect(logged).toEqual(expect.arrayContaining(['edited', 'override']));
    expect(JSON.stringify(await app.storedData())).not.toMatch(/diabetes|Jane/);
});

test('attachments pass the same policy, and a file that is too large is refused', async ({
    app,
    gateway,
    page,
    provider,
}) => {
    const chat = new ChatDriver(page);
    await app.signIn();
    await chat.chooseModel('recorded');
    await chat.composer.fill('Summarise this');
    const [visit, scan] = [join(gateway.folder, 'visit.txt'), join(gateway.folder, 'scan.txt')];
    writeFileSync(visit, 'Write to jane.roe@example.com. She was diagnosed with asthma.');
    writeFileSync(scan, Buffer.alloc(20 * 1024 * 1024 + 1, 'a'));
    await chat.attach([visit, scan]);
    await expect(page.getByText('Files can be at most 20 MB')).toBeVisible();
    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
    await expect(chat.button('Send')).toBeDisabled();
    await app.expectAccessible();

    await chat.button('Remove scan.txt').click();
    await chat.button('Send').click();
    await expect(chat.sheet).toContainText(/diagnosed with asthma.*In visit.txt/);
    await chat.button('Edit').click();
    await expect(chat.button('Remove visit.txt')).toBeVisible();

    await chat.button('Send').click();
    await chat.button('Send anyway').click();
    await chat.replied();
    await expect(chat.prompt).toContainText('visit.txt');
    expect(provider.received).toMatch(/Write to \[EMAIL_\d\]. She was diagnosed with asthma/);
});
