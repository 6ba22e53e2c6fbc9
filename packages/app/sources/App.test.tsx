import { createHash } from 'node:crypto';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { isRootedExperimentalAsync } from 'expo-device';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Alert } from 'react-native';
import { getTags } from 'react-native-device-info';
import { refreshProfile } from '@/gateway/profile';
import { stackRoutes } from '@/navigation/openSection';
import { forgetPlace } from '@/navigation/place';
import { getDraft, setDraft } from '@/state/draftStore';
import { entries } from '@/testing/keychain';
import { sessionOf, signInAs } from '@/testing/renderScreen';
import { Refusal, standIn } from '@/testing/standInGateway';
import { App } from './App';

jest.mock('expo-device', () => ({ isDevice: true, isRootedExperimentalAsync: jest.fn(async () => false) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        CryptoDigestAlgorithm: {},
        CryptoEncoding: {},
        randomUUID: () => crypto.randomUUID(),
        getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
        digestStringAsync: async (_: unknown, text: string) =>
            crypto.createHash('sha256').update(text).digest('base64'),
    };
});

const CALLBACK = 'com.example.aigateway:/callback?code=abc';
const pageOf = (...items: unknown[]) => ({ items, nextCursor: null });
const chat = {
    id: '7d1f7c52-3c0e-4a55-8f0b-5a4e1d9b2c01',
    title: 'Email Jane Roe',
    maskedTitle: 'Email [PERSON_1]',
    modelId: null,
    assistantId: null,
    useCompanyData: false,
    updatedAt: new Date().toISOString(),
};
// The drawer's content is hidden from screen readers while it is shut.
const inDrawer = { includeHiddenElements: true };

beforeEach(() => {
    forgetPlace();
    jest.mocked(openAuthSessionAsync).mockReset().mockResolvedValue({ type: 'success', url: CALLBACK });
    standIn.on({
        'GET /auth/info': { demoDomain: null },
        'POST /auth/resolve': {
            idpConnection: { authorizationEndpoint: 'https://idp.example/auth', clientId: 'app', scopes: ['openid'] },
        },
        'POST /auth/exchange': sessionOf(),
        'GET /conversations': pageOf(chat),
        [`GET /conversations/${chat.id}`]: chat,
        [`GET /conversations/${chat.id}/messages`]: pageOf(),
        'GET /models': pageOf(),
        'GET /assistants': pageOf(),
        'GET /api-keys': pageOf(),
    });
});

async function continueWithSso() {
    fireEvent.changeText(await screen.findByLabelText('Organisation domain'), 'clinic.example');
    await fireEvent.press(screen.getByRole('button', { name: 'Continue with SSO' }));
}

test('signs in through the system browser with PKCE, and keeps the token in the keychain', async () => {
    await renderAsync(<App />);
    await continueWithSso();

    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
    const asked = Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[0] ?? '').searchParams);
    const proof = standIn.callsTo('POST /auth/exchange')[0]?.body;
    expect(proof).toMatchObject({ callbackUrl: CALLBACK, state: asked.state, nonce: asked.nonce });
    expect([asked.redirect_uri, proof.redirectUri]).toEqual(Array(2).fill('com.example.aigateway:/callback'));
    expect(asked.code_challenge).toBe(createHash('sha256').update(proof.codeVerifier).digest('base64url'));
    expect([...entries.values()].join('')).toContain('token-of-user-1');
});

test('closing the browser leaves the form as it was', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);
    await renderAsync(<App />);
    await continueWithSso();

    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue with SSO' })).toBeEnabled());
    expect(standIn.callsTo('POST /auth/exchange')).toEqual([]);
});

test.each([
    ['traces of rooting', () => jest.mocked(isRootedExperimentalAsync).mockResolvedValueOnce(true)],
    ['test keys', () => jest.mocked(getTags).mockResolvedValueOnce('test-keys')],
])('a device with %s is blocked, even with a session', async (_, makeRooted) => {
    await signInAs();
    makeRooted();
    await renderAsync(<App />);

    expect(await screen.findByText("This device can't be used")).toBeOnTheScreen();
    expect(standIn.calls).toEqual([]);
});

test('after an expired session the user is back in the same chat, with its draft', async () => {
    await signInAs();
    await renderAsync(<App />);
    fireEvent.press(await screen.findByText(chat.title, inDrawer));
    await act(async () => setDraft(chat.id, 'And copy in her manager'));

    standIn.on({ 'GET /me': new Refusal(401, 'unauthenticated', 'Sign in') });
    await act(refreshProfile);
    expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
    expect([...entries.values()].join('')).not.toContain('token-of');
    await continueWithSso();

    await screen.findByRole('button', { name: 'Open menu' });
    expect(stackRoutes()).toMatchObject([{ name: 'Chat', params: { conversationId: chat.id } }]);
    expect(getDraft(chat.id)).toBe('And copy in her manager');
});

test('a section opens over the chat, and deleting that chat leaves a new one under it', async () => {
    await signInAs();
    await renderAsync(<App />);
    fireEvent.press(await screen.findByText(chat.title, inDrawer));
    fireEvent.press(screen.getByLabelText('Settings', inDrawer));
    expect(stackRoutes()).toMatchObject([{ name: 'Chat', params: { conversationId: chat.id } }, { name: 'Settings' }]);

    standIn.on({ [`DELETE /conversations/${chat.id}`]: null, 'GET /conversations': pageOf() });
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons?.at(-1)?.onPress?.());
    fireEvent.press(screen.getByLabelText(`Options for ${chat.title}`, inDrawer));
    fireEvent.press(screen.getByText('Delete', inDrawer));

    expect(await screen.findByText('Your conversations will appear here.', inDrawer)).toBeOnTheScreen();
    expect(stackRoutes().map(({ name, params }) => [name, params])).toEqual([
        ['Chat', undefined],
        ['Settings', undefined],
    ]);
});
