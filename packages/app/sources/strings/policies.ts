import { type Action, type Category, LIMITS } from '@gateway/contract';
import { counted } from './counted';

export const policies = {
    intro: 'One policy covers every chat, attachment, company document, assistant and API call. Where findings overlap, the strictest action wins.',
    finds: {
        PII: 'Names, email and street addresses, phone numbers, birth dates, government IDs, bank accounts and IP addresses.',
        PHI: "Record and insurance numbers, and the conditions, medicines and procedures in text about a person's health.",
        PCI: 'Card numbers, with the security code and expiry date beside them.',
        SECRET: 'Your trade-secret terms, and passwords, keys and tokens.',
        IP: 'Your own terms, invention disclosures, and material marked confidential or proprietary.',
    } satisfies Record<Category, string>,
    actionFor: (category: Category): string => `Action for ${category}`,
    actions: { allow: 'Allow', warn: 'Warn', mask: 'Mask', redact: 'Redact', block: 'Block' } satisfies Record<
        Action,
        string
    >,
    effects: {
        allow: 'The model gets it as written. The finding is logged.',
        warn: 'The sender must confirm before the model gets it as written. Their choice is logged.',
        mask: 'The model gets a placeholder. The original is put back in the reply.',
        redact: 'The model gets [REDACTED]. The original is never put back.',
        block: 'The whole prompt is rejected, and no model is called.',
    } satisfies Record<Action, string>,
    was: (action: string): string => `Was ${action}`,
    unsaved: (count: number): string => `${counted(count, 'unsaved change')}. Saving applies to everyone at once.`,
    saved: 'Policy saved. It applies now.',
    actionChange: (category: Category, from: string, to: string): string => `${category}: ${from} → ${to}`,
    listChange: (list: string, added: number, removed: number): string =>
        `${list}: ${[added && `${counted(added, 'term')} added`, removed && `${counted(removed, 'term')} removed`].filter(Boolean).join(', ')}`,

    terms: {
        row: 'Custom terms',
        title: (category: Category): string => `${category} custom terms`,
        hint: 'Found as whole words, in any case.',
        exceptions: 'Exceptions',
        neverFlag: 'Never-flag list',
        neverFlagHint:
            'For what is flagged by mistake, such as a product named after a person. These reach the model as written.',
        size: (count: number): string => (count === 0 ? 'None' : count.toLocaleString('en')),
        pending: 'Changes to this list apply once you save the policy.',
        notAdded: "What you typed hasn't been added yet",
        field: 'Type a term, or paste a list',
        splitAt: 'Split at',
        splits: { lines: 'Lines only', commas: 'Commas', semicolons: 'Semicolons' },
        splitInto: (separator: 'lines' | 'commas' | 'semicolons', count: number): string =>
            `Split at ${separator === 'lines' ? 'lines and cells' : `${separator} and lines`} into ${counted(count, 'new term')}`,
        repeats: (count: number): string => `${counted(count, 'duplicate')} left out.`,
        holdingSeparator: (count: number): string => `A comma or semicolon stays inside ${counted(count, 'term')}.`,
        strayQuote: "A quotation mark doesn't enclose a whole cell, so all are kept as typed.",
        invalid: (term: string, problem: string): string => `Correct “${term.slice(0, 40)}…”. ${problem}.`,
        tooMany: `A list can hold at most ${counted(LIMITS.termsPerList, 'term')}.`,
        andMore: (count: number): string => `and ${count.toLocaleString('en')} more`,
        add: (count: number): string => `Add ${counted(count, 'term')}`,
        search: 'Search this list',
        count: (count: number): string => counted(count, 'term'),
        matches: (count: number, total: number): string => `${count.toLocaleString('en')} of ${counted(total, 'term')}`,
        shown: (count: number): string => `The first ${count} are shown. Search to find any other.`,
        remove: (term: string): string => `Remove ${term}`,
        removeAll: (count: number): string => `Remove these ${counted(count, 'term')}`,
        removeAllMessage: 'They stay in force until you save the policy.',
        removeConfirm: 'Remove',
    },
    trial: {
        open: 'Try it',
        title: 'Try the policy',
        field: 'Text to try',
        hint: 'Uses your unsaved changes. No model is called and nothing is stored.',
        example: 'Use an example',
        exampleText: 'Jane Roe (jane.roe@clinic.example) was diagnosed with asthma and paid with 4111 1111 1111 1111.',
        nothing: 'Nothing found. This would be sent as written.',
        blocked: 'This would be blocked. No model would be called.',
        warned: 'The sender would be asked to confirm.',
        sent: 'This would be sent without a question.',
        findings: (count: number): string => counted(count, 'finding'),
        shown: (count: number): string => `The first ${count} are shown.`,
    },
    conflict: {
        title: 'Someone else saved first',
        message:
            "The policy changed after you opened it, so your changes weren't saved. Load the newer one, check it, then save again.",
        theirs: 'What they changed',
        nothing: 'Nothing that differs from what you opened',
        yours: 'What you changed',
        keep: 'Load theirs, keep my changes',
        discard: 'Load theirs, discard mine',
    },
};
