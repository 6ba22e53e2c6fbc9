import { labels } from '../fields/field';
import { before, finding, type Rule, spanOf } from '../rule';
import { looksRandom } from './isSecretValue';
import { type Value, valueAfter } from './valueAfter';

const NAME = labels`
    (?:api|access|secret|private|account|auth|app|client|master|signing|encryption|license|subscription) key(?: base)?,
    secret, token, session id, sess(?:ion|id)?(?==), (?<=[?&])(?:sig|signature|key), (?<=_)key, _auth`;
/** These name all sorts of things, so only a random value counts. */
const VAGUE_NAME = /^(?:key|sig|signature|sess.*)$/i;
const NOT_SECRET = /(?:public|next.?page|continuation|idempotency|cache|primary|foreign|[be]os|pad|unk|max)[ _-]?$/i;

function isKey(name: string, { text, link, isQuoted }: Value): boolean {
    if (text.length < 6 || (/\s/.test(text) && !/secret/i.test(name))) return false;
    if (text.length >= 12 && looksRandom(text)) return true;
    if (VAGUE_NAME.test(name) || link === ' ' || link === ' to ') return false;
    if (text.length >= 8 && /\d/.test(text) && (/[A-Za-z]/.test(text) || name.length > 6)) return true;
    return /[:=>]/.test(link) && name !== 'token' && (isQuoted || name === name.toUpperCase());
}

/** A key or token of any format, after its name. */
export const namedKey: Rule = {
    pattern: new RegExp(`${NAME}(?![a-z])`, 'gi'),
    read(match, text) {
        if (NOT_SECRET.test(before(text, match.index, 14))) return [];
        const span = valueAfter(text, spanOf(match).end, (value) => isKey(match[0], value));
        return span ? [finding('CREDENTIAL', span, 'Named as a key or token')] : [];
    },
};
