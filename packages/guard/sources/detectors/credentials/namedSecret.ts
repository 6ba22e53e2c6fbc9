import type { Span } from '../../normalise/view';
import { labels } from '../fields/field';
import { before, finding, matchAt, type Rule, regex, spanOf, tailOf } from '../rule';
import { isSecretValue, looksMadeUp, looksRandom } from './isSecretValue';

const PASSWORD = labels`
    pass(?:word|wd|phrase|code|wort), pass (?:word|phrase), pwd, kennwort, mot de passe, contraseña, senha, wachtwoord,
    (?<![a-z])(?:pw|pass|psk|mdp|pin(?: code| number)?|login|credentials|creds)`;
const KEY = labels`
    (?:api|access|secret|private|account|auth|app|client|master|signing|encryption|license|subscription|shared access) key(?: base)?,
    secret, token, session id, (?<=[?&])(?:sig|signature|key), (?<=_)key`;

const ASSIGNED = regex(
    'iy',
)`(?:_?\d|_(?:prod|dev|test|value|hash))?["'\]*]{0,2}(?:: ?(?:str|string))?[ \t]{0,12}(?:=>|:=|===?|[:=>]|" value=)\*{0,2}[ \t]{0,12}(?:\r?\n[ \t]{0,12}(?=\S+[ \t]*(?:$|[\r\n])))?`;
const STATED = regex('iy')`
    (?: (?:for|to|of|on|für|pour|de|para) [^\n]{1,50}?)??
    (?:'s|(?: (?:has been|was|is|got))? (?:changed|reset|set|updated) to| (?:is|was|are|will be|should be|to|ist|lautet|est|es|è|é|-|—)|:)
    (?: (?:now|still|just|currently|simply))?:? `;
const QUOTED = /[bru]?(?:"([^"\n]{1,300})"|'([^'\n]{1,300})'|`([^`\n]{1,300})`|\*\*([^*\n]{1,300})\*\*)/y;
/** It ends where the next setting of a connection string, a query or an escaped line begins. */
const BARE = /(?:(?![;&,][\w .-]{1,24}=|\\n\w+[:=]|<\/|["'][,;})\]]|["']\s|["']$)\S){1,4000}/y;
const CODE =
    /^(?:[A-Za-z_$][\w$]*(?:(?:\??\.|->|::)[A-Za-z_$][A-Za-z_$]*)*[([<].*|[A-Za-z_$]+(?:(?:\??\.|->)[A-Za-z_$]+)+!?|[~.]?\/[\w./-]+|https?:.*|[[{(|>].*)$/;
const ABOUT_A_PASSWORD =
    /^(?:\d+\+?-?(?:char|digit|bit|day|word|factor|byte)\w*|sha-?\d+|md5|base64|argon2\w*|pbkdf2|aes-?\d+|utf-?8|2fa|oauth2?|[hr]s256)(?:-\w+)?$/i;

interface Value extends Span {
    text: string;
    isQuoted: boolean;
}

function valueAt(text: string, at: number): Value | undefined {
    const quoted = matchAt(QUOTED, text, at);
    const inner = quoted?.slice(1).find(Boolean);
    if (quoted && inner) {
        const start = at + quoted[0].lastIndexOf(inner);
        return { text: inner, start, end: start + inner.length, isQuoted: true };
    }
    const bare = matchAt(BARE, text, at)?.[0].replace(/[.,;:)}]{1,4}$/, '');
    return bare ? { text: bare, start: at, end: at + bare.length, isQuoted: false } : undefined;
}

/** A plain word is a password only where nothing else could stand: `DB_PASSWORD=sunshine`, `password: sunshine`. */
function isPlainPassword(text: string, name: string, link: string, value: Value): boolean {
    const rest = text.slice(value.end, value.end + 3);
    if (/pass|pwd|secret|^(?:input|await|new|self|this|any|number|bytes|boolean)$/i.test(value.text)) return false;
    if (link === '=') return !/^[,)]/.test(rest);
    if (link.includes('=') && name === name.toLowerCase()) return false;
    return /[:=>]/.test(link) ? /^(?:\.? ?$|\.?\r?\n|<\/)/.test(rest) : false;
}

/** In "the password is swordfish." the last word is the secret; in "the password is wrong." it isn't. */
const DESCRIBES = regex('i')`
    (?:ed|ing|ble|ive|ous|ful|less|ly|al|ent|ant|ic|ory|ary)$
    |^(?:wrong|(?:in)?correct|(?:in)?valid|weak|strong|short|long|blank|empty|(?:un)?safe|(?:in)?secure|secret|private|public
    |fine|good|bad|okay|right|same|old|new|set|reset|lost|gone|stolen|hidden|broken|forgotten|known|shown|given|taken|sent
    |here|there|below|above|easy|hard|simple|complex|unique|random|mine|yours|what|that|this|key|best|better|enough|due|login
    |continue|proceed|access|enter|use|log|them|you|him|her|anyone|someone|something|default|work|expire|falsch|abgelaufen)$`;

function isPassword(text: string, name: string, link: string, value: Value): boolean {
    if (/^pin/i.test(name)) return /^\d{4,8}$/.test(value.text);
    if (/^(?:pass|login|creds|credentials)$/i.test(name) && !/^[A-Z]+$/.test(name)) {
        return (
            /[:=]|is/.test(link) &&
            value.text.length > 5 &&
            looksMadeUp(value.text) &&
            (/^pass/i.test(name) || /\w:\S/.test(value.text))
        );
    }
    if (value.isQuoted)
        return link !== ' ' || looksMadeUp(value.text)
            ? !/\b(?:password|enter|must|required|invalid)\b.* |.* password/i.test(value.text)
            : false;
    const isIdentifier =
        /^[a-z]+(?:_[a-z]+|[A-Z][a-z]+)+$/.test(value.text) &&
        (/pass|pwd|hash|secret|input|value/i.test(value.text) || / = /.test(link));
    if (isIdentifier) return false;
    if (looksMadeUp(value.text)) return value.text.length >= (link === ' ' ? 6 : 4);
    if (/^\p{L}+(?:-\p{L}+){2,}$/u.test(value.text) || isPlainPassword(text, name, link, value)) return true;
    const endsClause = /^(?:[.,;]|$|\n)/.test(text.slice(value.end, value.end + 1));
    return (
        / (?:is|ist|est|es):? $/.test(link) &&
        endsClause &&
        /^\p{L}{5,}$/u.test(value.text) &&
        !DESCRIBES.test(value.text)
    );
}

function isKey(name: string, link: string, { text, isQuoted }: Value): boolean {
    if (text.length < 6 || (/\s/.test(text) && !/secret/i.test(name))) return false;
    if (text.length >= 12 && looksRandom(text)) return name.toLowerCase() !== 'key' || link !== ' ';
    if (/^(?:key|sig|signature|session.?id)$/i.test(name) || link === ' ') return false;
    const isSetting = /[:=>]/.test(link) && (isQuoted || link === '=' || name === name.toUpperCase());
    const hasDigits = /\d/.test(text) && /[A-Za-z]/.test(text) && text.length >= 8;
    return hasDigits || (isSetting && name !== 'token' && (isQuoted || name === name.toUpperCase()));
}

/** A password or key after its name, in configuration, code or prose. */
export const namedSecret: Rule = {
    pattern: new RegExp(`(?:(${PASSWORD})|${KEY})(?![a-z])`, 'gi'),
    read(match, text) {
        const [name, password] = match;
        const from = spanOf(match).end;
        if (/(?:public|next.?page|continuation|[be]os|pad|unk|max)[ _-]?$/i.test(before(text, match.index, 14)))
            return [];
        // The quote after a prompt such as "Password: " closes a string.
        if (/^:? ?(["'])[),]/.test(text.slice(from, from + 4))) return [];
        const links = [matchAt(ASSIGNED, text, from)?.[0], matchAt(STATED, text, from)?.[0], text[from] === ' ' && ' '];
        for (const link of links) {
            const value = link ? valueAt(text, from + link.length) : undefined;
            if (
                !link ||
                !value ||
                (/^\w+=./.test(value.text) && /\s$/.test(link)) ||
                !isSecretValue(value.text) ||
                ABOUT_A_PASSWORD.test(value.text)
            )
                continue;
            if (!value.isQuoted && CODE.test(value.text) && !/^\w*\d\w*[([<][^)\]>]*$/.test(value.text)) continue;
            if (password ? isPassword(text, name, link, value) : isKey(name, link, value)) {
                return [finding('CREDENTIAL', value, password ? 'Named as a password' : 'Named as a key or token')];
            }
        }
        return [];
    },
};

export const passwordBeforeItsName: Rule = {
    hint: /password/i,
    pattern: / (?:is|as) (?:the|my|your|our|his|her|their|a) (?:[a-z]{2,12} )?password\b/gi,
    read({ index }, text) {
        const [quoted, value] = /["'`]?([^\s"'`]{6,})["'`]?$/.exec(before(text, index, 80)) ?? [];
        if (!quoted || !value || !looksMadeUp(value) || !isSecretValue(value) || ABOUT_A_PASSWORD.test(value))
            return [];
        const start = index - quoted.length + quoted.indexOf(value);
        return [finding('CREDENTIAL', { start, end: start + value.length }, 'Named as a password')];
    },
};

/** A phrase of plain words, which runs to the end of its clause. */
export const passphrase: Rule = {
    pattern:
        /(?:pass ?phrase|(?:seed|recovery) phrase|mnemonic)(?: is:?|:) ((?:[a-z]{3,12} ){2,23}[a-z]{3,12})(?=[.,;\n]|$)/gi,
    read(match) {
        const phrase = match[1] as string;
        const isProse = /\b(?:the|and|not|too|for|that|with|than|you|your|very|used)\b/i.test(phrase);
        return isProse ? [] : [finding('CREDENTIAL', tailOf(match, phrase), 'Named as a passphrase')];
    },
};
