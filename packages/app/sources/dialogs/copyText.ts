import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { strings } from '@/strings';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    toast(isCopied ? strings.common.copied : strings.common.actionFailed);
    selectionAsync().catch(() => undefined);
}
