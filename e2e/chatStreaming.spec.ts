import type { Locator } from '@playwright/test';
import { ChatDriver } from './support/chatDriver';
import { expect, test } from './support/test';

const CODE_AND_TABLE = `\`\`\`python
def quarterly_total(invoices, quarter):
    return sum(invoice.amount for invoice in invoices if invoice.quarter == quarter)
\`\`\`

| Region | First quarter | Second quarter | Third quarter | Fourth quarter |
|---|--:|--:|--:|--:|
| North | 120 | 135 | 150 | 170 |

![chart](https://pictures.example/chart.png) <b>raw</b>

`;
// More than can stream before the test times out, so that the reply is still growing however slow the machine.
const PARAGRAPHS = Array.from({ length: 4_000 }, (_, index) => `Paragraph ${index} of a long answer.`).join('\n\n');

const scrollOf = (box: Locator) =>
    box.evaluate((it) => ({
        left: it.scrollLeft,
        top: it.scrollTop,
        toEnd: it.scrollHeight - it.clientHeight - it.scrollTop,
    }));

test('code and tables scroll sideways and hold still while the reply grows, until Stop', async ({
    app,
    page,
    provider,
}) => {
    const chat = new ChatDriver(page);
    provider.script = () => ({ text: CODE_AND_TABLE + PARAGRAPHS, chunkChars: 16, pauseMs: 25, ending: 'hang' });
    await app.signIn();
    await chat.chooseModel('recorded');
    await chat.send('Show me a code sample and a table');
    await expect(chat.reply).toContainText('Paragraph 30 ');
    await expect(page.getByText('Generating')).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Show me a code sample and a table');
    await expect.poll(async () => (await scrollOf(chat.list)).top).toBeGreaterThan(500);

    const [code, table] = [
        chat.reply.getByRole('group', { name: 'Code' }),
        chat.reply.getByRole('group', { name: 'Table' }),
    ];
    await chat.list.hover();
    await page.mouse.wheel(0, -20_000);
    await expect(chat.prompt).toBeInViewport({ ratio: 1 });
    for (const box of [code, table]) await box.evaluate((it) => Object.assign(it, { scrollLeft: 80 }).scrollLeft);
    const { toEnd } = await scrollOf(chat.list);
    await expect.poll(async () => (await scrollOf(chat.list)).toEnd).toBeGreaterThan(toEnd + 100);
    await expect(chat.prompt).toBeInViewport({ ratio: 1 });

    await chat.button('Stop').click();
    await expect(chat.reply).toContainText('Stopped');
    await expect.poll(() => provider.calls[0]?.closedEarly).toBe(true);
    for (const box of [code, table]) expect((await scrollOf(box)).left).toBe(80);
    await expect(chat.reply.getByTestId('line-numbers')).toHaveText('1 2');
    await expect(code.getByText('return', { exact: true })).toHaveCSS('color', 'rgb(29, 78, 216)');
    await expect(chat.reply).toContainText('<b>raw</b>');
    await app.expectAccessible();

    await chat.reply.getByRole('link', { name: 'Image: chart' }).press('Enter');
    await expect(page.getByText('https://pictures.example/chart.png')).toBeVisible();
    await chat.button('Cancel').click();
    await chat.button('Jump to the newest message').click();
    await expect(chat.button('Copy reply')).toBeInViewport();
});

test('going offline fails the reply, and Retry completes it', async ({ app, page, context, provider }) => {
    const chat = new ChatDriver(page);
    provider.script = () => ({ text: 'The first half ', ending: 'hang' });
    await app.signIn();
    await chat.chooseModel('recorded');
    await chat.send('Tell me a story');
    await expect(chat.reply).toContainText('The first half');

    await context.setOffline(true);
    // Sooner than the app gives up on a silent stream, which would end in the same state.
    await expect(chat.reply).toContainText(/Reply failed.*Retry/, { timeout: 15_000 });
    await expect(page.getByText("Offline – messages can't be sent")).toBeVisible();
    await expect(chat.composer).not.toBeEditable();
    await app.expectAccessible();

    provider.script = () => ({ text: 'The whole story.' });
    await context.setOffline(false);
    await expect(chat.composer).toBeEditable();
    await chat.button('Retry').click();
    await expect(chat.reply).toContainText('The whole story.');
    await expect(page.getByRole('article')).toHaveCount(2);
});

test('older messages load without moving what is on screen', async ({ app, page }) => {
    const chat = new ChatDriver(page);
    const member = await app.addSession();
    const conversationId = await member.newConversation();
    for (let turn = 1; turn <= 13; turn++) await member.chat(`Question ${turn}.`, { conversationId });
    await app.open(`/chat/${conversationId}`);
    await expect(chat.reply.getByText('Question 13.')).toBeInViewport();
    await expect(page.getByRole('article')).toHaveCount(20);

    await chat.list.evaluate((list) => Object.assign(list, { scrollTop: 0 }).scrollTop);
    await expect(page.getByRole('article')).toHaveCount(26);
    await expect(chat.list.getByText('Question 4.').first()).toBeInViewport();
    await expect(chat.list.getByText('Question 1.').first()).not.toBeInViewport();
});
