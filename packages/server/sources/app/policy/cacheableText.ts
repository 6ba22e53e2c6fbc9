import { type MarkedText, maskAll, type Policy, remarkText } from '@gateway/guard';

/** The form that the app may keep on disk: masked, and without the terms that were added after it was stored. */
export function cacheableText(marked: MarkedText, policy: Policy): string {
    return maskAll(remarkText(marked, policy)).text;
}
