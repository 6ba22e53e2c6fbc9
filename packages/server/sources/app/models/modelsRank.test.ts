import { expect, test } from 'vitest';
import { STAND_IN_BASE_URL } from './modelEndpoint';
import type { StoredModel } from './modelsAllowed';
import { modelsRank } from './modelsRank';
import { taskDetect } from './taskDetect';

test.each([
    ['Write a TypeScript function that sorts an array', 'code'],
    ['Why does this fail?\n```\nx = y[0]\n```', 'code'],
    ['I get a NullPointerException on start', 'code'],
    ['How do I join two tables in SQL?', 'code'],
    ['Summarise this report about our Python training', 'summarising'],
    [`${'The board met. '.repeat(5_000)}Give me the key points.`, 'summarising'],
    ['Where can I find the travel policy?', 'search'],
    ['Explain our dress code', 'general'],
    ['Explain the function of the liver', 'general'],
    ['Write a code of conduct for volunteers', 'general'],
    ['Email [PERSON_1] about the audit', 'general'],
])('detects the task of prompt %#', (prompt, task) => expect(taskDetect(prompt, false)).toBe(task));

const models = [
    { id: 'stand-in', strengths: ['code', 'general'], baseUrl: STAND_IN_BASE_URL },
    { id: 'finder', strengths: ['search'] },
    { id: 'first', strengths: ['general'] },
    { id: 'second', strengths: ['general'] },
    { id: 'coder', strengths: ['Coding'] },
] as StoredModel[];

test.each([
    ['Fix this bug', false, [], 'coder first second finder stand-in'],
    ['Hello', false, [], 'first second finder coder stand-in'],
    ['Hello', false, ['stand-in', 'coder', 'second', 'first'], 'second first coder finder stand-in'],
    ['Hello', true, [], 'finder first second coder stand-in'],
])('ranks for %j, searching %j, after %j', (prompt, searching, recentModelIds, order) => {
    expect(modelsRank(models, { prompt, searching, recentModelIds }).map(({ id }) => id)).toEqual(order.split(' '));
});
