import { TZDate } from '@date-fns/tz';
import type { Group } from '@gateway/contract';
import { format, subDays } from 'date-fns';

export interface UsageCounts {
    prompts: number;
    withCompanyData: number;
    withAssistant: number;
    warnings: number;
    overrides: number;
}

/** What the caller may see of a period. */
export interface Usage {
    activeUsers: number;
    /** The part of the organisation's people that this covers, from 0 to 1. */
    peopleShare: number;
    /** Days without use may be missing. */
    daily: { date: string; activeUsers: number; prompts: number }[];
    groups: (Group & UsageCounts & { members: number; activeUsers: number })[];
}

export interface UsageScope {
    /** Oldest first, ending today. */
    dates: string[];
    groups: Group[];
    /** True also covers people who are in no group. */
    isWholeOrganisation: boolean;
}

/** The last `days` calendar days in a time zone, oldest first. */
export function periodDates(days: number, timeZone: string, now: number): string[] {
    const today = new TZDate(now, timeZone);
    return Array.from({ length: days }, (_, n) => format(subDays(today, days - 1 - n), 'yyyy-MM-dd'));
}
