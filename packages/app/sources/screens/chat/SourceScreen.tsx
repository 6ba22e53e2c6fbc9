import type { Source } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState, Loaded, Text } from '@/components';
import { gateway } from '@/gateway/client';
import { hasStatus } from '@/gateway/errors';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { DocumentView } from './source/DocumentView';

export function SourceScreen({ route }: ScreenProps<'Source'>): ReactElement {
    const { sourceId } = route.params;
    const { noAccess, noAccessHint, gone, goneHint } = strings.chat.sources;
    const query = useQuery({
        queryKey: ['source', sourceId],
        queryFn: ({ signal }) => gateway.get<Source>(`/sources/${sourceId}`, { signal }),
        // Never kept, so that the reader's rights are checked at every opening.
        gcTime: 0,
    });

    function content(): ReactElement {
        if (hasStatus(query.error, 403))
            return <EmptyState icon="lock-closed-outline" title={noAccess} message={noAccessHint} />;
        if (hasStatus(query.error, 404)) return <EmptyState icon="document-outline" title={gone} message={goneHint} />;
        return (
            <Loaded query={query}>
                {(source) => (
                    <>
                        {/* Not the screen's title, which a browser would keep in its history. */}
                        <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
                            {source.title}
                        </Text>
                        <DocumentView source={source} />
                    </>
                )}
            </Loaded>
        );
    }

    return <View style={styles.screen}>{content()}</View>;
}

const styles = StyleSheet.create((theme, { insets }) => ({
    screen: {
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        backgroundColor: theme.colors.surface,
    },
    title: {
        width: '100%',
        maxWidth: layout.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: layout.gutter,
        paddingVertical: 12,
    },
}));
