import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, FormField, Logo, Screen, Tag, Text } from '@/components';
import { useSessionStore } from '@/state/sessionStore';
import { strings } from '@/strings';
import { useSignIn } from './useSignIn';

export function SignInScreen(): ReactElement {
    const { control, submit, isBusy, isDemo, failure } = useSignIn();
    const hasExpired = useSessionStore((state) => state.hasExpired);
    return (
        <Screen background="surface">
            <View role="main" style={styles.page}>
                <View style={styles.brand}>
                    <Logo size={72} />
                    <Text role="heading" aria-level={1} variant="display" centered>
                        {strings.common.appName}
                    </Text>
                    <Text color="secondary" centered>
                        {strings.signIn.tagline}
                    </Text>
                </View>
                <View style={styles.form}>
                    {failure !== null && <Banner tone="error" message={failure} />}
                    {failure === null && hasExpired && <Banner icon="time-outline" message={strings.signIn.expired} />}
                    <FormField
                        control={control}
                        name="domain"
                        label={strings.signIn.domainLabel}
                        placeholder={strings.signIn.domainPlaceholder}
                        hint={strings.signIn.domainHint}
                        inputMode="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="go"
                        onSubmitEditing={submit}
                    />
                    <Button label={strings.signIn.continue} busy={isBusy} onPress={submit} />
                </View>
                <View style={styles.demo}>
                    {isDemo && (
                        <>
                            <Tag tone="info" label={strings.shell.demo} />
                            <Text variant="subtitle" color="muted" centered>
                                {strings.signIn.demoNote}
                            </Text>
                        </>
                    )}
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create((_theme, runtime) => ({
    page: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 380,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: 32,
        paddingTop: runtime.insets.top,
        paddingHorizontal: 8,
    },
    brand: { alignItems: 'center', gap: 12 },
    form: { gap: 16 },
    // Its room is kept, so that the form doesn't jump when the gateway's answer arrives.
    demo: { minHeight: 48, alignItems: 'center', gap: 8 },
}));
