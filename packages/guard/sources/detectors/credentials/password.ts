import { labels } from '../fields/field';
import { before, finding, type Rule, regex, spanOf, tailOf } from '../rule';
import { isSecretValue, looksMadeUp } from './isSecretValue';
import { type Value, valueAfter } from './valueAfter';

const NAME = labels`
    pass (?:word|phrase), pass(?:wd|code|wort), pwd, kennwort, mot de passe, contraseña, senha, wachtwoord,
    (?<![a-z])(?:pw|pass|psk|mdp|pin(?: code| number)?|login|credentials|creds)`;

/** In "the password is swordfish." the last word is the secret; in "the password is wrong." it isn't. */
const DESCRIBES = regex('i')`
    (?:ed|ing|ble|ive|ous|ful|less|ly|al|ent|ant|ic|ory|ary)$
    |^(?:wrong|(?:in)?correct|(?:in)?valid|short|blank|empty|(?:un)?safe|(?:in)?secure|private|right|reset|stolen|hidden
    |broken|forgotten|(?:un)?known|shown|given|taken|there|below|above|simple|complex|unique|random|yours|better|strong
    |stronger|weaker|longer|enough|anyone|someone|default|insufficient|compulsory|falsch|abgelaufen)$`;
const PROMPT_TEXT = /\b(?:password|enter|must|required|invalid)\b.* | password/i;

/** An ordinary word is a password only where nothing else could stand: `DB_PASSWORD=sunshine`, `password: sunshine`. */
function isPlainPassword(name: string, { text, link }: Value, rest: string): boolean {
    if (/pass|pwd|secret|^(?:input|await|new|self|this|any|number|bytes|boolean)$/i.test(text)) return false;
    if (link === '=') return !/^[,)]/.test(rest);
    if (link.includes('=') && name === name.toLowerCase()) return false;
    if (/[:=>]/.test(link) && /^(?:\.? ?$|\.?\r?\n|<\/)/.test(rest)) return true;
    const endsClause = /^(?:[.,;\n]|$| and\b)/.test(rest);
    return /(?: is| ist| est| es|:) $/.test(link) && endsClause && /^\p{L}{5,}$/u.test(text) && !DESCRIBES.test(text);
}

function isPassword(name: string, value: Value, rest: string): boolean {
    const { text, link } = value;
    if (/^pin/i.test(name)) return /^\d{4,8}$/.test(text);
    if (/^(?:login|creds|credentials)$/i.test(name)) return link !== ' ' && /\w:\S{5}/.test(text) && looksMadeUp(text);
    if (/^[Pp]ass$/.test(name) && (text.length < 6 || !/[:=]|is/.test(link) || !looksMadeUp(text))) return false;
    if (link === ' ') return text.length >= 6 && looksMadeUp(text) && !/^[a-z]+(?:_[a-z]+|[A-Z][a-z]+)+$| /.test(text);
    if (value.isQuoted) return !PROMPT_TEXT.test(text);
    const isIdentifier = /^[a-z]+(?:_[a-z]+|[A-Z][a-z]+)+$/.test(text);
    if (isIdentifier && (/pass|pwd|hash|secret|input|value/i.test(text) || link.includes(' = '))) return false;
    if (looksMadeUp(text)) return text.length >= 4;
    return /^\p{L}+(?:-\p{L}+){2,}$/u.test(text) || isPlainPassword(name, value, rest);
}

/** A password after its name, in configuration, code or prose. */
export const password: Rule = {
    pattern: new RegExp(`${NAME}(?![a-z])`, 'gi'),
    read(match, text) {
        const accepts = (value: Value): boolean => isPassword(match[0], value, text.slice(value.end, value.end + 5));
        const span = valueAfter(text, spanOf(match).end, accepts);
        return span ? [finding('CREDENTIAL', span, 'Named as a password')] : [];
    },
};

/** "Use Xk29!fjq as the password". */
export const passwordBeforeItsName: Rule = {
    pattern: / (?:is|as) (?:the|my|your|our|his|her|their|a) (?:[a-z]{2,12} )?password\b/gi,
    read({ index }, text) {
        const [quoted, value] = /["'`]?([^\s"'`]{6,})["'`]?$/.exec(before(text, index, 80)) ?? [];
        if (!quoted || !value || !looksMadeUp(value) || !isSecretValue(value)) return [];
        const start = index - quoted.length + quoted.indexOf(value);
        return [finding('CREDENTIAL', { start, end: start + value.length }, 'Named as a password')];
    },
};

/** "log in with admin / P@ssw0rd". */
export const loginPair: Rule = {
    pattern: regex('gi')`
        \b(?:(?:log|sign) ?in(?: with| as| is| details)?|credentials(?: are)?|creds(?: are)?|user(?:name)?/pass(?:word)?(?: is)?):?[ ]
        [\w.@-]{2,60} ?/ ?(\S{5,80}[^\s.,;])`,
    read(match) {
        const value = match[1] as string;
        return looksMadeUp(value) ? [finding('CREDENTIAL', tailOf(match, value), 'Follows a user name')] : [];
    },
};

export const accessCode: Rule = {
    pattern: regex('gi')`
        \b(?:(?:door|gate|alarm|safe|keypad|lock ?box|key ?safe|access|entry|verification|one-time|2fa|mfa|backup|recovery) codes?|(?<!erlang.)otp)
        (?: (?:is|was|are))?[ :=]{1,3}((?!\d{3}\b(?! \d))\d{3,8}(?:(?:[ -]|, )\d{3,8}){0,19})\b`,
    read: (match) => [finding('CREDENTIAL', tailOf(match, match[1] as string), 'Named as an access code')],
};

const PROSE =
    /\b(?:the|and|not|too|for|that|with|than|you|your|very|used|must|should|being|still|only|\w+(?:ed|ly))\b/i;

/** A phrase of plain words, which runs to the end of its clause. */
export const passphrase: Rule = {
    pattern: regex('gi')`
        (?:pass ?phrase|(?:seed|recovery) phrase|mnemonic|password(?= ?(?:is)?:?(?: [a-z]{3,12}){4}))(?: is:?|:)[ ]
        ((?:[a-z]{3,12} ){2,23}[a-z]{3,12})(?=[.,;\r\n]|$)`,
    read(match) {
        const phrase = match[1] as string;
        const isProse = phrase.split(' ').length < 12 && PROSE.test(phrase);
        return isProse ? [] : [finding('CREDENTIAL', tailOf(match, phrase), 'Named as a passphrase')];
    },
};
