import { expect, test } from 'vitest';
import { byPeriod } from './byPeriod';

const at = (id: string, localTime: string) => ({ id, updatedAt: new Date(localTime).toISOString() });

test('sections follow local calendar days, and a conversation on two pages shows once', () => {
    const items = [
        at('clock ahead', '2026-03-11T00:01'),
        at('after midnight', '2026-03-10T00:05'),
        at('before midnight', '2026-03-09T23:55'),
        at('a week ago', '2026-03-03T09:00'),
        at('after midnight', '2026-03-02T10:00'),
        at('eight days ago', '2026-03-02T09:00'),
        at('last year', '2025-12-31T12:00'),
    ];
    const sections = byPeriod(items, new Date('2026-03-10T00:10'));
    expect(sections.map(({ key, data }) => [key, ...data.map(({ id }) => id)])).toEqual([
        ['Today', 'clock ahead', 'after midnight'],
        ['Yesterday', 'before midnight'],
        ['Previous 7 days', 'a week ago'],
        ['Previous 30 days', 'eight days ago'],
        ['December 2025', 'last year'],
    ]);
});
