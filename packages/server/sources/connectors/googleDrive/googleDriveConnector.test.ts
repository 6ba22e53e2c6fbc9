import { afterEach, beforeEach, expect, test } from 'vitest';
import { driveError, FakeDrive } from '../../../testing/fakeDrive';
import { type Changes, DocumentError } from '../connector';
import { FOLDER } from './driveShapes';
import { googleDriveConnector } from './googleDriveConnector';

const group = (name: string, more = {}) => ({
    type: 'group',
    role: 'reader',
    emailAddress: `${name}@acme.example`,
    ...more,
});

let drive: FakeDrive;
beforeEach(async () => {
    drive = await new FakeDrive().start();
    drive.put({ id: 'deals', name: 'Deals.txt', mimeType: FOLDER, permissions: [group('Sales')] });
    drive.put({ id: 'a', name: 'a.txt', parent: 'deals', content: 'Alpha' });
    drive.put({ id: 'old', name: 'old.txt', parent: 'deals', content: 'Old', trashed: true });
    drive.put({ id: 'link', name: 'link.pdf', parent: 'deals', mimeType: 'application/vnd.google-apps.shortcut' });
    drive.put({
        id: 'b',
        name: 'Budget',
        mimeType: 'application/vnd.google-apps.spreadsheet',
        content: 'Beta',
        permissions: [group('finance')],
    });
});
afterEach(() => drive.stop());

function connect(more = {}) {
    const settings = {
        ...drive.settings,
        groups: { 'sales@acme.example': ['sales'], 'finance@acme.example': ['finance'] },
        ...more,
    };
    return googleDriveConnector(
        settings,
        { googleOauth: drive.url, googleApi: drive.url },
        new AbortController().signal,
    );
}
const readers = ({ documents }: Changes) => Object.fromEntries(documents.map(({ key, groupIds }) => [key, groupIds]));

test("lists through pages, throttling and expiring tokens, and exports Google's formats", async () => {
    drive.upcoming = [driveError(403, 'userRateLimitExceeded'), driveError(429, 'rateLimitExceeded')];
    const connector = connect();
    const changes = await connector.changes();
    expect(readers(changes)).toEqual({ a: ['sales'], b: ['finance'] });
    expect(await Promise.all(changes.documents.map(async (one) => String(await connector.read(one))))).toEqual([
        'Alpha',
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet of Beta',
    ]);
    expect(drive.tokensIssued).toBe(2);
});

test('only a lasting grant of the content to a mapped group counts', async () => {
    const limits = [
        { view: 'metadata' },
        { deleted: true },
        { expirationTime: '2027-01-01T00:00:00Z' },
        { type: 'user' },
    ];
    drive.put({
        id: 'b',
        permissions: [...limits.map((limit) => group('sales', limit)), { type: 'anyone' }, group('finance')],
    });
    expect(readers(await connect().changes()).b).toEqual(['finance']);
});

test('a later sync gets only what changed', async () => {
    const { cursor } = await connect().changes();
    drive.put({ id: 'a', trashed: true });
    drive.remove('old');
    drive.put({ id: 'b', permissions: [group('sales')] });
    const changes = await connect().changes(cursor);
    expect([readers(changes), changes.removedKeys]).toEqual([{ b: ['sales'] }, ['a', 'old']]);
    expect(await connect().changes(changes.cursor)).toMatchObject({ documents: [], removedKeys: [] });
});

test.each([
    ['is shared anew', () => drive.put({ id: 'deals', permissions: [] })],
    ['is removed', () => drive.remove('deals')],
])('everything is listed again when a folder %s', async (_, change) => {
    const { cursor } = await connect().changes();
    change();
    const changes = await connect().changes(cursor);
    expect([readers(changes), changes.removedKeys]).toEqual([{ a: [], b: ['finance'] }, undefined]);
});

test('the key is taken however it was pasted', async () => {
    const { privateKey } = drive.settings;
    for (const pasted of [JSON.stringify({ private_key: privateKey }), privateKey.replaceAll('\n', ' ')]) {
        expect((await connect({ privateKey: pasted }).changes()).documents).toHaveLength(2);
    }
    await expect(connect({ privateKey: 'nonsense' }).changes()).rejects.toThrow("private key can't be read");
});

test('failures name their cause, and a partial listing is one', async () => {
    await expect(connect({ impersonatedUser: 'other@acme.example' }).changes()).rejects.toThrow('unauthorized_client');
    drive.upcoming = [{ body: { startPageToken: '1' } }, { body: { incompleteSearch: true, files: [] } }];
    await expect(connect().changes()).rejects.toThrow('only some of the files');
    const [, budget] = (await connect().changes()).documents;
    drive.upcoming = [driveError(403, 'exportSizeLimitExceeded')];
    const error = await connect()
        .read(budget)
        .catch((thrown) => thrown);
    expect(error).toBeInstanceOf(DocumentError);
    expect(error.message).toContain('exportSizeLimitExceeded');
});
