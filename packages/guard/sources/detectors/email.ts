import { before, finding, type Rule, regex, spanOf } from './rule';

const LOCAL_PART = /(?:"[^"\n@]{1,64}"|[\p{L}\p{N}][\p{L}\p{N}\p{M}._%+'$&!#*~^-]{0,127})$/u;
const UNSPACED_PREFIX = /^.*[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}](?=[A-Za-z\d])/u;
/** `logo@2x.png`, `git@github.com:org` and a connection string's `user:password@host` only look like addresses. */
const FILE_NAME = /^@(?:\dx|self|np|torch)\.|\.(?:png|jpe?g|gif|svg|webp|css|js|tsx?|json|service)$/i;

export const email: Rule = {
    pattern: regex('gu')`
        @(?:(?:[\p{L}\p{N}][\p{L}\p{N}_-]{0,62}\.){1,8}(?:xn--[a-z\d-]{2,30}|[A-Za-z]{2,24}|\p{L}{2,12})
        |\[[\d.]{7,15}\]|[A-Z]{3,12}(?<=[a-z]{2}@\w+)\b)`,
    read(match, text) {
        const left = before(text, match.index, 128);
        const local = LOCAL_PART.exec(left)?.[0].replace(UNSPACED_PREFIX, '');
        if (!local || local === 'git' || FILE_NAME.test(match[0])) return [];
        if (/:\/\/[^\s/:@]*:(?!\d{2,5}[/?])[^\s,;]*$/.test(left)) return [];
        return [finding('EMAIL', { start: match.index - local.length, end: spanOf(match).end }, 'An email address')];
    },
};

const DOT = String.raw`(?: ?[\[({] ?dot ?[\])}] ?| dot )`;
const SPELLED_LOCAL_PART = regex('i')`(?:[\w+-]{1,40}(?:\.|${DOT})){0,3}[\w+-]{1,40} ?$`;

/** "jane [at] example [dot] org", "jane at example dot org" and "jane @ example.org". */
export const spelledEmail: Rule = {
    pattern: regex('gi')`
        [\[({] ?(?:at|@) ?[\])}] ?(?:[\w-]{1,63}(?:\.|${DOT})){1,4}[a-z]{2,24}\b
        | at (?:[\w-]{1,63}${DOT}){1,4}(?:com|org|net|edu|gov|io|uk|de|fr|es|it|nl|eu|example)\b
        | @ (?:[\w-]{1,63}\.){1,4}(?:com|org|net|edu|gov|io|uk|de|fr|es|it|nl|eu|example)\b`,
    read(match, text) {
        const local = SPELLED_LOCAL_PART.exec(before(text, match.index, 80))?.[0];
        if (!local) return [];
        const span = { start: match.index - local.length, end: spanOf(match).end };
        return [finding('EMAIL', span, 'An email address, spelled out')];
    },
};
