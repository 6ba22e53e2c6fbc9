import { expect, test } from 'vitest';
import { type ColorName, themes } from './theme';

function luminance(hex: string): number {
    const [red = 0, green = 0, blue = 0] = [1, 3, 5]
        .map((start) => Number.parseInt(hex.slice(start, start + 2), 16) / 255)
        .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS: [inks: ColorName[], grounds: ColorName[]][] = [
    [
        ['text', 'secondary', 'muted', 'link', 'success', 'warning', 'error'],
        ['surface', 'grouped', 'card', 'inset', 'input', 'selected', 'infoBox', 'successBox', 'warningBox', 'errorBox'],
    ],
    [['text'], ['bubble', 'highlight', 'maskedBox']],
    [['masked'], ['maskedBox']],
    [['onPrimary'], ['primary']],
    [
        ['muted', 'syntaxPlain', 'syntaxKeyword', 'syntaxFunction', 'syntaxString', 'syntaxNumber', 'syntaxComment'],
        ['code'],
    ],
];

test.each(['light', 'dark'] as const)('text in the %s theme has a contrast of 4.5', (name) => {
    const { colors } = themes[name];
    const faint = PAIRS.flatMap(([inks, grounds]) =>
        inks.flatMap((ink) =>
            grounds.flatMap((ground) => {
                const ratio = (luminance(colors[ink]) + 0.05) / (luminance(colors[ground]) + 0.05);
                return Math.max(ratio, 1 / ratio) >= 4.5 ? [] : [`${ink} on ${ground}`];
            }),
        ),
    );
    expect(faint).toEqual([]);
});
