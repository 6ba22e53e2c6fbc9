import { INSIGHT_PERIODS } from '@gateway/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '@/storage/database';
import { usageByPerson, usageDaily, usageLatest } from '@/storage/schema';

/** Which audit events each usage column counts. */
const COUNTED = Object.entries({
    prompts: "type = 'prompt'",
    with_company_data: "type = 'prompt' and used_company_data",
    with_assistant: "type = 'prompt' and used_assistant",
    warnings: "type = 'warned'",
    overrides: "type = 'override'",
});

function eachCount(write: (column: string, condition: string) => string): SQL {
    return sql.raw(COUNTED.map(([column, condition]) => write(column, condition)).join(', '));
}

const columns = eachCount((column) => column);
const addToOld = eachCount((column) => `${column} = kept.${column} + excluded.${column}`);

/**
 * Adds the audit events that match `which` to the usage tables. The caller holds the backlog's lock.
 * A person's whole day goes to the groups that they had at its first event.
 */
export async function usageAdd(tx: Database, which: SQL): Promise<void> {
    await tx.execute(sql`
        with counted as (
            select user_id, (at at time zone (select time_zone from insight_settings))::date as day,
                (array_agg(group_ids::text order by seq))[1] as group_ids,
                ${eachCount((column, condition) => `count(*) filter (where ${condition}) as ${column}`)}
            from audit_events
            where ${which} and type in ('prompt', 'warned', 'override')
            group by 1, 2
        ), people as (
            insert into usage_by_person as kept (user_id, day, cohort, group_ids, ${columns})
            select user_id, day, encode(sha256(group_ids::bytea), 'hex'), group_ids::uuid[], ${columns} from counted
            on conflict (user_id, day) do update set ${addToOld}
            returning user_id, day, cohort, group_ids, prompts as prompts_that_day
        ), latest as (
            insert into usage_latest as kept (user_id, cohort, group_ids, day)
            select user_id, cohort, group_ids, max(day) from people where prompts_that_day > 0 group by 1, 2, 3
            on conflict (user_id, cohort) do update set day = excluded.day where excluded.day > kept.day
        )
        insert into usage_daily as kept (day, cohort, group_ids, active_users, ${columns})
        select day, cohort, people.group_ids, count(*) filter (where prompts > 0 and prompts = prompts_that_day),
            ${eachCount((column) => `sum(${column})`)}
        from people join counted using (user_id, day)
        group by 1, 2, 3
        on conflict (day, cohort) do update set active_users = kept.active_users + excluded.active_users, ${addToOld}`);
}

/** Counts the longest period again, after the time zone has moved midnight. The caller holds the backlog's lock. */
export async function usageRebuild(tx: Database): Promise<void> {
    for (const table of [usageByPerson, usageDaily, usageLatest]) await tx.delete(table);
    await usageAdd(
        tx,
        sql`at > now() - make_interval(days => ${Math.max(...INSIGHT_PERIODS) + 1})
            and not exists (select from audit_backlog where audit_backlog.seq = audit_events.seq)`,
    );
}
