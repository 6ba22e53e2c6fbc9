import { type SQL, sql } from 'drizzle-orm';
import type { Usage, UsageCounts, UsageScope } from '@/app/insights/usage';
import type { Services } from '@/services';

/** The sums of a usage table's rows, named as in `UsageCounts`. */
export const usageSums = sql`
    coalesce(sum(prompts), 0)::int as prompts,
    coalesce(sum(with_company_data), 0)::int as "withCompanyData",
    coalesce(sum(with_assistant), 0)::int as "withAssistant",
    coalesce(sum(warnings), 0)::int as warnings,
    coalesce(sum(overrides), 0)::int as overrides`;

const NO_USE = {
    members: 0,
    activeUsers: 0,
    prompts: 0,
    withCompanyData: 0,
    withAssistant: 0,
    warnings: 0,
    overrides: 0,
};

/** Reads only the sums, so its time depends on the number of people and groups, not of events. */
export async function usageRead({ db }: Services, { dates, groups, isWholeOrganisation }: UsageScope): Promise<Usage> {
    const read = async <Row>(query: SQL): Promise<Row[]> => (await db.execute(query)).rows as Row[];
    const inScope = isWholeOrganisation
        ? sql`true`
        : sql`group_ids && ${sql.param(groups.map(({ id }) => id))}::uuid[]`;
    const inPeriod = sql`day >= ${dates[0]}::date`;
    // Someone who has since left a group still counts as its member in a period when they were active in it.
    const people = sql`(
        select user_id, group_ids, true as is_active from usage_latest where ${inPeriod}
        union all select id, group_ids, false from users where not disabled) as people`;

    const [daily, [headcount], groupPeople, groupCounts] = await Promise.all([
        read<Usage['daily'][number]>(sql`
            select to_char(day, 'YYYY-MM-DD') as date, sum(active_users)::int as "activeUsers", sum(prompts)::int as prompts
            from usage_daily where ${inPeriod} and ${inScope} group by day`),
        read<{ active: number; covered: number; everyone: number }>(sql`
            select count(*) filter (where is_active)::int as active, count(*) filter (where is_covered)::int as covered,
                count(*)::int as everyone
            from (
                select bool_or(is_active and ${inScope}) as is_active, bool_or(${inScope}) as is_covered
                from ${people} group by user_id) as persons`),
        read<{ id: string; members: number; activeUsers: number }>(sql`
            select id, count(*)::int as members, count(*) filter (where is_active)::int as "activeUsers"
            from (
                select id, bool_or(is_active) as is_active from ${people}, unnest(group_ids) as id
                where ${inScope} group by id, user_id) as memberships
            group by id`),
        read<{ id: string } & UsageCounts>(sql`
            select id, ${usageSums} from usage_daily, unnest(group_ids) as id
            where ${inPeriod} and ${inScope} group by id`),
    ]);

    const peopleOf = new Map(groupPeople.map((row) => [row.id, row]));
    const countsOf = new Map(groupCounts.map((row) => [row.id, row]));
    return {
        activeUsers: headcount?.active ?? 0,
        peopleShare: headcount?.everyone ? headcount.covered / headcount.everyone : 0,
        daily,
        groups: groups.map((group) => ({ ...NO_USE, ...group, ...peopleOf.get(group.id), ...countsOf.get(group.id) })),
    };
}
