import type { AuditEvent } from '@gateway/contract';
import { expect, test } from 'vitest';
import { withNews, withOlder } from './feed';

const events = (...seconds: number[]) =>
    seconds.map((second) => ({ id: `e${second}`, at: new Date(second * 1_000).toISOString() }) as AuditEvent);
const feed = { items: events(8, 6), nextCursor: '6', liveCursor: 'before' };

test('news takes its place by time, once, even when it committed late', () => {
    const news = { items: events(9, 8, 7), liveCursor: 'after', isComplete: true };
    expect(withNews(feed, news)).toEqual({ items: events(9, 8, 7, 6), nextCursor: '6', liveCursor: 'after' });
});

test('news with a gap is never joined on', () => {
    expect(withNews(feed, { items: events(20), liveCursor: 'after', isComplete: false })).toBeUndefined();
});

test('an older page joins only the feed that asked for it, and leaves the live cursor alone', () => {
    const page = { items: events(5), nextCursor: null, liveCursor: 'after' };
    expect(withOlder(feed, '6', page)).toEqual({ items: events(8, 6, 5), nextCursor: null, liveCursor: 'before' });
    expect(withOlder(feed, '7', page)).toBe(feed);
});
