import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 2_000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string): void {
    clearTimeout(timer);
    useToastStore.setState({ message });
    AccessibilityInfo.announceForAccessibility(message);
    timer = setTimeout(() => useToastStore.setState({ message: null }), SHOWN_MS);
}
