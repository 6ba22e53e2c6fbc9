import { afterEach, beforeEach, expect, test } from 'vitest';
import { FakeGraph, groupGrant } from '../../../testing/fakeGraph';
import { type Changes, DocumentError } from '../connector';
import { microsoft365Connector } from './microsoft365Connector';

let graph: FakeGraph;
beforeEach(async () => {
    graph = await new FakeGraph().start();
    graph.put({ id: 'deals', name: 'Deals', permissions: [groupGrant('entra-sales')] });
    graph.put({ id: 'books', name: 'Books', permissions: [groupGrant('entra-finance')] });
    graph.put({ id: 'inner', name: 'Inner', parent: 'deals' });
    graph.put({ id: 'a', name: 'a.txt', parent: 'inner', content: 'Alpha' });
    graph.put({ id: 'b', name: 'b.txt', parent: 'books', content: 'Beta' });
    graph.put({ id: 'logo', name: 'logo.png', parent: 'deals', content: 'Picture' });
});
afterEach(() => graph.stop());

function connect(more = {}) {
    const settings = { ...graph.settings, groups: { 'ENTRA-SALES': ['sales'], 'entra-finance': ['finance'] }, ...more };
    return microsoft365Connector(
        settings,
        { microsoftLogin: graph.url, microsoftGraph: graph.url },
        new AbortController().signal,
    );
}
const readers = ({ documents }: Changes) => Object.fromEntries(documents.map(({ key, groupIds }) => [key, groupIds]));

test('lists through pages, throttling and expiring tokens, and downloads without the token', async () => {
    graph.upcoming = [
        { status: 429, headers: { 'retry-after': '0.05' } },
        { status: 503, headers: { 'retry-after': '0.05' } },
    ];
    const connector = connect();
    const changes = await connector.changes();
    expect(readers(changes)).toEqual({ a: ['sales'], b: ['finance'] });
    expect(await Promise.all(changes.documents.map(async (one) => String(await connector.read(one))))).toEqual([
        'Alpha',
        'Beta',
    ]);
    expect(graph.tokensIssued).toBe(2);
});

test('only a lasting grant of reading to a mapped group counts', async () => {
    const toSales = { grantedToV2: null, grantedToIdentitiesV2: [{ group: { id: 'entra-sales' } }] };
    graph.share('b', [
        groupGrant('entra-sales', { roles: ['SP.Limited Access'] }),
        groupGrant('entra-sales', { expirationDateTime: '2027-01-01T00:00:00Z' }),
        groupGrant('', { ...toSales, link: { scope: 'organization' } }),
        { roles: ['owner'], grantedToV2: { siteGroup: { id: 'entra-sales' }, user: { id: 'entra-sales' } } },
        groupGrant('unmapped'),
    ]);
    expect(readers(await connect().changes()).b).toEqual(['finance']);
    graph.share('b', [
        groupGrant('x'),
        groupGrant('', { ...toSales, link: { scope: 'users' }, expirationDateTime: '0001-01-01T00:00:00Z' }),
    ]);
    expect(readers(await connect().changes()).b.sort()).toEqual(['finance', 'sales']);
});

test('a later sync gets only what changed', async () => {
    const { cursor } = await connect().changes();
    graph.put({ id: 'books' });
    graph.share('b', [groupGrant('entra-sales')]);
    graph.put({ id: 'a', content: 'Edited, then deleted' });
    graph.remove('a');
    const changes = await connect().changes(cursor);
    expect(readers(changes)).toEqual({ b: ['sales', 'finance'] });
    expect(changes.removedKeys).toContain('a');
    expect(await connect().changes(changes.cursor)).toMatchObject({ documents: [], removedKeys: [] });
});

test.each([
    ['is shared anew', () => graph.share('deals', []), []],
    ['is moved', () => graph.put({ id: 'inner', parent: 'books' }), ['finance']],
    [
        'outlives the feed',
        () => graph.upcoming.push({ status: 410, body: { error: { code: 'resyncChangesApplyDifferences' } } }),
        ['sales'],
    ],
])('everything is listed again when a folder %s', async (_, change, expected) => {
    const { cursor } = await connect().changes();
    change();
    const changes = await connect().changes(cursor);
    expect([readers(changes), changes.removedKeys]).toEqual([{ a: expected, b: ['finance'] }, undefined]);
});

test('failures name their cause and nothing else', async () => {
    await expect(connect({ clientSecret: 'mistyped' }).changes()).rejects.toThrow(
        /^(?!.*mistyped).*401 \(invalid_client\)/,
    );
    graph.put({ id: 'a', isBlocked: true });
    const [document] = (await connect().changes()).documents;
    await expect(connect().read(document)).rejects.toThrow(DocumentError);
});

test('the token is not sent to a paging link on another host', async () => {
    const other = await new FakeGraph().start();
    graph.upcoming = [{ body: { value: [], '@odata.nextLink': `${other.url}/v1.0/next` } }];
    await expect(
        connect()
            .changes()
            .finally(() => other.stop()),
    ).rejects.toThrow("can't be understood");
});
