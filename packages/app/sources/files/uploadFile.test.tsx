import { LIMITS } from '@gateway/contract';
import { waitFor } from '@testing-library/react-native';
import { standIn } from '@/testing/standInGateway';
import { uploadFile } from './uploadFile';

const mockDeleted = jest.fn();
jest.mock('expo-file-system', () => ({
    File: function File(uri: string) {
        return { exists: true, delete: () => mockDeleted(uri) };
    },
}));

const picked = { uri: 'file:///cache/notes.pdf', name: 'notes.pdf', size: 2_000, lastModified: 0 };
const options = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });

beforeEach(() => {
    mockDeleted.mockClear();
    standIn.on({ 'POST /files': { id: 'f1', status: 'indexing' }, 'DELETE /files/f1': null });
});

test("waits until the gateway has read the file, and deletes the picker's copy", async () => {
    const statuses = ['indexing', 'ready'];
    standIn.on({ 'GET /files/f1': () => ({ id: 'f1', status: statuses.shift() }) });

    expect(await uploadFile(picked, options())).toEqual({ id: 'f1', status: 'ready' });
    expect(mockDeleted).toHaveBeenCalledWith(picked.uri);
    expect(standIn.callsTo('DELETE /files/f1')).toEqual([]);
});

test("a file that can't be read is refused with the gateway's reason, and removed", async () => {
    standIn.on({ 'GET /files/f1': { id: 'f1', status: 'failed', error: 'The PDF has a password' } });

    await expect(uploadFile(picked, options())).rejects.toThrow('The PDF has a password');
    await waitFor(() => expect(standIn.callsTo('DELETE /files/f1')).toHaveLength(1));
});

test('a file over 20 MB is refused before any of it is sent', async () => {
    await expect(uploadFile({ ...picked, size: LIMITS.fileBytes + 1 }, options())).rejects.toThrow('at most 20 MB');
    expect(standIn.calls).toEqual([]);
    expect(mockDeleted).toHaveBeenCalledWith(picked.uri);
});
