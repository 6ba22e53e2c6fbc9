import { type ConnectionSettings, type ConnectionType, SETTING_ROLES } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useController, useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, ChoiceRow, FormField, Group, Row, Screen } from '@/components';
import type { FieldProps } from '@/components/Field';
import { GroupChoice } from '@/forms/GroupChoice';
import { SaveBar } from '@/forms/SaveBar';
import { useSave } from '@/forms/useSave';
import { VERBATIM } from '@/forms/verbatim';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { TYPE_ICONS } from './connectionLook';
import { connectionFormSchema, EMPTY_RULE, type Setting, TYPES, valuesOf } from './connectionValues';

const INPUTS: Partial<Record<Setting, Partial<FieldProps>>> = {
    clientSecret: { secureTextEntry: true },
    secretAccessKey: { secureTextEntry: true },
    privateKey: { multiline: true, numberOfLines: 4 },
    clientEmail: { inputMode: 'email' },
    impersonatedUser: { inputMode: 'email' },
    endpoint: { inputMode: 'url' },
};

interface ConnectionFormProps {
    /** Given when editing, which keeps the type and, unless another is typed, the secret. */
    saved?: ConnectionSettings;
    /** Call `release` before leaving the screen. */
    save: (input: ConnectionSettings, release: () => void) => Promise<void>;
}

export function ConnectionForm({ saved, save }: ConnectionFormProps): ReactElement {
    const words = strings.admin.connections;
    const form = useForm({ resolver: zodResolver(connectionFormSchema(saved)), defaultValues: valuesOf(saved) });
    const { control } = form;
    const { isDirty } = form.formState;
    const type = useController({ control, name: 'type' }).field;
    const rules = useFieldArray({ control, name: 'rules' });
    const release = useDiscardGuard(isDirty);
    const saving = useSave(form, (input) => save(input, release));

    const { settings, optional } = TYPES[type.value];
    return (
        <Screen footer={<SaveBar {...saving} disabled={saved && !isDirty} />}>
            {!saved && (
                <Group title={words.type} role="radiogroup">
                    {(Object.keys(TYPES) as ConnectionType[]).map((option) => (
                        <ChoiceRow
                            key={option}
                            icon={TYPE_ICONS[option]}
                            title={words.types[option]}
                            selected={option === type.value}
                            onPress={() => {
                                form.clearErrors();
                                type.onChange(option);
                            }}
                        />
                    ))}
                </Group>
            )}
            <Group title={saved ? words.types[saved.type] : words.settings} footer={words.settingsNote} padded>
                <FormField control={control} name="name" label={words.name} />
                {settings.map((key) => (
                    <FormField
                        key={key}
                        control={control}
                        name={`settings.${key}`}
                        {...words.fields[key]}
                        {...(optional?.includes(key) && { label: words.optional(words.fields[key].label) })}
                        {...(saved && key === SETTING_ROLES[saved.type].secret && { hint: words.secretKept })}
                        {...VERBATIM}
                        {...INPUTS[key]}
                    />
                ))}
            </Group>
            <Group
                title={words.mapping}
                footer={saved ? `${words.mappingNote} ${words.narrowingNote}` : words.mappingNote}
            >
                {rules.fields.map(({ id }, index) => (
                    <View key={id} style={styles.rule}>
                        <FormField
                            control={control}
                            name={`rules.${index}.source`}
                            {...words.sources[type.value]}
                            maxLength={1_000}
                            {...VERBATIM}
                        />
                        <Controller
                            control={control}
                            name={`rules.${index}.groupIds`}
                            render={({ field, fieldState }) => (
                                <GroupChoice
                                    label={words.readers}
                                    value={field.value}
                                    error={fieldState.error?.message}
                                    onChange={field.onChange}
                                />
                            )}
                        />
                        {rules.fields.length > 1 && (
                            <Button
                                compact
                                variant="plain"
                                label={words.removeRule(index + 1)}
                                onPress={() => rules.remove(index)}
                            />
                        )}
                    </View>
                ))}
                <Row
                    icon="add-circle-outline"
                    title={words.addRule}
                    chevron={false}
                    onPress={() => rules.append(EMPTY_RULE)}
                />
            </Group>
        </Screen>
    );
}

const styles = StyleSheet.create({ rule: { padding: layout.gutter, gap: 12 } });
