import { date, doublePrecision, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { uuidList } from './columns';
import { tenants } from './tenant';

export const insightSettings = pgTable('insight_settings', {
    tenantId: uuid('tenant_id')
        .primaryKey()
        .references(() => tenants.id),
    minutesPerPrompt: doublePrecision('minutes_per_prompt').notNull().default(3),
    hourlyRate: doublePrecision('hourly_rate').notNull().default(50),
    monthlyCost: doublePrecision('monthly_cost').notNull().default(0),
    currency: text('currency').notNull().default('USD'),
    timeZone: text('time_zone').notNull(),
});

const counts = () => ({
    prompts: integer('prompts').notNull(),
    withCompanyData: integer('with_company_data').notNull(),
    withAssistant: integer('with_assistant').notNull(),
    warnings: integer('warnings').notNull(),
    overrides: integer('overrides').notNull(),
});

/** A cohort is everyone with the same set of groups. Its key is a hash, since the set may not fit an index. */
const cohort = () => ({ cohort: text('cohort').notNull(), groupIds: uuidList('group_ids') });

// The three usage tables are sums of audit events, by day in the tenant's time zone.

export const usageByPerson = pgTable(
    'usage_by_person',
    { userId: text('user_id').notNull(), day: date('day').notNull(), ...cohort(), ...counts() },
    (table) => [primaryKey({ columns: [table.userId, table.day] })],
);

/** A person is in one cohort a day, so cohorts add up without counting anyone twice. */
export const usageDaily = pgTable(
    'usage_daily',
    { day: date('day').notNull(), ...cohort(), activeUsers: integer('active_users').notNull(), ...counts() },
    (table) => [primaryKey({ columns: [table.day, table.cohort] })],
);

/** The day of a person's latest prompt in a cohort. Every period ends today, so this says who was active in it. */
export const usageLatest = pgTable(
    'usage_latest',
    { userId: text('user_id').notNull(), ...cohort(), day: date('day').notNull() },
    (table) => [primaryKey({ columns: [table.userId, table.cohort] })],
);
