import { expect, test } from 'vitest';
import { z } from 'zod';
import { typedNumber } from './typedNumber';

test.each([
    ['2.5', 2.5],
    [' 2,50 ', 2.5],
    ['1500', 1500],
    ['1,500', undefined],
    ['1.500', undefined],
    ['', undefined],
    ['ten', undefined],
    ['-1', undefined],
])('"%s" reads as %s', (text, number) => expect(typedNumber(z.number().min(0)).safeParse(text).data).toBe(number));
