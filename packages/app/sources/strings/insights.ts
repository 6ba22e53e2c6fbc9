import type { TrainingCard } from '@gateway/contract';

export const insights = {
    period: 'Period',
    days: (days: number): string => `${days} days`,
    sample: 'Sample usage, made up for the demo.',
    showReal: 'Show real',
    real: 'Real usage of this demo.',
    showSample: 'Show sample',
    wholeOrganisation: 'Whole organisation',
    yourGroups: 'Your groups',
    noGroupsTitle: "You aren't in any group",
    noGroupsMessage: 'Insights cover your own groups. Ask your admin to add you to one.',
    noUse: 'Nobody has sent a prompt in this period yet.',

    activeUsers: 'Active users',
    activeUsersNote: 'Each person counted once',
    prompts: 'Prompts per day',
    promptsNote: (total: string): string => `On average, ${total} in all`,
    timeSaved: 'Time saved',
    timeSavedNote: (minutes: string): string => `Estimate, at ${minutes} min a prompt`,
    hours: (hours: string): string => `${hours} h`,
    roi: 'ROI, running total',
    roiNote: (value: string, cost: string): string => `${value} of time saved − ${cost} cost`,
    soFar: (amount: string): string => `${amount} so far`,
    chart: (title: string, lowest: string, highest: string): string =>
        `${title} by day, from ${lowest} to ${highest}. Daily figures lists each day.`,
    dailyFigures: 'Daily figures',
    columns: ['Day', 'Users', 'Prompts', 'Hours', 'ROI so far'],

    assumptions: 'Assumptions',
    editAssumptions: 'Edit assumptions',
    minutesPerPrompt: 'Minutes saved per prompt',
    hourlyRate: 'Hourly rate',
    monthlyCost: 'Cost per month',
    monthlyCostHint: 'For the whole organisation. A month is 30 days.',
    periodCost: (days: number): string => `Cost for these ${days} days`,
    costNote: (monthly: string, days: number): string => `${monthly} a month × ${days}/30`,
    costShareNote: (share: string): string => ` × ${share}, your groups' share of all people`,
    noCost: 'No cost is set, so ROI is the value of the time saved',
    currency: 'Currency',
    currencyHint: 'A three-letter code, such as EUR',
    timeZone: 'Time zone',
    timeZoneHint: 'Days start at midnight here, such as Europe/London',
    formula:
        'Time saved = prompts × minutes per prompt. ROI = hours saved × hourly rate − cost. Blocked prompts and retries are not counted.',

    adoption: 'Adoption by group',
    adoptionNote: 'People who sent a prompt, out of those who have signed in. Someone in two groups counts in both.',
    adoptionOf: (active: string, members: string, prompts: string): string =>
        `${active} of ${members} active · ${prompts} ${prompts === '1' ? 'prompt' : 'prompts'}`,

    training: 'Training recommendations',
    noTraining: 'Nothing to recommend',
    noTrainingMessage: 'Cards appear when a group seldom uses company data or assistants, or overrides most warnings.',
    forGroup: {
        low_company_data: { title: 'Show how to use company data', advice: 'Answers can cite your own documents.' },
        low_assistants: { title: 'Introduce assistants', advice: 'One shared assistant can cover a routine task.' },
        high_overrides: {
            title: 'Review what is safe to send',
            advice: 'Go through the warnings, and check that the policy fits.',
        },
    },
    yourTraining: 'Tips for you',
    yourTrainingNote: (days: number): string => `From your last ${days} days. Only you see these.`,
    forYou: {
        low_company_data: {
            title: 'Ask about company data',
            advice: 'Turn on “Use company data” for answers that cite your documents.',
        },
        low_assistants: {
            title: 'Try an assistant',
            advice: 'Save the instructions and files for a task that you repeat.',
        },
        high_overrides: { title: 'Edit before you send', advice: 'Flagged text reaches the model as you typed it.' },
    },
    evidence: ({ signal, count, total }: TrainingCard): string =>
        `${count.toLocaleString()} of ${total.toLocaleString()} ${
            {
                low_company_data: 'prompts used company data',
                low_assistants: 'prompts went to an assistant',
                high_overrides: 'warnings were overridden',
            }[signal]
        }.`,
};
