import { strings } from '@/strings';
import { ask } from './ask';
import type { Question } from './dialogStore';

/** The system's alerts on phones, drawn ones on the web. */
export const dialogs = {
    async alert(title: string, message?: string): Promise<void> {
        await ask({ title, message, confirmLabel: strings.common.ok });
    },
    confirm(question: Question): Promise<boolean> {
        return ask({ cancelLabel: strings.common.cancel, ...question });
    },
};
