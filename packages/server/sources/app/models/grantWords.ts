import type { Group } from '@gateway/contract';

const NAMED_GROUPS = 20;

/** For the audit feed: "open to Finance, Sales". */
export function grantWords(groups: readonly Group[]): string {
    const names = groups.slice(0, NAMED_GROUPS).map(({ name }) => name);
    const rest = groups.length > NAMED_GROUPS ? ` and ${groups.length - NAMED_GROUPS} more` : '';
    return `open to ${names.join(', ') || 'no group'}${rest}`;
}
