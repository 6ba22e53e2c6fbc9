import type { Insights } from '@gateway/contract';
import { backlogCount } from '@/app/audit/backlogCount';
import type { Actor } from '@/app/identity/actor';
import { groupsList } from '@/app/identity/groups';
import { insightSettingsGet } from '@/app/insights/insightSettings';
import { trainingCards } from '@/app/insights/trainingCards';
import { periodDates, type Usage, type UsageScope } from '@/app/insights/usage';
import { usageRead } from '@/app/insights/usageRead';
import type { Services } from '@/services';

const DAYS_A_MONTH = 30;

const hundredths = (amount: number): number => Math.round(amount * 100) / 100;

/** An admin sees the organisation, and a viewer their own groups. `sample` stands in for the counted usage. */
export async function insightsGet(
    services: Services,
    actor: Actor,
    days: number,
    { sample, now = Date.now() }: { sample?: (scope: UsageScope) => Usage; now?: number } = {},
): Promise<Insights> {
    await backlogCount(services);
    const settings = await insightSettingsGet(services);
    const isWholeOrganisation = actor.role === 'admin';
    const groups = await groupsList(services, isWholeOrganisation ? undefined : actor.groupIds);
    const scope = { dates: periodDates(days, settings.timeZone, now), groups, isWholeOrganisation };
    const usage = sample ? sample(scope) : await usageRead(services, scope);

    const costShare = isWholeOrganisation ? 1 : usage.peopleShare;
    const figures = (prompts: number, overDays: number): Omit<Insights['totals'], 'activeUsers'> => {
        const minutesSaved = prompts * settings.minutesPerPrompt;
        const value = hundredths((minutesSaved / 60) * settings.hourlyRate);
        const cost = hundredths((settings.monthlyCost * costShare * overDays) / DAYS_A_MONTH);
        return { prompts, minutesSaved: hundredths(minutesSaved), value, cost, roi: hundredths(value - cost) };
    };

    let promptsSoFar = 0;
    const daily = scope.dates.map((date, n) => {
        const { activeUsers = 0, prompts = 0 } = usage.daily.find((day) => day.date === date) ?? {};
        promptsSoFar += prompts;
        const { minutesSaved } = figures(prompts, 1);
        return { date, activeUsers, prompts, minutesSaved, roi: figures(promptsSoFar, n + 1).roi };
    });

    return {
        isSample: sample !== undefined,
        scope: isWholeOrganisation ? 'organisation' : 'groups',
        settings,
        costShare,
        totals: { activeUsers: usage.activeUsers, ...figures(promptsSoFar, days) },
        daily,
        groups: usage.groups.map((group) => {
            const { id, name, members, activeUsers, prompts } = group;
            return { id, name, members, activeUsers, prompts, training: trainingCards(group) };
        }),
    };
}
