import type { Conversation } from '@gateway/contract';
import { type ReactElement, useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, EmptyState, Loaded, LoadingState, Text } from '@/components';
import { useConversations } from '@/gateway/conversations';
import { strings } from '@/strings';
import { byPeriod } from './byPeriod';
import { ConversationRow } from './ConversationRow';
import { SectionLinks } from './SectionLinks';

interface ConversationListProps {
    search: string;
    onOptions: (conversation: Conversation) => void;
}

function NoConversations({ isSearch }: { isSearch: boolean }): ReactElement {
    const { shell } = strings;
    if (isSearch)
        return <EmptyState compact icon="search-outline" title={shell.noMatches} message={shell.noMatchesHint} />;
    return (
        <EmptyState
            compact
            icon="chatbubbles-outline"
            title={shell.noConversations}
            message={shell.noConversationsHint}
        />
    );
}

export function ConversationList({ search, onOptions }: ConversationListProps): ReactElement {
    const query = useConversations(search);
    const sections = useMemo(() => byPeriod(query.data ?? [], new Date()), [query.data]);
    const loadMore = (): void => void query.fetchNextPage();
    return (
        <SectionList
            testID="conversations"
            sections={sections}
            keyExtractor={({ id }) => id}
            renderSectionHeader={({ section }) => (
                <Text role="heading" aria-level={2} variant="label" color="secondary" style={styles.period}>
                    {section.key}
                </Text>
            )}
            renderItem={({ item, index, section }) => (
                <ConversationRow
                    conversation={item}
                    isFirst={index === 0}
                    isLast={index === section.data.length - 1}
                    onOptions={onOptions}
                />
            )}
            ListHeaderComponent={search ? null : <SectionLinks />}
            ListEmptyComponent={
                <Loaded compact query={query}>
                    {() => <NoConversations isSearch={search !== ''} />}
                </Loaded>
            }
            ListFooterComponent={
                <View style={styles.footer}>
                    {query.isFetchingNextPage && <LoadingState />}
                    {query.isError && !query.isFetching && sections.length > 0 && (
                        <Banner
                            tone="error"
                            message={strings.common.loadFailed}
                            action={{
                                label: strings.common.retry,
                                onPress: query.isFetchNextPageError ? loadMore : () => void query.refetch(),
                            }}
                        />
                    )}
                </View>
            }
            onEndReached={query.hasNextPage && !query.isFetching && !query.isError ? loadMore : undefined}
            initialNumToRender={20}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={content}
        />
    );
}

const content = { flexGrow: 1, paddingHorizontal: 12 };

const styles = StyleSheet.create({
    period: { paddingHorizontal: 14, paddingTop: 16, paddingBottom: 8 },
    footer: { paddingVertical: 8 },
});
