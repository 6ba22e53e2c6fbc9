import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { saveDrafts, setDraft } from '@/state/draftStore';
import { useSessionStore } from '@/state/sessionStore';
import { useThemeStore } from '@/state/themeStore';
import { maskedCache } from '@/storage/maskedCache';
import { entries } from '@/testing/keychain';
import { renderScreen } from '@/testing/renderScreen';
import { Refusal, standIn } from '@/testing/standInGateway';
import { SettingsScreen } from './SettingsScreen';

beforeEach(async () => {
    standIn.on({ 'GET /api-keys': { items: [], nextCursor: null }, 'PATCH /me': {} });
    await renderScreen('Settings', SettingsScreen);
});

test('a chosen theme is shown, kept on the device and saved to the account', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(standIn.callsTo('PATCH /me')[0]?.body).toEqual({ theme: 'dark' }));
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(useThemeStore.getState().scheme).toBe('dark');
    expect(await AsyncStorage.getItem('theme')).toBe('dark');
});

test('a refused key keeps its name in the form, with the reason', async () => {
    standIn.on({ 'POST /api-keys': new Refusal(400, 'too_many', 'Revoke a key first') });
    fireEvent.press(screen.getByRole('button', { name: 'Create a key' }));
    fireEvent.changeText(screen.getByLabelText('Key name'), 'Editor');
    fireEvent.press(screen.getByRole('button', { name: 'Create' }));

    expect(await screen.findByText('Revoke a key first')).toBeOnTheScreen();
    expect(screen.getByLabelText('Key name')).toHaveDisplayValue('Editor');
});

test('signing out wipes the device even when the gateway is out of reach', async () => {
    setDraft('new', 'Call Jane Roe');
    await saveDrafts();
    await maskedCache.write('conversations', ['Call [PERSON_1]']);
    expect([...entries.values()]).toContain('Call Jane Roe');
    standIn.isReachable = false;
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons?.at(-1)?.onPress?.());

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await waitFor(async () => expect([...entries.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]));
    expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: false });
});
