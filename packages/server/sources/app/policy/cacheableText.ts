import { type MarkedText, maskAll } from '@gateway/guard';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { Screening } from '@/app/policy/screening';
import { excusedRead } from '@/app/vault/lessons';
import type { Services } from '@/services';

/** A conversation's text in the form that the app may keep on disk. */
export type Cacheable = (conversationId: string, marked: MarkedText) => string;

/** Masks what was found when a text was stored, and removes what only the policy in force now flags. */
export async function cacheableText(services: Services, conversationIds: readonly string[]): Promise<Cacheable> {
    const [policy, excused] = await Promise.all([policyCurrent(services), excusedRead(services, conversationIds)]);
    const screenings = new Map(conversationIds.map((id) => [id, new Screening()]));
    for (const { conversationId, values } of excused)
        for (const value of values) screenings.get(conversationId)?.noteExcused(value);
    return (conversationId, marked) =>
        maskAll((screenings.get(conversationId) as Screening).rejudge(marked, policy)).text;
}
