import { CATEGORIES, type Finding, type Message } from '@gateway/contract';
import { strings } from '@/strings';

const TOKEN = /\[(?:[A-Z_]+_\d+|REDACTED)\]/g;

/** Where a masked text has placeholders, for text that comes without its findings. */
export function findTokens(text: string): { start: number; end: number }[] {
    return [...text.matchAll(TOKEN)].map(({ 0: token, index }) => ({ start: index, end: index + token.length }));
}

export function isHidden({ action }: Finding): boolean {
    return action !== 'warn' && action !== 'allow';
}

/** Such as "2 masked · 1 confirmed"; empty if the policy found nothing. */
export function summariseFindings(findings: Finding[]): string {
    return Object.entries(strings.chat.prompt.handled)
        .flatMap(([action, describe]) => {
            const count = findings.filter((finding) => finding.action === action).length;
            return count > 0 ? [describe(count)] : [];
        })
        .join(' · ');
}

/** The gateway's own words come first: what it blocked may have been in an attachment. */
export function blockNotice({ findings, error }: Message): { message: string; detail?: string } {
    const blocking = findings.find(({ action }) => action === 'block');
    const { blocked, blockedUnknown, blockedWhy } = strings.chat.prompt;
    const message = error?.message ?? (blocking ? blocked(blocking.category) : blockedUnknown);
    const category = CATEGORIES.find((it) => blocked(it) === message);
    return { message, detail: category && blockedWhy(strings.chat.categories[category]) };
}
