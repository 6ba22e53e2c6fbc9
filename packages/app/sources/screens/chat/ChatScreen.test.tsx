import { type Finding, MODEL_FORBIDDEN } from '@gateway/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { queryClient } from '@/gateway/queryClient';
import { getDraft, NEW_CHAT_DRAFT } from '@/state/draftStore';
import { useSessionStore } from '@/state/sessionStore';
import { renderScreen, signInAs } from '@/testing/renderScreen';
import { events, IDS, ScriptedChat, storedMessage } from '@/testing/scriptedChat';
import { Refusal, standIn } from '@/testing/standInGateway';
import { ChatScreen } from './ChatScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('react-native-enriched-html', () => ({ EnrichedTextInput: require('@/testing/nativeEditor').NativeEditor }));

const PERSON: Finding = {
    category: 'PII',
    type: 'PERSON',
    start: 6,
    end: 16,
    action: 'mask',
    placeholder: '[PERSON_1]',
};
const ASTHMA: Finding = {
    category: 'PHI',
    type: 'CONDITION',
    start: 8,
    end: 14,
    action: 'warn',
    placeholder: '[CONDITION_1]',
};
const { stage, findings, token, restored, done } = events;

let chat: ScriptedChat;
beforeEach(() => {
    chat = new ScriptedChat();
});

const composerText = () => screen.getByLabelText('Message').props.text;
const press = async (name: string | RegExp) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function send(text: string) {
    if (!useSessionStore.getState().session) await renderScreen('Chat', ChatScreen);
    await fireEventAsync(screen.getByLabelText('Message'), 'changeText', { nativeEvent: { value: text } });
    await press('Send');
}

async function startReply(text = 'Hello') {
    await send(text);
    await chat.play(stage('scanning'), findings(text), stage('generating'));
}

it('masks the prompt, streams the reply restored, and copies it', async () => {
    standIn.on({ [`GET /messages/${IDS.prompt}/originals`]: { originals: { '[PERSON_1]': 'Jane *Roe*' } } });
    await send('Email Jane *Roe*');
    expect(composerText()).toBe('');
    await chat.play(stage('scanning'));
    expect(screen.getAllByText('Scanning')).not.toHaveLength(0);

    await chat.play(findings('Email [PERSON_1]', [PERSON]), stage('generating'), token('Dear '));
    await chat.play(restored('Jane *Roe*', '[PERSON_1]'), done());
    expect(screen.getByTestId('restored')).toHaveTextContent('Jane *Roe*');
    expect(screen.queryByText('Generating')).toBeNull();
    await press('Copy reply');
    expect(setStringAsync).toHaveBeenLastCalledWith('Dear Jane *Roe*');

    await press(/^\[PERSON_1\]/);
    await waitFor(() => expect(screen.getAllByText('Jane *Roe*')).toHaveLength(2));
    expect(screen.getByText('Personal data · Name')).toBeOnTheScreen();
});

it('drops the text so far when generating starts again', async () => {
    await startReply();
    await chat.play(token('First try'));
    await chat.play(stage('generating'), token('Second try'));
    expect(screen.queryByText(/First try/)).toBeNull();
    expect(screen.getByText('Second try')).toBeOnTheScreen();
});

it('numbers the lines of an open fence, and copies the code', async () => {
    await startReply();
    await chat.play(token('```python\ndef total():\n    return 1'));
    expect(screen.getByTestId('line-numbers', { includeHiddenElements: true })).toHaveTextContent('1 2');
    expect(screen.getByText('return')).toHaveStyle({ color: '#1D4ED8' });
    await press('Copy code');
    expect(setStringAsync).toHaveBeenLastCalledWith('def total():\n    return 1');
});

it('asks about a warning: Edit returns the text, and Send anyway streams', async () => {
    const warned = [stage('scanning'), findings('She has asthma', [ASTHMA])];
    await send('She has asthma');
    await chat.play(...warned, done('pending'));
    expect(screen.getByText('Health data · Condition')).toBeOnTheScreen();
    await press('Edit');
    expect(composerText()).toBe('She has asthma');

    await press('Send');
    await chat.play(...warned, done('pending'));
    await press('Send anyway');
    await chat.play(...warned, stage('generating'), token('Noted'), done());
    expect(screen.getByText('Noted')).toBeOnTheScreen();
    expect(screen.queryByText('Send anyway')).toBeNull();
    expect(standIn.callsTo('POST /chat/confirm').map(({ body }) => body.decision)).toEqual(['edit', 'send']);
    const [first, second] = standIn.callsTo('POST /chat');
    expect(first?.body.requestId).not.toBe(second?.body.requestId);
});

it('names a block and returns the text', async () => {
    await send('Card 4111 1111 1111 1111');
    await chat.play(stage('scanning'), { event: 'blocked', data: { category: 'PCI' } });
    expect(screen.getByText('Blocked by policy: PCI')).toBeOnTheScreen();
    expect(screen.getByText(/doesn't let payment card data reach a model/)).toBeOnTheScreen();
    expect(composerText()).toBe('Card 4111 1111 1111 1111');
});

it('stops a reply and keeps its text', async () => {
    await startReply();
    await chat.play(token('Once upon'));
    await press('Stop');
    expect(standIn.callsTo(`DELETE /chat/${IDS.reply}`)).toHaveLength(1);
    await chat.play(done('stopped'));
    expect(screen.getByText('Once upon')).toBeOnTheScreen();
    expect(screen.getByText('Stopped · Swift')).toBeOnTheScreen();
});

it('returns the text after Stop during the scan', async () => {
    await send('Hello');
    await chat.play(stage('scanning'));
    await press('Stop');
    await chat.play(done('stopped'));
    expect(composerText()).toBe('Hello');
    expect(screen.queryByLabelText('You')).toBeNull();
});

it('fails a cut stream, and retries the stored prompt', async () => {
    await startReply();
    await chat.play(token('Half a'));
    await chat.cut();
    expect(screen.getByText('Reply failed. The connection was lost.')).toBeOnTheScreen();
    await press('Retry');
    expect(standIn.callsTo('POST /chat/retry')[0]?.body.messageId).toBe(IDS.prompt);
    await chat.play(stage('scanning'), findings('Hello'), stage('generating'), token('Whole'), done());
    expect(screen.queryByText(/Half a|Reply failed/)).toBeNull();
});

it('sends again a prompt that was cut off before it was stored', async () => {
    await send('Hello');
    await chat.play(stage('scanning'));
    await chat.cut();
    await press('Retry');
    expect(standIn.callsTo('POST /chat').map(({ body }) => body.text)).toEqual(['Hello', 'Hello']);
});

it('opens the selector for a removed model, and sends with the new one', async () => {
    standIn.on({ 'POST /chat': new Refusal(403, MODEL_FORBIDDEN.code, MODEL_FORBIDDEN.message) });
    await send('Hello');
    expect(await screen.findAllByText(MODEL_FORBIDDEN.message)).not.toHaveLength(0);
    await fireEventAsync.press(screen.getByRole('radio', { name: /Sage/ }));
    await press('Send');
    expect(standIn.callsTo('POST /chat')[1]?.body).toMatchObject({ text: 'Hello', modelId: 'sage' });
});

it('lists recent models newest first, without those no longer allowed', async () => {
    await signInAs({ recentModelIds: ['claims', 'removed', 'swift'] });
    await renderScreen('Chat', ChatScreen);
    await press('Model: Auto');
    const recent = within(await screen.findByLabelText('Recent selections')).getAllByRole('radio');
    expect(recent).toHaveLength(2);
    expect(recent[0]).toHaveTextContent(/Claims.*Custom/);
    expect(recent[1]).toHaveTextContent(/Swift/);
});

it('keeps the draft when the session has expired', async () => {
    standIn.on({ 'POST /conversations': new Refusal(401, 'unauthorised', 'Sign in') });
    await send('Hello');
    expect(useSessionStore.getState().session).toBeNull();
    expect(getDraft(NEW_CHAT_DRAFT)).toBe('Hello');
});

it('caches only masked text, and shows it read-only when offline', async () => {
    chat.messages = [
        storedMessage('user', {
            text: 'She has asthma',
            maskedText: 'She has [CONDITION_1]',
            attachments: [{ fileId: IDS.file, name: 'Jane Roe.pdf', maskedName: '[PERSON_1].pdf' }],
        }),
        storedMessage('assistant', {
            text: 'Tell Jane Roe [1]',
            maskedText: 'Tell [PERSON_1] [1]',
            sources: [{ index: 1, id: IDS.source, title: 'Jane Roe notes' }],
        }),
    ];
    await renderScreen('Chat', ChatScreen, { conversationId: IDS.conversation });
    expect(await screen.findByRole('button', { name: 'Source 1: Jane Roe notes' })).toBeOnTheScreen();
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/Jane|asthma/);

    standIn.isReachable = false;
    await act(() => queryClient.resetQueries());
    expect(await screen.findByText('She has [CONDITION_1]')).toBeOnTheScreen();
    expect(await screen.findByText("Offline – messages can't be sent")).toBeOnTheScreen();
    expect(screen.getByLabelText('Message').props.editable).toBe(false);
});
