import { regex } from '../rule';

const STAND_IN = regex('i')`
    ^(?:[*x•.#_-]+|<[^>]*>?|\[[A-Z_ \d]*\]?|\{\{.*|\$?\{[\w.: -]*\}?|\$\(.*|%\(?\w+[%)]s?|%s
    |(?:your|my|the|insert|enter|replace|example|some)[_ -](?:[a-z]+[_ -]){0,3}(?:password|key|token|secret|here)
    |.*(?:x{6}|\*{4}|\.{3}).*|password|passwd|pass|pwd|secret|token|api[_-]?key|redacted|placeholder
    |null|none|nil|undefined|true|false|required|optional|string|str|text|empty|unknown|todo|tbd|n/a)$`;
const VARIABLE = /^\$(?:[A-Z_][A-Z_\d]*|[a-z_]+|env:\w+)$|^[A-Z]+(?:_[A-Z]+)+$/;

/** False for what merely stands in for a secret: `${DB_PASSWORD}`, `<your key>`, `********`. */
export const isSecretValue = (value: string): boolean =>
    value.length >= 3 && !STAND_IN.test(value.slice(0, 200)) && !VARIABLE.test(value);

/** Has a digit, a sign or a capital where no ordinary word would. */
export const looksMadeUp = (value: string): boolean =>
    /\p{L}/u.test(value) ? /[\d!@#$%^&*+=?~_]|\p{Ll}\p{Lu}/u.test(value) : /\d{4}/.test(value);

/** Switches between digits, capitals and small letters about as often as random text does. */
export function looksRandom(value: string): boolean {
    const runs = value.match(/\d+|[A-Z][a-z]{2,}|[A-Z]+|[a-z]+/g)?.length ?? 0;
    return /\d|[a-z][A-Z]{2}/.test(value) && /[A-Za-z]/.test(value) && runs >= value.length * 0.28;
}
