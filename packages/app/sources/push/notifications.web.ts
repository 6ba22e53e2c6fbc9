import type { PushStatus } from './pushStatus';

// Expo's push service reaches only phones. In a browser, alerts appear in the app.

export const registerForPush = async (): Promise<PushStatus> => 'unsupported';
export const askForPush = async (): Promise<void> => undefined;
export const watchPushes = (): (() => void) => () => undefined;
