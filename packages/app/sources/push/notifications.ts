import { ALERT_CHANNEL } from '@gateway/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { gateway } from '@/gateway/client';
import { strings } from '@/strings';
import type { PushStatus } from './pushStatus';

/** Android shows neither its permission dialog nor a push until the channel exists. */
async function createChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
        name: strings.activity.push.channel,
        importance: Notifications.AndroidImportance.HIGH,
    });
}

/** Gives the gateway this phone's token, if notifications are allowed. It never asks. */
export async function registerForPush(): Promise<PushStatus> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undetermined' : 'denied';
    try {
        await createChannel();
        await gateway.post('/devices', { token: (await Notifications.getExpoPushTokenAsync()).data });
        return 'registered';
    } catch {
        return 'failed';
    }
}

export async function askForPush(): Promise<void> {
    await createChannel();
    await Notifications.requestPermissionsAsync();
}

/** Shows pushes while the app is open too, and reports taps, including the one that opened the app. */
export function watchPushes(onTap: () => void): () => void {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });
    function tapped(): void {
        Notifications.clearLastNotificationResponse();
        onTap();
    }
    if (Notifications.getLastNotificationResponse()) tapped();
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
}
