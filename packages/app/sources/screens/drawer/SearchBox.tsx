import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon, IconButton } from '@/components';
import { strings } from '@/strings';
import { fonts, layout, radius } from '@/theme/theme';

export function SearchBox({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactElement {
    const { theme } = useUnistyles();
    return (
        <View style={styles.box}>
            <TextInput
                role="searchbox"
                aria-label={strings.shell.search}
                placeholder={strings.shell.search}
                placeholderTextColor={theme.colors.muted}
                value={value}
                onChangeText={onChange}
                maxLength={200}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            <View style={styles.icon}>
                <Icon name="search-outline" size={18} color="muted" />
            </View>
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    size={18}
                    color="muted"
                    label={strings.shell.clearSearch}
                    onPress={() => onChange('')}
                    style={styles.clear}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    box: { marginHorizontal: 12, marginBottom: 8, justifyContent: 'center' },
    input: {
        minHeight: layout.touchTarget,
        paddingLeft: 44,
        paddingRight: layout.touchTarget,
        borderRadius: radius.card,
        backgroundColor: theme.colors.selected,
        color: theme.colors.text,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    icon: { position: 'absolute', left: 13, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
}));
