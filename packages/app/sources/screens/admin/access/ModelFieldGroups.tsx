import { type ModelDetail, PROTOCOLS, TASKS } from '@gateway/contract';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChipChoice, ChoiceRow, FormField, Group, SwitchRow, Text } from '@/components';
import { toggled } from '@/forms/toggled';
import { VERBATIM } from '@/forms/verbatim';
import { strings } from '@/strings';
import type { ModelFields, ModelValues } from './modelValues';

interface ModelFieldGroupsProps {
    control: Control<ModelValues, unknown, ModelFields>;
    saved?: ModelDetail;
}

export function ModelFieldGroups({ control, saved }: ModelFieldGroupsProps): ReactElement {
    const words = strings.admin.model;
    const protocol = useController({ control, name: 'protocol' }).field;
    const isCustom = useController({ control, name: 'isCustom' }).field;
    const strengths = useController({ control, name: 'strengths' }).field;
    return (
        <>
            <Group title={words.shownAs} padded>
                <FormField control={control} name="displayName" label={words.displayName} />
                <FormField control={control} name="provider" label={words.provider} hint={words.providerHint} />
                <FormField
                    control={control}
                    name="id"
                    label={words.id}
                    hint={words.idHint}
                    readOnly={saved !== undefined}
                    {...VERBATIM}
                />
            </Group>
            <Group title={words.endpoint} padded>
                <View>
                    <Text variant="label" color="secondary">
                        {words.protocol}
                    </Text>
                    <ChipChoice
                        label={words.protocol}
                        options={PROTOCOLS}
                        nameOf={(name) => words.protocols[name]}
                        value={protocol.value}
                        onChange={protocol.onChange}
                    />
                </View>
                <FormField
                    control={control}
                    name="baseUrl"
                    label={words.baseUrl}
                    hint={words.baseUrlHint}
                    inputMode="url"
                    {...VERBATIM}
                />
                <FormField control={control} name="upstreamModel" label={words.upstreamModel} {...VERBATIM} />
                <FormField
                    control={control}
                    name="apiKey"
                    label={words.apiKey}
                    hint={saved?.hasKey ? words.apiKeyKept : words.apiKeyHint}
                    secureTextEntry
                    {...VERBATIM}
                />
                <FormField control={control} name="contextTokens" label={words.contextTokens} inputMode="numeric" />
            </Group>
            <Group>
                <SwitchRow
                    title={words.isCustom}
                    subtitle={words.isCustomHint}
                    checked={isCustom.value}
                    onChange={isCustom.onChange}
                />
            </Group>
            <Group title={words.strengths} role="group">
                {TASKS.map((task) => (
                    <ChoiceRow
                        key={task}
                        multiple
                        title={words.tasks[task]}
                        selected={strengths.value.includes(task)}
                        onPress={() => strengths.onChange(toggled(strengths.value, task))}
                    />
                ))}
            </Group>
        </>
    );
}
