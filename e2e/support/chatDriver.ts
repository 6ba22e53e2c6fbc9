import type { Locator, Page } from '@playwright/test';

/** The chat screen, as a user finds things on it. */
export class ChatDriver {
    readonly composer: Locator;
    readonly list: Locator;
    readonly prompt: Locator;
    readonly reply: Locator;
    readonly sheet: Locator;

    constructor(private readonly page: Page) {
        this.composer = page.getByRole('textbox', { name: 'Message', exact: true });
        this.list = page.getByRole('region', { name: 'Messages' });
        this.prompt = page.getByRole('article', { name: 'You' }).last();
        this.reply = page.getByRole('article', { name: 'Reply' }).last();
        this.sheet = page.getByRole('dialog');
    }

    button(name: string | RegExp): Locator {
        return this.page.getByRole('button', { name, exact: true }).last();
    }

    async send(text: string): Promise<void> {
        await this.composer.fill(text);
        await this.button('Send').click();
    }

    async chooseModel(name: string): Promise<void> {
        await this.button(/^Model: /).click();
        await this.sheet.getByRole('radio', { name }).first().click();
        // Until it has gone, the sheet takes the focus back from the composer.
        await this.sheet.waitFor({ state: 'hidden' });
    }

    /** Waits for the newest reply to end with some text. */
    replied(): Promise<void> {
        return this.reply.getByRole('button', { name: 'Copy reply' }).waitFor();
    }

    async attach(paths: string[]): Promise<void> {
        const chooser = this.page.waitForEvent('filechooser');
        await this.button('Attach files').click();
        await (await chooser).setFiles(paths);
    }
}
