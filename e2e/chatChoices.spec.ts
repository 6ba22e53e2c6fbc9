import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ChatDriver } from './support/chatDriver';
import { expect, test } from './support/test';

test('recent models come first, and a removed one opens the selector', async ({
    app,
    page,
    gateway,
    admin,
    provider,
}) => {
    const chat = new ChatDriver(page);
    await gateway.addModel('claims', { displayName: 'Claims tuned', isCustom: true });
    await app.signIn();
    for (const model of ['recorded', 'Claims tuned']) {
        await chat.chooseModel(model);
        await chat.send('Hello');
        await expect(chat.reply).toContainText(model);
    }
    await chat.button('Model: Claims tuned').click();
    const recent = chat.sheet.getByRole('radiogroup', { name: 'Recent selections' }).getByRole('radio');
    await expect(recent).toHaveText([/Claims tuned.*Custom/, /recorded/]);
    await app.expectAccessible();
    await chat.button('Close').click();

    await admin.json('PUT', '/access', { models: { claims: [] } });
    await chat.send('Still there?');
    await expect(chat.sheet).toContainText('Model no longer available – choose another');
    await expect(recent).toHaveText([/recorded/]);
    await recent.click();
    await expect(chat.composer).toHaveValue('Still there?');
    await chat.button('Send').click();
    await expect(chat.reply).toContainText('Still there?');
    expect(provider.calls.map(({ body }) => body.model)).toEqual(['recorded', 'claims', 'recorded']);

    await chat.button('Assistant: None').click();
    await expect(chat.sheet.getByRole('radio', { name: 'None' })).toBeChecked();
    await app.expectAccessible();
});

test('company data cites what the user may read, and nothing else', async ({ app, page, gateway, admin, provider }) => {
    const chat = new ChatDriver(page);
    const path = mkdtempSync(join(gateway.folder, 'documents-'));
    const documents = {
        'sales/Kayak returns.txt': 'A customer may return a kayak within 45 days for a full refund.',
        'finance/Zeppelin budget.txt': 'The budget for the zeppelin hangar is 7.4 million.',
    };
    for (const [name, text] of Object.entries(documents)) {
        mkdirSync(join(path, name, '..'));
        writeFileSync(join(path, name), text);
    }
    const { Sales, Finance } = gateway.groups;
    const settings = { path, folders: { sales: [Sales], finance: [Finance] } };
    const { id } = await admin.json('POST', '/connections', { type: 'local', name: 'Shared drive', settings });
    await admin.json('PUT', '/access', { connections: { [id]: [Sales, Finance] } });
    await expect
        .poll(async () => (await admin.items('/connections')).find((connection) => connection.id === id))
        .toMatchObject({ status: 'ready', docCount: 2 });

    provider.script = ({ prompt }) => ({
        text: prompt.includes('45 days') ? 'Within 45 days [1].' : 'I found nothing.',
    });
    await app.signIn({ groups: ['Sales'] });
    await chat.chooseModel('recorded');
    await page.getByRole('switch', { name: 'Use company data' }).click();
    await chat.send('What is the budget for the zeppelin hangar?');
    await chat.replied();
    await expect(chat.button(/Zeppelin budget/)).toBeHidden();
    expect(provider.received).not.toContain('7.4 million');

    await chat.send('How long does a customer have to return a kayak?');
    await expect(chat.button('Source 1: Kayak returns.txt')).toBeVisible();
    await app.expectAccessible();
    await chat.button('Source 1: Kayak returns.txt').click();
    await expect(page.locator('mark')).toContainText('within 45 days for a full refund');
    await app.expectAccessible();

    await chat.button('Back').click();
    await admin.json('PUT', '/access', { connections: { [id]: [Finance] } });
    await chat.reply.getByRole('link', { name: 'Open source 1' }).click();
    await expect(page.getByText("You don't have access to this document")).toBeVisible();
    await admin.json('DELETE', `/connections/${id}`);
});

test('the composer grows with code, keeps it intact, and takes a dropped file', async ({ app, page, provider }) => {
    const chat = new ChatDriver(page);
    const code = 'class Cart:\n    def __init__(self, *items):\n        self.items = <b>items</b>';
    await app.signIn();
    await chat.chooseModel('recorded');
    await chat.composer.fill(code);
    await chat.composer.press('Shift+Enter');
    await expect(chat.composer).toHaveValue(`${code}\n`);
    expect((await chat.composer.boundingBox())?.height).toBeGreaterThan(100);

    await chat.composer.evaluate((composer) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File(['Prices include tax.'], 'notes.txt'));
        composer.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
    });
    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
    // What a small phone has left above its keyboard.
    await page.setViewportSize({ width: 320, height: 300 });
    await expect(chat.button('Send')).toBeInViewport({ ratio: 1 });
    await chat.composer.press('Enter');
    await chat.replied();
    expect(provider.calls[0]?.prompt).toContain(code);
    expect(provider.calls[0]?.prompt).toContain('Prices include tax.');
});
