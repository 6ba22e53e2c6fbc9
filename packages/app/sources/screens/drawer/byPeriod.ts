import { differenceInCalendarDays, format } from 'date-fns';
import { strings } from '@/strings';

function periodOf(time: string, now: Date): string {
    const days = differenceInCalendarDays(now, time);
    const { periods } = strings.shell;
    if (days <= 0) return periods.today;
    if (days === 1) return periods.yesterday;
    if (days <= 7) return periods.week;
    return days <= 30 ? periods.month : format(time, 'MMMM yyyy');
}

/** Cuts a list that is newest first into the drawer's sections. Pages may overlap, so a repeat is dropped. */
export function byPeriod<Item extends { id: string; updatedAt: string }>(
    items: Item[],
    now: Date,
): { key: string; data: Item[] }[] {
    const sections = new Map<string, Item[]>();
    const seen = new Set<string>();
    for (const item of items) {
        if (seen.has(item.id)) continue;
        seen.add(item.id);
        const period = periodOf(item.updatedAt, now);
        if (!sections.get(period)?.push(item)) sections.set(period, [item]);
    }
    return [...sections].map(([key, data]) => ({ key, data }));
}
