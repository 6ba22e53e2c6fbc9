import { THEMES, type Theme } from '@gateway/contract';
import type { ReactElement } from 'react';
import { ChoiceRow, Group } from '@/components';
import { toast } from '@/dialogs/toast';
import { gateway } from '@/gateway/client';
import { applyTheme, useThemeStore } from '@/state/themeStore';
import { strings } from '@/strings';

const LOOKS = {
    light: { icon: 'sunny-outline', iconColor: 'warning' },
    dark: { icon: 'moon-outline', iconColor: 'accent' },
    system: { icon: 'contrast-outline', iconColor: 'link' },
} as const;

/** The device changes at once; the account keeps the choice for the next sign-in anywhere. */
async function choose(theme: Theme): Promise<void> {
    await applyTheme(theme);
    await gateway.patch('/me', { theme }).catch(() => toast(strings.settings.themeNotSynced));
}

export function ThemeGroup(): ReactElement {
    const choice = useThemeStore((state) => state.choice);
    return (
        <Group title={strings.settings.theme} role="radiogroup">
            {THEMES.map((theme) => (
                <ChoiceRow
                    key={theme}
                    {...LOOKS[theme]}
                    title={strings.settings.themes[theme]}
                    selected={theme === choice}
                    onPress={() => choose(theme)}
                />
            ))}
        </Group>
    );
}
