import type { Span } from '../../normalise/view';
import { matchAt, regex } from '../rule';
import { isSecretValue } from './isSecretValue';

export interface Value extends Span {
    text: string;
    isQuoted: boolean;
    /** What stands between the name and the value: `=`, `": `, ` is `, or just a space. */
    link: string;
}

const ASSIGNED = regex('iy')`
    (?:_?\d|_(?:prod|dev|test|value|hash))?["'\]*]{0,2}(?:: ?(?:str|string))?[ \t]{0,12}
    (?:=>|:=|===?|[:=>]|" value=|,?\r?\n[ \t]{0,24}value:|(?<=["']),(?= ?["'][^"'\n]{0,40}\d))\*{0,2}[ \t]{0,12}
    (?:\r?\n[ \t]{0,12}(?=\S{1,200}[ \t]{0,8}(?:$|[\r\n])))?`;
const STATED = regex('iy')`
    (?: (?:for|to|of|on|für|pour|de|para) [^\n]{1,50}?)??
    (?:'s|:|(?: (?:has been|was|is|got))? (?:changed|reset|set|updated) to
    | (?:is|was|are|will be|should be|to|ist|lautet|est|es|è|é|-|—))
    (?: (?:now|still|just|currently|simply))?:?[ ]`;
const SPACE = /[ (]{1,2}/y;

const QUOTED = /[bru]?(?:"([^"\n]{1,500})"|'([^'\n]{1,500})'|`([^`\n]{1,500})`|\*\*([^*\n]{1,500})\*\*)/y;
/** It ends where the next setting of a connection string, a query or an escaped line begins. */
const BARE_CHARACTER = String.raw`(?:(?![;&,][\w .-]{1,24}=|\\n\w{1,40}[:=]|<\/|\)\]\(|["'](?:[,;})\]\s]|$))\S)`;
/** Enough to judge a value by. Reading further for every name would be slow on text without spaces. */
const BARE_START = new RegExp(`${BARE_CHARACTER}{1,100}`, 'y');
const BARE_REST = /[^\s"'<;&,]*/y;

const CODE = regex('')`
    ^\(?(?:@<|\{\w+[[.}]|(?:[a-z_$][a-z_$\d]*|[A-Za-z_$]+)(?:(?:\??\.|->|::)[A-Za-z_$][\w$]*)*[([<]
    |[A-Za-z_$]+(?:(?:\??\.|->)[A-Za-z_$]+)+!?$
    |[~.]?/[a-z]+/[\w./-]*$|https?:|[[{(|>](?:\W|[A-Za-z_ ]*\W*$))`;
const ABOUT_A_SECRET = regex('i')`
    ^(?:\d+\+?-?(?:char|digit|bit|day|word|factor|byte)\w*|sha-?\d+|md5|base64|argon2\w*|pbkdf2|aes-?\d+|utf-?8
    |2fa|oauth2?|[hr]s256)(?:-\w+)?$`;

function valueAt(text: string, at: number, link: string): Value | undefined {
    const quoted = matchAt(QUOTED, text, at);
    const inner = quoted?.slice(1).find(Boolean);
    if (quoted && inner) {
        const start = at + quoted[0].lastIndexOf(inner);
        return { text: inner, start, end: start + inner.length, isQuoted: true, link };
    }
    const bare = matchAt(BARE_START, text, at)?.[0].replace(/[.,;:)}]{1,4}$/, '');
    const isNextSetting = link.endsWith(' ') && /^[A-Z_]+=./.test(bare ?? '');
    if (!bare || isNextSetting || CODE.test(bare)) return undefined;
    return { text: bare, start: at, end: at + bare.length, isQuoted: false, link };
}

/** The first reading of what follows a name at `from` that `accepts` takes for a secret. */
export function valueAfter(text: string, from: number, accepts: (value: Value) => boolean): Span | undefined {
    // The quote after a prompt such as "Password: " closes a string.
    if (/^: ?["'][),]|^["']\)/.test(text.slice(from, from + 4))) return undefined;
    for (const pattern of [ASSIGNED, STATED, SPACE]) {
        const link = matchAt(pattern, text, from)?.[0];
        const value = link ? valueAt(text, from + link.length, pattern === SPACE ? ' ' : link) : undefined;
        if (!value || !isSecretValue(value.text) || ABOUT_A_SECRET.test(value.text) || !accepts(value)) continue;
        const isCut = !value.isQuoted && value.text.length > 90;
        return {
            start: value.start,
            end: value.end + (isCut ? (matchAt(BARE_REST, text, value.end)?.[0].length ?? 0) : 0),
        };
    }
    return undefined;
}
