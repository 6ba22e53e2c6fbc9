import { TZDate } from '@date-fns/tz';
import type { InsightSettings } from '@gateway/contract';
import { isValid } from 'date-fns';
import { getTableColumns, sql } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import { backlogLock } from '@/app/audit/backlogLock';
import type { Actor } from '@/app/identity/actor';
import { usageRebuild } from '@/app/insights/usageWrites';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { SetupError } from '@/setupError';
import type { Database } from '@/storage/database';
import { insightSettings } from '@/storage/schema';

const { tenantId: _, ...columns } = getTableColumns(insightSettings);

const WORDS: Record<keyof InsightSettings, string> = {
    minutesPerPrompt: 'minutes per prompt',
    hourlyRate: 'hourly rate',
    monthlyCost: 'monthly cost',
    currency: 'currency',
    timeZone: 'time zone',
};

/** The database's spelling of a zone. Only listed names pass, since it would read "UTC+2" as two hours behind. */
async function timeZoneFind(db: Database, name: string): Promise<string | undefined> {
    if (name === 'UTC') return name;
    // An abbreviation such as CET would be read as a fixed offset, without summer time.
    const { rows } = await db.execute<{ name: string }>(
        sql`select name from pg_timezone_names where lower(name) = lower(${name}) and name ~ '/|^UTC$'`,
    );
    // Periods are worked out here, so this process must know the zone too.
    return rows.find((zone) => isValid(TZDate.tz(zone.name)))?.name;
}

/** At the first start, the time zone comes from the organisation's settings. */
export async function insightSettingsSeed({ db, settings, tenant }: Services): Promise<void> {
    if (await db.$count(insightSettings)) return;
    const name = settings.organisation?.timeZone ?? 'UTC';
    const timeZone = await timeZoneFind(db, name);
    if (!timeZone)
        throw new SetupError(`The database has no time zone ${name}; set timeZone to a name such as Europe/London`);
    await db.insert(insightSettings).values({ tenantId: tenant.id, timeZone }).onConflictDoNothing();
}

export async function insightSettingsGet({ db }: Pick<Services, 'db'>): Promise<InsightSettings> {
    const [settings] = await db.select(columns).from(insightSettings);
    return settings as InsightSettings;
}

export async function insightSettingsUpdate(
    services: Services,
    actor: Actor,
    input: Partial<InsightSettings>,
): Promise<InsightSettings> {
    const changes = { ...input };
    if (input.timeZone) {
        changes.timeZone = await timeZoneFind(services.db, input.timeZone);
        if (!changes.timeZone) throw badInput('The time zone must be a name such as Europe/London');
    }
    const before = await insightSettingsGet(services);
    const changed = (Object.keys(changes) as (keyof InsightSettings)[]).filter((key) => changes[key] !== before[key]);
    if (changed.length === 0) return before;

    const detail = `Insights: ${changed.map((key) => `${WORDS[key]} from ${before[key]} to ${changes[key]}`).join(', ')}`;
    return auditChange(services, actor, { type: 'settings_change', detail }, async (tx) => {
        await backlogLock(tx);
        await tx.update(insightSettings).set(Object.fromEntries(changed.map((key) => [key, changes[key]])));
        if (changed.includes('timeZone')) await usageRebuild(tx);
        return insightSettingsGet({ db: tx });
    });
}
