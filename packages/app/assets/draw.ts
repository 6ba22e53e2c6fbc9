// Draws the icons and splash pictures in this folder from the logo's shapes: npm run icons -w @gateway/app
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../../scripts/lib/findChromium.mjs';
import logo from '../sources/theme/logo.json';

interface Picture {
    size: number;
    /** The share of the picture's width that the logo takes. */
    scale: number;
    ink: string;
    ground?: string;
    /** Android tints these, and uses only their outline. */
    isStencil?: boolean;
}

const PICTURES: Record<string, Picture> = {
    icon: { size: 1024, scale: 0.62, ink: 'white', ground: 'black' },
    adaptiveIcon: { size: 1024, scale: 0.46, ink: 'white' },
    monochromeIcon: { size: 1024, scale: 0.46, ink: 'white', isStencil: true },
    notificationIcon: { size: 96, scale: 0.9, ink: 'white', isStencil: true },
    favicon: { size: 48, scale: 0.8, ink: 'white', ground: 'black' },
    splashLight: { size: 512, scale: 1, ink: 'black' },
    splashDark: { size: 512, scale: 1, ink: 'white' },
};

function svgOf({ size, scale, ink, ground = 'transparent', isStencil }: Picture): string {
    const [side, corner] = [100 / scale, 50 - 50 / scale];
    return `<svg width="${size}" height="${size}" viewBox="${corner} ${corner} ${side} ${side}" style="background: ${ground}">
        <path d="${logo.bubble}${logo.words}${isStencil ? logo.token : ''}" fill="${ink}" fill-rule="evenodd" />
        ${isStencil ? '' : `<path d="${logo.token}" fill="${logo.tokenColor}" />`}
    </svg>`;
}

async function draw(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const [name, picture] of Object.entries(PICTURES)) {
        await page.setContent(svgOf(picture));
        await page.locator('svg').screenshot({ path: join(__dirname, `${name}.png`), omitBackground: !picture.ground });
    }
    await browser.close();
}

void draw();
