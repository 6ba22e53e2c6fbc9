import { CATEGORIES } from '@gateway/contract';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { renderScreen, signInAs } from '@/testing/renderScreen';
import { Refusal, standIn } from '@/testing/standInGateway';
import { ConnectionEditorScreen } from './ConnectionEditorScreen';
import { ConnectionSettingsScreen } from './ConnectionSettingsScreen';
import { ConnectionsScreen } from './ConnectionsScreen';
import { PoliciesScreen } from './PoliciesScreen';

const SALES = '0b0e6c1c-52f6-4d53-9c3f-1f6d6a0c7a01';
const policy = (version: number, neverFlag: string[]) => ({
    version,
    neverFlag,
    policies: CATEGORIES.map((category) => ({ category, action: 'mask', customTerms: [] })),
});
const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
    standIn.on({
        'GET /groups': { items: [{ id: SALES, name: 'Sales' }] },
        'GET /connections': { items: [] },
        'GET /access': { models: [], connections: [] },
    });
    await signInAs({ role: 'admin' });
});

test("a stale save is refused, and the admin's terms are kept on top of the newer policy", async () => {
    standIn.on({ 'GET /policies': policy(1, ['Kite']), 'PUT /policies': new Refusal(409, 'stale', 'Stale') });
    await renderScreen('Policies', PoliciesScreen);
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Never-flag list: 1' }));
    await fireEventAsync.changeText(screen.getByLabelText('Type a term, or paste a list'), 'Ada; Grace; kite');
    await press('Add 2 terms');
    await press('Close');
    standIn.on({ 'GET /policies': policy(2, ['Osprey']) });
    await press('Save');
    expect(await screen.findByText('Never-flag list: 1 term added, 1 term removed')).toBeOnTheScreen();

    standIn.on({ 'PUT /policies': ({ body }) => policy(3, body.neverFlag) });
    await press('Load theirs, keep my changes');
    await press('Save');
    await screen.findByText('Policy saved. It applies now.');
    expect(standIn.callsTo('PUT /policies').map(({ body }) => [body.version, body.neverFlag])).toEqual([
        [1, ['Ada', 'Grace', 'Kite']],
        [2, ['Ada', 'Grace', 'Osprey']],
    ]);
});

test('without a connection, the screen says what company search needs', async () => {
    await renderScreen('Connections', ConnectionsScreen);
    expect(await screen.findByText('Company search needs an admin-connected source')).toBeOnTheScreen();
});

test("a bucket is sent with its own type's settings alone, and a refusal keeps the form", async () => {
    standIn.on({ 'POST /connections': new Refusal(400, 'bad_input', 'No such bucket') });
    await renderScreen('ConnectionEditor', ConnectionEditorScreen);
    await fireEventAsync.changeText(screen.getByLabelText('Folder'), '/srv/share');
    await fireEventAsync.press(screen.getByRole('radio', { name: /S3-compatible/ }));
    const typed = {
        'Display name': 'Archive',
        Region: 'eu-west-1',
        Bucket: 'archive ',
        'Access key ID': 'id',
        'Secret access key': 'secret',
        'Key prefix': 'sales/',
    };
    for (const [label, text] of Object.entries(typed))
        await fireEventAsync.changeText(screen.getByLabelText(label), text);
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Sales' }));
    await press('Save');

    await waitFor(() => expect(screen.getByText('No such bucket')).toBeOnTheScreen());
    expect(standIn.callsTo('POST /connections')[0]?.body).toEqual({
        type: 'cloud_storage',
        name: 'Archive',
        settings: {
            region: 'eu-west-1',
            bucket: 'archive',
            accessKeyId: 'id',
            secretAccessKey: 'secret',
            prefixes: { 'sales/': [SALES] },
        },
    });
    expect(screen.getByLabelText('Secret access key')).toHaveDisplayValue('secret');
});

test('an edit leaves the secret out, until a new endpoint needs it, and asks before changing the source', async () => {
    const prefixes = { 'sales/': [SALES], 'sales/pay/': [] };
    const settings = { region: 'eu-west-1', bucket: 'archive', accessKeyId: 'id', prefixes };
    const route = '/connections/c1/settings';
    standIn.on({
        [`GET ${route}`]: { type: 'cloud_storage', name: 'Archive', settings },
        [`PUT ${route}`]: new Refusal(409, 'changed', 'Reload it'),
    });
    const ask = jest
        .spyOn(Alert, 'alert')
        .mockImplementation((_title, _message, buttons) => buttons?.at(-1)?.onPress?.());
    await renderScreen('ConnectionSettings', ConnectionSettingsScreen, { connectionId: 'c1' });
    await fireEventAsync.changeText(await screen.findByLabelText('Display name'), 'Old files');
    await press('Save');
    await screen.findByText('Reload it');
    expect(ask).not.toHaveBeenCalled();

    await fireEventAsync.changeText(screen.getByLabelText('Endpoint (optional)'), 'https://s3.example');
    await press('Save');
    await screen.findByText('Enter it again to use it with a new address');
    await fireEventAsync.changeText(screen.getByLabelText('Secret access key'), 'secret');
    await press('Save');
    await waitFor(() =>
        expect(standIn.callsTo(`PUT ${route}`).map(({ body }) => body)).toEqual([
            { type: 'cloud_storage', name: 'Old files', settings },
            {
                type: 'cloud_storage',
                name: 'Old files',
                settings: { ...settings, endpoint: 'https://s3.example', secretAccessKey: 'secret' },
            },
        ]),
    );
    expect(ask.mock.calls.map(([title]) => title)).toEqual(['Change the source?']);
});
