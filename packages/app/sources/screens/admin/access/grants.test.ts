import { expect, test } from 'vitest';
import { updateOf, withTick } from './grants';

const tick = (groupId: string, isGranted: boolean) => ({ kind: 'models', id: 'a', groupId, isGranted }) as const;

test('a save keeps what another admin granted or took away meanwhile', () => {
    const latest = {
        models: [
            { id: 'a', allowedGroupIds: ['sales', 'legal'] },
            { id: 'b', allowedGroupIds: [] },
        ],
        connections: [],
    };
    expect(updateOf([tick('finance', true), tick('sales', false)], latest)).toEqual({
        models: { a: ['legal', 'finance'] },
        connections: {},
    });
});

test('a second tap takes back the first', () => {
    expect(withTick([tick('sales', true)], tick('sales', false))).toEqual([]);
});
