import { Linking } from 'react-native';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { strings } from '@/strings';
import type { Destination } from './document';

const INVISIBLE = /[\p{Cc}\p{Cf}]/gu;

/** A model chose this address, and its text may say something else, so the user sees it first. */
export async function openLink({ address, holdsRestored }: Destination): Promise<void> {
    const { openTitle, open, cannotOpen, holdsRestored: caution } = strings.chat.markdown;
    const spelledOut = address.replace(INVISIBLE, encodeURIComponent);
    const message = holdsRestored ? `${spelledOut}\n\n${caution}` : spelledOut;
    if (!(await dialogs.confirm({ title: openTitle, message, confirmLabel: open }))) return;
    await Linking.openURL(spelledOut).catch(() => toast(cannotOpen));
}
