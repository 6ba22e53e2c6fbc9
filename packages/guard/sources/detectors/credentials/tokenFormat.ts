import { before, finding, type Rule, regex, spanOf } from '../rule';
import { isSecretValue, looksRandom } from './isSecretValue';

/** Each issuer's prefix. Lengths are loose, since issuers change them and people paste parts. */
const FORMATS: Record<string, string> = {
    'An AWS access key': String.raw`(?:AKIA|ASIA|ABIA|ACCA)[A-Z\d]{16}\b`,
    'A GitHub token': String.raw`gh[pousr]_\w{20,}|github_pat_\w{20,}`,
    'A GitLab token': String.raw`gl(?:pat|ptt|rt|dt|cbt)-[\w.-]{15,}\w`,
    "A model provider's key": String.raw`sk-(?:proj|ant|svcacct|admin|or|live|test)-[\w-]{16,}|sk-[A-Za-z\d]{20,}[\w-]*|(?:hf|gsk|r8)_[A-Za-z\d]{24,}|(?:xai|pplx)-[A-Za-z\d]{30,}`,
    'A Stripe key': String.raw`[sr]k_(?:live|test|prod)_\w{10,}|whsec_[\w+/=]{16,}`,
    'A Slack token or webhook': String.raw`(?:xox[abeprs]|xapp)-[\w-]{10,}|(?<=hooks\.slack\.com/(?:services|workflows)/)[\w/]{20,}`,
    'A Discord webhook': String.raw`(?<=discord(?:app)?\.com/api/webhooks/)\d+/[\w-]{20,}`,
    'A Google key or token': String.raw`AIza[\w-]{30,}|ya29\.[\w.-]{20,}\w|GOCSPX-[\w-]{20,}`,
    'A package registry token': String.raw`npm_[A-Za-z\d]{30,}|pypi-Ag[\w-]{30,}|dckr_pat_[\w-]{20,}|rubygems_[\da-f]{40,}`,
    'A mail or messaging key': String.raw`SG\.[\w-]{16,}\.[\w-]{16,}|SK[\da-f]{32}\b|key-[\da-f]{32}\b|[\da-f]{32}-us\d\d?\b|\d{8,10}:AA[\w-]{30,}`,
    "A cloud service's token": String.raw`do[por]_v1_[\da-f]{40,}|dapi[\da-f]{32}|hv[sb]\.[\w-]{20,}|shp(?:at|ca|pa|ss)_[\da-f]{32}|sq0(?:atp|csp)-[\w-]{20,}|(?:lin_api|ntn|sbp|glsa|sntrys)_[\w=+/]{30,}|ATATT[\w=-]{30,}|PMAK-[\w-]{40,}|[\w.~-]{3}\dQ~[\w.~-]{31,34}`,
    'A JSON web token': String.raw`eyJ[\w-]{8,}\.[\w-]{8,}(?:\.[\w-]+){0,3}`,
    'An age private key': String.raw`AGE-SECRET-KEY-1[A-Z\d]{50,}`,
    'A password hash': String.raw`\$(?:2[aby]|argon2i?d?|[56y])\$[\w./$=,+]{30,}`,
};
const REASONS = Object.keys(FORMATS);

export const tokenFormat: Rule = {
    hint: /\S{16}/,
    pattern: new RegExp(
        String.raw`(?<![\w-])(?:${Object.values(FORMATS)
            .map((shape) => `(${shape})`)
            .join('|')})`,
        'g',
    ),
    read(match) {
        const reason = REASONS[match.slice(1).findIndex(Boolean)] as string;
        // `sk-test-plan-for-the-spring` is a slug, and `sk-xxxxxxxx…` an example.
        const isWords = /^sk(?:-[a-z]{1,12}|-\d{1,4}){3,}$/.test(match[0]);
        return isWords || /^[\w-]{2,12}?(?:x{12,}|X{12,})$/.test(match[0])
            ? []
            : [finding('CREDENTIAL', spanOf(match), reason)];
    },
};

const SECRET_WORD = regex(
    'i',
)`(?:key|token|secret|credential|passw|auth|bearer|schlüssel|clé|clave|AKIA\w{16})[^\n]{0,40}\s{0,3}$`;
const NOT_SECRET = regex('i')`
    (?:sha\d*|md5|hash|commit|checksum|digest|etag|uuid|guid|request|trace|integrity|base64,|ssh-\w+|fingerprint
    |(?:public|primary|foreign|cache|idempotency|partition)[ _-]?key|[_ ]id)\b[^\n]{0,12}$|https?://\S*$`;

/** A key of no known format, in a sentence about keys: "use this token: …". */
export const randomToken: Rule = {
    pattern: /(?<![\w+/-])[\w+/-]{20,}={0,2}/g,
    read(match, text) {
        const [value] = match;
        const left = before(text, match.index, 70);
        if (!SECRET_WORD.test(left) || NOT_SECRET.test(left) || /^[\da-f]{8}-[\da-f]{4}-|^sha\d+-/i.test(value))
            return [];
        if (!looksRandom(value) || !isSecretValue(value)) return [];
        return [finding('CREDENTIAL', spanOf(match), 'A random string beside a word for a key')];
    },
};
