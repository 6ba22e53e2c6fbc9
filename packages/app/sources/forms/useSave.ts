import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';

export interface Saving {
    onSave: () => Promise<void>;
    busy: boolean;
    problem?: string;
}

/** Validates a form and saves it. The result is a `SaveBar`'s props, so a refusal shows beside the button. */
export function useSave<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    save: (values: Output) => Promise<void>,
): Saving {
    const [failure, setFailure] = useState<string>();
    const { run, isBusy } = useAction(
        () => {
            setFailure(undefined);
            return form.handleSubmit(save)();
        },
        (error) => setFailure(messageOf(error)),
    );
    const isInvalid = Object.keys(form.formState.errors).length > 0;
    return { onSave: run, busy: isBusy, problem: isInvalid ? strings.admin.fixErrors : failure };
}
