import { TRAINING_DAYS, type TrainingCard } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { insightSettingsGet } from '@/app/insights/insightSettings';
import { periodDates, type UsageCounts } from '@/app/insights/usage';
import { usageSums } from '@/app/insights/usageRead';
import type { Services } from '@/services';

// Below these, a share says nothing about a habit.
const FEWEST_PROMPTS = 5;
const FEWEST_WARNINGS = 3;
const LOW_USE = 0.1;
const HIGH_OVERRIDES = 0.5;

export function trainingCards({
    prompts,
    withCompanyData,
    withAssistant,
    warnings,
    overrides,
}: UsageCounts): TrainingCard[] {
    const cards: TrainingCard[] = [];
    // Over the API, a confirmed request is an override of a warning that was never shown.
    const warned = Math.max(warnings, overrides);
    if (warned >= FEWEST_WARNINGS && overrides / warned > HIGH_OVERRIDES) {
        cards.push({ signal: 'high_overrides', count: overrides, total: warned });
    }
    const isLow = (count: number): boolean => prompts >= FEWEST_PROMPTS && count / prompts < LOW_USE;
    if (isLow(withCompanyData)) cards.push({ signal: 'low_company_data', count: withCompanyData, total: prompts });
    if (isLow(withAssistant)) cards.push({ signal: 'low_assistants', count: withAssistant, total: prompts });
    return cards;
}

/** A person's own cards, which nobody else can read. */
export async function trainingCardsOf(services: Services, actor: Actor): Promise<TrainingCard[]> {
    const { timeZone } = await insightSettingsGet(services);
    const [start] = periodDates(TRAINING_DAYS, timeZone, Date.now());
    const { rows } = await services.db.execute(
        sql`select ${usageSums} from usage_by_person where user_id = ${actor.id} and day >= ${start}::date`,
    );
    return trainingCards(rows[0] as unknown as UsageCounts);
}
