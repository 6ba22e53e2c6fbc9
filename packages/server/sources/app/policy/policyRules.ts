import type { PolicyChanges, PolicySet } from '@gateway/contract';
import type { PolicyRules } from '@gateway/guard';

/** The saved policy's rules, with `changes` laid over them. */
export function policyRules(saved: PolicySet, changes?: PolicyChanges): PolicyRules {
    const rules = {
        actions: {},
        customTerms: {},
        neverFlag: [...new Set(changes?.neverFlag ?? saved.neverFlag)],
    } as PolicyRules;
    for (const { category, action, customTerms } of [...saved.policies, ...(changes?.policies ?? [])]) {
        rules.actions[category] = action;
        if (customTerms) rules.customTerms[category] = [...new Set(customTerms)];
    }
    return rules;
}
