import type { Theme } from '@gateway/contract';

/** `public/theme.js` set this class before the app loaded; Unistyles only removes a class that it knows of. */
export function paintSystem(_choice: Theme, scheme: 'light' | 'dark'): void {
    document.documentElement.classList.toggle('dark', scheme === 'dark');
}
