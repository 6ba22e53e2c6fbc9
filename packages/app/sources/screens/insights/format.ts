import { parseISO } from 'date-fns';

export const formatNumber = (value: number): string =>
    value.toLocaleString(undefined, {
        maximumFractionDigits: Math.abs(value) < 10 ? 2 : Math.abs(value) < 100 ? 1 : 0,
    });

export const formatShare = (share: number): string => share.toLocaleString(undefined, { style: 'percent' });

export function formatMoney(amount: number, currency: string): string {
    const digits = Number.isInteger(amount) || Math.abs(amount) >= 1_000 ? 0 : 2;
    return amount.toLocaleString(undefined, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
    });
}

/** Short enough for an axis. Hermes has no compact notation on iOS. */
export function formatShort(value: number): string {
    const size = Math.abs(value);
    if (size >= 1e6) return `${formatNumber(value / 1e6)}M`;
    return size >= 1e3 ? `${formatNumber(value / 1e3)}k` : formatNumber(value);
}

/** A calendar day of the tenant's, which reads the same in whatever zone the device is. */
export const formatDay = (date: string): string =>
    parseISO(date).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
