import type { AuthInfo } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { signInFormSchema } from '@/auth/domain';
import { takeReturnedSignIn } from '@/auth/hostedSignIn';
import { finishSignIn, readLastDomain, signIn } from '@/auth/signIn';
import { gateway } from '@/gateway/client';
import { hasStatus, messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';

interface SignInState {
    control: Control<{ domain: string }>;
    submit: () => void;
    isBusy: boolean;
    isDemo: boolean;
    /** A failure that isn't about the domain. */
    failure: string | null;
}

export function useSignIn(): SignInState {
    const form = useForm({ resolver: zodResolver(signInFormSchema), defaultValues: { domain: '' } });
    const [failure, setFailure] = useState<string | null>(null);
    const info = useQuery({ queryKey: ['authInfo'], queryFn: () => gateway.get<AuthInfo>('/auth/info') });
    const demoDomain = info.data?.demoDomain ?? null;

    function report(error: unknown): void {
        if (hasStatus(error, 404)) form.setError('domain', { message: strings.signIn.notSetUp });
        else setFailure(messageOf(error));
    }
    const start = useAction(signIn, report);
    const finish = useAction(finishSignIn, report);

    const finishIfReturned = useEffectEvent(() => {
        const exchange = takeReturnedSignIn();
        if (exchange) void finish.run(exchange);
    });
    useEffect(() => finishIfReturned(), []);

    const { getFieldState, resetField } = form;
    useEffect(() => {
        let isCurrent = true;
        void readLastDomain().then((lastDomain) => {
            const defaultValue = demoDomain ?? lastDomain;
            if (isCurrent && defaultValue && !getFieldState('domain').isDirty) resetField('domain', { defaultValue });
        });
        return () => {
            isCurrent = false;
        };
    }, [demoDomain, getFieldState, resetField]);

    function submit(): void {
        setFailure(null);
        void form.handleSubmit(({ domain }) => start.run(domain))();
    }

    return {
        control: form.control,
        submit,
        isBusy: start.isBusy || finish.isBusy,
        isDemo: demoDomain !== null,
        failure,
    };
}
