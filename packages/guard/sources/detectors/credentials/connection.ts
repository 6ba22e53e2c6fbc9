import { finding, type Rule, regex, tailOf } from '../rule';
import { isSecretValue, looksMadeUp } from './isSecretValue';

/** `scheme://user:password@host`. The last `@` counts, since people leave one unescaped in a password. */
export const urlPassword: Rule = {
    pattern: /:\/\/[^\s/:"']{0,100}:(?!\d{2,5}[/?#,])([^\s"'<>]{1,200})(?=@[\w[])|:\/\/([\w-]{20,200})(?=@\w)/g,
    read(match) {
        const value = (match[1] ?? match[2]) as string;
        return isSecretValue(value) ? [finding('CREDENTIAL', tailOf(match, value), 'A password in a URL')] : [];
    },
};

export const authorizationHeader: Rule = {
    pattern:
        /(?:authorization["']?\]? ?[:=,] ?["'`]?(?:basic|token|apikey|bearer|bot) |\bbearer )([\w.~+/=-]{7,}[\w=])/gi,
    read(match) {
        const value = match[1] as string;
        if (!isSecretValue(value) || !looksMadeUp(value)) return [];
        return [finding('CREDENTIAL', tailOf(match, value), 'An authorization header')];
    },
};

const ARGUMENT = String.raw`(?<=')[^'\n]{1,200}|(?<=")[^"\n]{1,200}|[^\s"'-][^\s"']{0,200}`;

export const commandPassword: Rule = {
    pattern: regex('g')`
        (?:\b(?:mysql\w{0,8}|mariadb)\b[^\n]{0,120}? -p
        |\b(?:sshpass|docker login|az login|mongo(?:sh)?)\b[^\n]{0,120}? -p ?
        |\bsqlcmd\b[^\n]{0,120}? -P ?|\bredis-cli\b[^\n]{0,120}? -a[ ]
        |\bcurl\b[^\n]{0,200}? (?:-u ?|--user[ =])["']?[^\s:]{1,80}:
        |\bauth ?= ?(?:\w{1,20})?\(["'][^"'\n]{1,80}["'], ?(?=["'])|\bjdbc:oracle:\w{1,8}:\w{1,40}/
        |\becho ["']?[\w.-]{1,40}:(?=[^\n]{1,100}chpasswd)|\bConvertTo-SecureString (?:-String )?(?=["']|\S{1,200} -As)|\bsnmp-server community[ ]
        |\bnet use\b[^\n]{0,120}? /user:\S{1,80} (?![/*])
        |--(?:[a-z]{1,12}-)?(?:password|passwd|pass|token|api-key|secret)[ ]
        |\b(?:IDENTIFIED BY|identified by|PASSWORD|with password) (?=["']))
        ["']?(${ARGUMENT})`,
    read(match) {
        const value = match[1] as string;
        const isProse =
            /^(?:--|snmp|net)/.test(match[0]) &&
            /^(?:flag|option|argument|and|or|to|is|in|on|for|with|do|does|strings?|fails|gives)$/.test(value);
        return isSecretValue(value) && !isProse
            ? [finding('CREDENTIAL', tailOf(match, value), 'A password in a command')]
            : [];
    },
};
