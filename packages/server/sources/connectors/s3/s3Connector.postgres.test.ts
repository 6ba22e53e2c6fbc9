import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { serve } from '../../../testing/fakeService';
import { startSeaweed } from '../../../testing/seaweed';
import { DocumentError } from '../connector';
import { s3Connector } from './s3Connector';

let s3: Awaited<ReturnType<typeof startSeaweed>>;
beforeAll(async () => {
    s3 = await startSeaweed();
});
afterAll(() => s3?.stop());

const connect = (prefixes, more = {}) =>
    s3Connector({ ...s3.settings, prefixes, ...more }, new AbortController().signal);

test('lists by prefix, reads awkward keys, and follows changes and deletions', async () => {
    const awkward = "sales/Q1 + Q2 (50% off) é&'.txt";
    for (const key of [awkward, 'sales/pay/bonus.txt', 'sales/logo.png', 'sales-archive/old.txt'])
        await s3.call('PUT', key, `About ${key}`);
    const connector = connect({ sales: ['sales'], '/sales/pay/': ['finance'] });
    const { documents, removedKeys } = await connector.changes();
    expect(removedKeys).toBeUndefined();
    expect(Object.fromEntries(documents.map(({ key, groupIds }) => [key, groupIds]))).toEqual({
        [awkward]: ['sales'],
        'sales/pay/bonus.txt': ['finance'],
    });
    for (const document of documents) expect(String(await connector.read(document))).toBe(`About ${document.key}`);

    const [offer, bonus] = documents.toSorted((a, b) => b.key.length - a.key.length);
    await s3.call('PUT', awkward, 'Changed');
    await s3.call('DELETE', bonus.key);
    const after = (await connector.changes()).documents;
    expect(after).toMatchObject([{ key: awkward, sizeBytes: 7 }]);
    expect(after[0].version).not.toBe(offer.version);
    await expect(connector.read(bonus)).rejects.toThrow(DocumentError);
    await expect(connector.read({ ...offer, key: 'sales/../sales-archive/old.txt' })).rejects.toThrow('".." part');
});

test('pages through more than 1,000 keys', async () => {
    const put = async (lane: number) => {
        for (let n = 0; n < 101; n++) await s3.call('PUT', `many/${lane} ${n}.md`, '');
    };
    await Promise.all(Array.from({ length: 10 }, (_, lane) => put(lane)));
    const { documents } = await connect({ many: ['all'] }).changes();
    expect([documents.length, new Set(documents.map(({ key }) => key)).size]).toEqual([1_010, 1_010]);
});

test('names the cause of a refusal', async () => {
    await expect(connect({ '/': ['all'] }, { secretAccessKey: 'wrong' }).changes()).rejects.toThrow(
        '403 (SignatureDoesNotMatch)',
    );
    await expect(connect({ '/': ['all'] }, { bucket: 'absent' }).changes()).rejects.toThrow('404 (NoSuchBucket)');
});

test('a listing that is cut short is not taken for an empty bucket', async () => {
    const server = await serve(() => ({ body: '<ListBucketResult><IsTruncated>false</IsTruncated><Contents>' }));
    onTestFinished(server.stop);
    await expect(connect({ '/': ['all'] }, { endpoint: server.url }).changes()).rejects.toThrow("can't be understood");
});
