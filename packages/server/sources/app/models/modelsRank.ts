import type { Task } from '@gateway/contract';
import { STAND_IN_BASE_URL } from '@/app/models/modelEndpoint';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { taskDetect } from '@/app/models/taskDetect';

/** Strengths are free text, so "Coding" and "summarization" count too. */
const STRENGTH_SPELLINGS: Record<Task, RegExp> = {
    code: /^cod(e|ing)$/i,
    summarising: /^summar/i,
    search: /^search/i,
    general: /^general/i,
};

function score({ strengths }: StoredModel, task: Task): number {
    const isStrongAt = (kind: Task): boolean => strengths.some((strength) => STRENGTH_SPELLINGS[kind].test(strength));
    if (isStrongAt(task)) return 2;
    return isStrongAt('general') ? 1 : 0;
}

/** Auto's order, best first. A scripted stand-in is never better than a real model. */
export function modelsRank(
    models: readonly StoredModel[],
    { prompt, searching, recentModelIds }: { prompt: string; searching: boolean; recentModelIds: readonly string[] },
): StoredModel[] {
    const task = taskDetect(prompt, searching);
    const isStandIn = ({ baseUrl }: StoredModel): number => Number(baseUrl === STAND_IN_BASE_URL);
    const age = ({ id }: StoredModel): number =>
        recentModelIds.includes(id) ? recentModelIds.indexOf(id) : recentModelIds.length;
    return [...models].sort(
        (a, b) => isStandIn(a) - isStandIn(b) || score(b, task) - score(a, task) || age(a) - age(b),
    );
}
