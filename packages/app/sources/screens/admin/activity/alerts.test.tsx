import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { queryClient } from '@/gateway/queryClient';
import { openSection } from '@/navigation/openSection';
import { AlertWatch } from '@/push/AlertWatch';
import { renderScreen, signInAs } from '@/testing/renderScreen';
import { standIn } from '@/testing/standInGateway';
import { ActivityScreen } from '../ActivityScreen';

jest.mock('@/navigation/openSection');
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const now = new Date().toISOString();
const alert = { id: 'a1', category: 'PII', count: 2, windowMinutes: 10, at: now, silencedUntil: now };
const permit = (granted: boolean, canAskAgain = false) =>
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain } as never);
const registered = () => standIn.callsTo('POST /devices').map(({ body }) => body.token);

beforeEach(async () => {
    jest.clearAllMocks();
    standIn.on({
        'GET /alerts': { items: [alert], nextCursor: null },
        'GET /alert-rules': { items: [] },
        'GET /alert-recipients': { items: [] },
        'POST /devices': null,
    });
    await signInAs({ role: 'admin' });
});

test('a denied permission shows the way to Settings, alerts still appear, and enabling it registers the phone', async () => {
    permit(false);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderScreen('Activity', ActivityScreen, { tab: 'alerts' });

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(await screen.findByText('2 PII findings within 10 minutes')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
    expect(openSettings).toHaveBeenCalled();
    expect(registered()).toEqual([]);

    permit(true);
    await act(async () => focusManager.onFocus());
    await waitFor(() => expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen());
    await waitFor(() => expect(registered()).toEqual(['ExponentPushToken[phone]']));
});

test('the system asks only after the admin taps Allow', async () => {
    permit(false, true);
    await renderScreen('Activity', ActivityScreen, { tab: 'alerts' });
    const allow = await screen.findByRole('button', { name: 'Allow' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    permit(true);
    fireEvent.press(allow);
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow' })).not.toBeOnTheScreen());
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(registered()).toHaveLength(1));
});

test('the push that opened the app leads to the alerts, and only a newer alert is announced', async () => {
    permit(false);
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({} as never);
    await renderScreen('Settings', AlertWatch);
    expect(openSection).toHaveBeenCalledWith('Activity', { tab: 'alerts' });

    await act(() => queryClient.refetchQueries().then(() => new Promise((resolve) => setTimeout(resolve))));
    expect(screen.queryByText(/^Alert:/)).not.toBeOnTheScreen();
    standIn.on({ 'GET /alerts': { items: [{ ...alert, id: 'a2', count: 3 }] } });
    await act(() => queryClient.refetchQueries());
    expect(await screen.findByText('Alert: 3 PII findings within 10 minutes')).toBeOnTheScreen();
});
