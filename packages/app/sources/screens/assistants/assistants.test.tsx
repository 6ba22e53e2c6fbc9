import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { Refusal, standIn } from '@/testing/standInGateway';
import { AssistantEditorScreen } from './AssistantEditorScreen';
import { AssistantsScreen } from './AssistantsScreen';

const file = (id: string) => ({ id, name: `${id}.pdf`, status: 'ready' });
const assistant = (id: string, isOwner: boolean) => ({
    id,
    isOwner,
    name: id,
    instructions: '',
    modelId: null,
    files: [file('old'), file('new')],
    connectionIds: [],
    visibility: 'private',
    sharedGroupIds: [],
});

beforeEach(() =>
    standIn.on({
        'GET /assistants': { items: [assistant('Mine', true), assistant('Theirs', false)] },
        'GET /models': { items: [] },
        'GET /connections': { items: [] },
    }),
);

test('only its owner is offered to edit an assistant', async () => {
    await renderScreen('Assistants', AssistantsScreen);
    expect(await screen.findByRole('button', { name: 'Chat with Theirs' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit Mine' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit Theirs' })).toBeNull();
});

test('instructions over the limit are refused uncut, and a failed save is shown', async () => {
    standIn.on({ 'PUT /assistants/Mine': new Refusal(503, 'busy', 'Try again shortly') });
    await renderScreen('AssistantEditor', AssistantEditorScreen, { assistantId: 'Mine' });
    await fireEventAsync.changeText(await screen.findByLabelText('Instructions'), 'x'.repeat(8_001));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Remove old.pdf' }));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('At most 8,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Instructions').props.value).toHaveLength(8_001);
    expect(screen.queryByRole('radio', { name: 'Shared' })).toBeNull();

    await fireEventAsync.changeText(screen.getByLabelText('Instructions'), 'Be brief.');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('Try again shortly')).toBeOnTheScreen();
    expect(standIn.callsTo('PUT /assistants/Mine').map(({ body }) => body)).toMatchObject([
        { instructions: 'Be brief.', fileIds: ['new'] },
    ]);
});
