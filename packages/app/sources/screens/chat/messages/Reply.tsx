import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { isInProgress } from '@/chat/turn';
import { Markdown } from '@/markdown/Markdown';
import { CitationContext } from '@/markdown/renderInlines';
import { strings } from '@/strings';
import type { MessageProps } from './messageActions';
import { ReplyEnding } from './ReplyEnding';
import { Stages } from './Stages';

export function Reply({ message, retryable, actions }: MessageProps): ReactElement {
    const { text, restored, sources, status, notices } = message;
    const isStreaming = isInProgress(message);
    const progress = isStreaming ? 'streaming' : status === 'complete' ? 'whole' : 'cut';
    const citationAction = useCallback(
        (index: number) => {
            const source = sources.find((cited) => cited.index === index);
            return source && (() => actions.openSource(source.id));
        },
        [sources, actions],
    );
    return (
        <View role="article" aria-label={strings.chat.reply.label} aria-busy={isStreaming} style={styles.reply}>
            {text !== '' && (
                <CitationContext value={citationAction}>
                    <Markdown text={text} restored={restored} progress={progress} />
                </CitationContext>
            )}
            {isStreaming ? (
                <Stages
                    isWriting={text !== ''}
                    status={status}
                    hasRetrieved={sources.length > 0 || notices.some(({ code }) => code === 'no_results')}
                />
            ) : (
                <ReplyEnding message={message} retryable={retryable} actions={actions} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ reply: { paddingBottom: 4 } });
