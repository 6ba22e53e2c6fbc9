import { type InsightSettings, insightSettingsSchema } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormField, Sheet } from '@/components';
import { typedNumber } from '@/forms/typedNumber';
import { gateway } from '@/gateway/client';
import { messageOf } from '@/gateway/errors';
import { queryClient } from '@/gateway/queryClient';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';

const { shape } = insightSettingsSchema;
const formSchema = insightSettingsSchema.extend({
    minutesPerPrompt: typedNumber(shape.minutesPerPrompt),
    hourlyRate: typedNumber(shape.hourlyRate),
    monthlyCost: typedNumber(shape.monthlyCost),
});

interface AssumptionsSheetProps {
    visible: boolean;
    settings: InsightSettings;
    onClose: () => void;
}

/** Closing it keeps what was typed. */
export function AssumptionsSheet({ visible, settings, onClose }: AssumptionsSheetProps): ReactElement {
    const { insights, common } = strings;
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(formSchema),
        values: {
            ...settings,
            minutesPerPrompt: String(settings.minutesPerPrompt),
            hourlyRate: String(settings.hourlyRate),
            monthlyCost: String(settings.monthlyCost),
        },
    });
    const save = useAction(
        handleSubmit(async (values) => {
            await gateway.put('/insights/settings', values);
            await queryClient.invalidateQueries({ queryKey: ['insights'] });
            onClose();
        }),
        (error) => setError('root', { message: messageOf(error) }),
    );
    const problem = formState.errors.root?.message;
    const footer = (
        <>
            {problem && <Banner tone="error" message={problem} />}
            <Button label={common.save} busy={save.isBusy} onPress={() => save.run()} />
        </>
    );
    return (
        <Sheet visible={visible} title={insights.assumptions} onClose={onClose} footer={footer}>
            <FormField
                control={control}
                name="minutesPerPrompt"
                label={insights.minutesPerPrompt}
                inputMode="decimal"
            />
            <FormField control={control} name="hourlyRate" label={insights.hourlyRate} inputMode="decimal" />
            <FormField
                control={control}
                name="monthlyCost"
                label={insights.monthlyCost}
                hint={insights.monthlyCostHint}
                inputMode="decimal"
            />
            <FormField
                control={control}
                name="currency"
                label={insights.currency}
                hint={insights.currencyHint}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormField
                control={control}
                name="timeZone"
                label={insights.timeZone}
                hint={insights.timeZoneHint}
                autoCapitalize="none"
                autoCorrect={false}
            />
        </Sheet>
    );
}
