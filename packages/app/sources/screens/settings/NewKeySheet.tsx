import { apiKeyCreateSchema } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, FormField, Sheet, Text } from '@/components';
import { copyText } from '@/dialogs/copyText';
import { messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { radius } from '@/theme/theme';
import { createApiKey } from './apiKeys';

export function NewKeySheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
    const { settings } = strings;
    const form = useForm({ resolver: zodResolver(apiKeyCreateSchema), defaultValues: { name: '' } });
    const [key, setKey] = useState<string | null>(null);
    const create = useAction(
        form.handleSubmit(async ({ name }) => setKey(await createApiKey(name))),
        (error) => form.setError('name', { message: messageOf(error) }),
    );

    function close(): void {
        setKey(null);
        form.reset();
        onClose();
    }

    return (
        <Sheet visible={visible} title={key === null ? settings.createKey : settings.keyCreated} onClose={close}>
            {key === null ? (
                <>
                    <FormField
                        control={form.control}
                        name="name"
                        label={settings.keyName}
                        hint={settings.keyNameHint}
                        autoFocus
                        autoComplete="off"
                        enterKeyHint="done"
                        onSubmitEditing={() => create.run()}
                    />
                    <Button label={settings.create} busy={create.isBusy} onPress={() => create.run()} />
                </>
            ) : (
                <>
                    <Banner tone="warning" message={settings.keyShownOnce} />
                    <View style={styles.key}>
                        <Text testID="api-key" variant="code" selectable>
                            {key}
                        </Text>
                    </View>
                    <Button icon="copy-outline" label={settings.copyKey} onPress={() => copyText(key)} />
                </>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create((theme) => ({
    key: { padding: 16, borderRadius: radius.code, backgroundColor: theme.colors.code },
}));
