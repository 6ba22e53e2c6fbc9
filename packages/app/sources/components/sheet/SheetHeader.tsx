import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface SheetProps {
    visible: boolean;
    title: string;
    /** Called for the close button, the backdrop, a swipe down, Escape and Android's Back. */
    onClose: () => void;
    /** `grouped` suits content made of groups. */
    background?: 'surface' | 'grouped';
    footer?: ReactNode;
    children?: ReactNode;
}

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
    return (
        <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            <IconButton icon="close" label={strings.common.close} color="secondary" onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: layout.gutter,
        paddingRight: 6,
        paddingVertical: 6,
    },
    title: { flex: 1, minWidth: 0 },
});
