import { z } from 'zod';
import { strings } from '@/strings';

/** People type their work address or paste their intranet's link as often as the bare domain. */
function bareDomain(typed: string): string {
    return typed
        .trim()
        .toLowerCase()
        .replace(/^https?:\/\/(www\.)?/, '')
        .replace(/[/?#].*/, '')
        .replace(/.*@/, '');
}

export const signInFormSchema = z.object({
    domain: z
        .string()
        .transform(bareDomain)
        .pipe(z.string().min(1, strings.signIn.domainRequired).max(253, strings.signIn.notSetUp)),
});
