import { describe, expect, test } from 'vitest';
import { testMarked } from '../detectors/markedCases';
import { TermMatcher } from './termMatcher';

const TERMS = [
    'Red Falcon',
    'Red Falcon Two',
    'Ore',
    'Crème Brûlée',
    'Delta++',
    '.Lark',
    'Titan',
    'Straße',
    'Сокол',
    'Οδός',
    '青龍',
    'X-17',
    'Offline',
    'R&D Nine',
];
const secret = (terms) => new TermMatcher(terms.map((term) => ({ term, category: 'SECRET' })));

describe('custom terms', () => {
    const matcher = secret(TERMS);
    testMarked(
        (text) => matcher.find(text),
        `
        «TERM RED FALCON»'s plan, «TERM red⏎  falcon» and «TERM Red Falcon Two»
        «TERM red-falcon», «TERM red_falcon».pdf, #«TERM RedFalcon» and **«TERM Red** Falcon»
        «TERM ore», but not store, ores, oreé or red. Falcon
        «TERM CREME BRULEE» and «TERM cre\u0300me bru\u0302le\u0301e»
        («TERM delta++») but not delta or delta + +
        «TERM .lark» but not the end. Lark
        «TERM STRASSE», «TERM СОКОЛ» not соколы, «TERM ΟΔΟΣ», 計画«TERM 青龍»です
        «TERM x‑17», «TERM X17» not X-170
        «TERM Oﬄine» «TERM Ti\u00adt\u200ban» «TERM Ｔｉｔａｎ» «TERM 𝐓𝐢𝐭𝐚𝐧» «TERM T\u0456t\u0430n»
        👩🏽‍⚕️«TERM Titan»™ «TERM Titan»² «TERM Titan»\u200bnext
        «TERM Red%20Falcon» «TERM \\u0054itan» a\\n«TERM Titan» «TERM R&amp;D Nine»
        C:\\work\\«TERM titan» and CORP\\«TERM titan»`,
    );
});

test('a term on two lists, and terms that overlap, all count', () => {
    const matcher = new TermMatcher([
        { term: 'red falcon', category: 'SECRET' },
        { term: 'Red Falcon', category: 'IP' },
        { term: 'falcon nest', category: 'SECRET' },
    ]);
    expect(matcher.find('red falcon nest')).toMatchObject([
        { category: 'SECRET', start: 0, end: 10 },
        { category: 'IP', start: 0, end: 10 },
        { category: 'SECRET', start: 4, end: 15 },
    ]);
});

test('finds one term among 50,000, and ignores a blank one', () => {
    const matcher = secret([' ', '\u200b', ...Array.from({ length: 50_000 }, (_, at) => `project k${at}`)]);
    expect(matcher.find('project k49999, project k50000')).toMatchObject([{ start: 0, end: 14 }]);
});
