import { expect, test } from 'vitest';
import { axisTicks } from './axisTicks';

test.each([
    [[0, 0], 1, [0, 1]],
    [[1, 2], 1, [0, 1, 2]],
    [[12, 87], 1, [0, 50, 100]],
    [[0.05, 0.25], 0.1, [0, 0.1, 0.2, 0.3]],
    [[-230, 50], 1, [-300, -200, -100, 0, 100]],
    [[-5, -1], 1, [-6, -4, -2, 0]],
])('the axis for %j', (values, finest, ticks) => expect(axisTicks(values, finest)).toEqual(ticks));
