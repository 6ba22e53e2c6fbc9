import type { AuditEvent, AuditLive, AuditPage } from '@gateway/contract';

/** A screen left open for days starts afresh before it holds more than this. */
const MOST_HELD = 5_000;

/** Newest first, each once. Events of one moment keep the gateway's order. */
function merged(newer: AuditEvent[], older: AuditEvent[]): AuditEvent[] {
    const byId = new Map([...newer, ...older].map((event) => [event.id, event]));
    return [...byId.values()].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

/** Gives nothing when the feed must be read afresh, since joining would leave a gap. */
export function withNews(feed: AuditPage, { items, liveCursor, isComplete }: AuditLive): AuditPage | undefined {
    if (items.length === 0) return { ...feed, liveCursor };
    if (!isComplete || feed.items.length > MOST_HELD) return undefined;
    return { ...feed, liveCursor, items: merged(items, feed.items) };
}

/** A page that was asked for before the feed started afresh no longer joins on, and is dropped. */
export function withOlder(feed: AuditPage, cursor: string, page: AuditPage): AuditPage {
    if (feed.nextCursor !== cursor) return feed;
    return { ...feed, nextCursor: page.nextCursor, items: merged(feed.items, page.items) };
}
