import { isThisYear, isToday } from 'date-fns';

/** The time of day, with the date unless it is today. */
export function formatMoment(moment: string): string {
    const date = new Date(moment);
    return date.toLocaleString(undefined, {
        hour: '2-digit',
        minute: '2-digit',
        ...(!isToday(date) && { day: 'numeric', month: 'short' }),
        ...(!isThisYear(date) && { year: 'numeric' }),
    });
}
