import { isIPv4, isIPv6 } from 'node:net';
import { before, finding, matchAt, type Rule, spanOf } from './rule';

/** Loopback, "any", netmasks and the public resolvers point at nobody. */
const IMPERSONAL = /^(?:127\.|0\.|255\.|8\.8\.[48]\.[48]$|1\.1\.1\.1$)/;
/** So does a whole network, such as `10.0.0.0/8`. */
const NETWORK_SIZE = /\/(?:1?\d|2[0-4])\b/y;
const VERSION_BEFORE =
    /(?:\b(?:v|ver|version|release|build|firmware|section|clause|chapter|paragraph|oid|upgraded? to)|version|§|==|chrome\/|edge?\/)[ "':=.(]{0,4}$/i;

export const ipv4: Rule = {
    pattern: /(?<![A-Za-z\d]|\d\.)(?:\d{1,3}(?:\.|\[\.\])){3}\d{1,3}(?![A-Za-z\d]|\.\d)/g,
    read(match, text) {
        const address = match[0].replace(/[[\]]/g, '').replace(/\b0+(?=\d)/g, '');
        if (!isIPv4(address) || IMPERSONAL.test(address) || VERSION_BEFORE.test(before(text, match.index, 20)))
            return [];
        if (address.endsWith('.0') && matchAt(NETWORK_SIZE, text, spanOf(match).end)) return [];
        // "1.2.3.4" is a version or a heading, unless the text speaks of a network; "1.200.000.000" is an amount.
        const isSmall = /^\d\.\d\d?\.\d\d?\.\d\d?$|\.000/.test(match[0]);
        if (
            isSmall &&
            !/\b(?:ip|ipv4|host|server|address|ping|ssh|dns|client|from)\b|:\/\//i.test(before(text, match.index, 40))
        )
            return [];
        return [finding('IP_ADDRESS', spanOf(match), 'An IPv4 address')];
    },
};

export const ipv6: Rule = {
    hint: /:[\da-f]{0,4}:/i,
    pattern: /(?<!\w|(?:\b[\da-f]{1,4}|:):)[\da-f]{3,4}(?::[\da-f]{0,4}){1,6}:(?:[\da-f]{1,4}|(?<=:.))(?!\w|:\w)/gi,
    read(match) {
        const isCode = !/\d/.test(match[0]) || /^\d+::\d?$/.test(match[0]);
        return isIPv6(match[0]) && !isCode ? [finding('IP_ADDRESS', spanOf(match), 'An IPv6 address')] : [];
    },
};
