// Uses the demo as a person would, and saves what the app shows into docs/screenshots.
import { mkdirSync, writeFileSync } from 'node:fs';
import { type Browser, chromium, type Page } from '@playwright/test';
import { AppDriver } from '../e2e/support/appDriver';
import { startBuiltGateway } from '../e2e/support/builtGateway';
import { ChatDriver } from '../e2e/support/chatDriver';
import { findChromium } from './lib/findChromium.mjs';

const FOLDER = new URL('../docs/screenshots/', import.meta.url);
const PHONE = { width: 390, height: 780 };
const DESKTOP = { width: 1280, height: 780 };
const GAP = 24;
const SHARPNESS = 1.5;

/** Lays pictures side by side with rounded corners, as one small WebP file. */
async function save(browser: Browser, name: string, pictures: Buffer[], size: typeof PHONE): Promise<void> {
    const viewport = { width: pictures.length * (size.width + 2 + GAP) - GAP, height: size.height + 2 };
    const page = await browser.newPage({ viewport, deviceScaleFactor: SHARPNESS });
    const style = `width: ${size.width}px; border: 1px solid #8886; border-radius: 20px`;
    const images = pictures.map(
        (png) => `<img style="${style}" src="data:image/png;base64,${png.toString('base64')}">`,
    );
    await page.setContent(`<body style="margin: 0; display: flex; gap: ${GAP}px">${images.join('')}</body>`);
    const row = await page.screenshot({ omitBackground: true });
    const webp = await page.evaluate(
        async (source) => {
            const image = Object.assign(new Image(), { src: source });
            await image.decode();
            const canvas = Object.assign(document.createElement('canvas'), {
                width: image.width,
                height: image.height,
            });
            canvas.getContext('2d')?.drawImage(image, 0, 0);
            return canvas.toDataURL('image/webp', 0.85).split(',')[1] ?? '';
        },
        `data:image/png;base64,${row.toString('base64')}`,
    );
    writeFileSync(new URL(`${name}.webp`, FOLDER), Buffer.from(webp, 'base64'));
    console.log(`Saved docs/screenshots/${name}.webp`);
    await page.close();
}

async function capture(page: Page): Promise<Buffer> {
    await page.mouse.move(0, 0);
    await page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(500);
    return page.screenshot({ animations: 'disabled' });
}

async function shoot(browser: Browser, url: string, colorScheme: 'light' | 'dark'): Promise<void> {
    const context = await browser.newContext({
        viewport: PHONE,
        colorScheme,
        deviceScaleFactor: SHARPNESS,
        locale: 'en-GB',
    });
    const page = await context.newPage();
    const [app, chat] = [new AppDriver(page, url), new ChatDriver(page)];
    await app.open();
    await app.signInWithSso('admin');

    async function ask(prompt: string, { useCompanyData = false } = {}): Promise<Buffer> {
        await app.open();
        if (useCompanyData) await page.getByRole('switch', { name: 'Use company data' }).click();
        await chat.send(prompt);
        await chat.sheet.or(chat.reply.getByRole('button', { name: 'Copy reply' })).waitFor();
        return capture(page);
    }

    const warned = await ask('Draft a referral. My patient was diagnosed with type 2 diabetes and takes metformin.');
    await chat.button('Send anyway').click();
    await chat.replied();
    const cited = await ask('What is the standard price rise at renewal?', { useCompanyData: true });
    await ask('Show me a code sample and a table of overdue invoices for Jane Roe and Omar Haddad');
    const codeAddress = page.url();
    const masked = await ask('Email Jane Roe at jane.roe@example.org about the audit');
    await chat.button('What the model saw').click();
    const modelView = await capture(page);
    await save(browser, `phone-${colorScheme}`, [masked, modelView, warned, cited], PHONE);

    await page.setViewportSize(DESKTOP);
    await page.goto(codeAddress);
    await chat.replied();
    await save(browser, `desktop-${colorScheme}`, [await capture(page)], DESKTOP);

    await page.setViewportSize(PHONE);
    const hub: Buffer[] = [];
    for (const path of ['/admin/policies', '/admin/access', '/admin/activity', '/insights']) {
        await app.open(path);
        hub.push(await capture(page));
    }
    await save(browser, `hub-${colorScheme}`, hub, PHONE);
    await context.close();
}

mkdirSync(FOLDER, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
for (const colorScheme of ['light', 'dark'] as const) {
    const gateway = await startBuiltGateway();
    await shoot(browser, gateway.url, colorScheme).finally(gateway.stop);
}
await browser.close();
