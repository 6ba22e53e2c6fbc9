import type { Conversation } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, Logo, Tag, Text } from '@/components';
import { useDebounced } from '@/hooks/useDebounced';
import { openChat } from '@/navigation/openSection';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { fonts } from '@/theme/theme';
import { ConversationList } from './ConversationList';
import { ConversationOptions } from './ConversationOptions';
import { SearchBox } from './SearchBox';
import { SettingsLink } from './SettingsLink';

const SEARCH_DELAY_MS = 250;

export function DrawerContent(): ReactElement {
    const { tenant } = useProfile();
    const [typed, setTyped] = useState('');
    const search = useDebounced(typed.trim(), SEARCH_DELAY_MS);
    const [chosen, setChosen] = useState<Conversation | null>(null);
    return (
        <View style={styles.drawer}>
            <View style={styles.header}>
                <Logo size={26} />
                <Text variant="heading" numberOfLines={1} style={styles.name}>
                    {strings.common.appName}
                </Text>
                {tenant.isDemo && <Tag tone="info" label={strings.shell.demo} />}
                <IconButton
                    icon="create-outline"
                    size={24}
                    label={strings.shell.newChat}
                    onPress={() => openChat()}
                    style={styles.newChat}
                />
            </View>
            <SearchBox value={typed} onChange={setTyped} />
            <ConversationList search={search} onOptions={setChosen} />
            <SettingsLink />
            <ConversationOptions conversation={chosen} onClose={() => setChosen(null)} />
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    drawer: {
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingLeft: runtime.insets.left,
        backgroundColor: theme.colors.grouped,
    },
    header: { minHeight: 56, paddingLeft: 21, paddingRight: 10, flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flexShrink: 1, fontFamily: fonts.logo, fontSize: 18 },
    newChat: { marginLeft: 'auto' },
}));
