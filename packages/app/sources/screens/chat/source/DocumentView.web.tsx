import type { Source } from '@gateway/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components';
import { layout, radius } from '@/theme/theme';

const bringIntoView = (mark: HTMLElement | null): void => mark?.scrollIntoView({ block: 'center' });

export function DocumentView({ source: { title, text, passage } }: { source: Source }): ReactElement {
    const { theme } = useUnistyles();
    return (
        <ScrollView tabIndex={0} role="document" aria-label={title}>
            <Text style={styles.text}>
                {text.slice(0, passage.start)}
                <mark
                    ref={bringIntoView}
                    style={{ background: theme.colors.highlight, color: 'inherit', borderRadius: radius.tag }}
                >
                    {text.slice(passage.start, passage.end)}
                </mark>
                {text.slice(passage.end)}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    text: {
        width: '100%',
        maxWidth: layout.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: layout.gutter,
        paddingBottom: 24,
    },
});
