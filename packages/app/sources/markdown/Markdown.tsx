import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Blocks } from './Blocks';
import { SKIPPING } from './containment';
import type { RestoredText } from './document';
import { EMPTY_DOCUMENT, growDocument, type Progress } from './growDocument';

interface MarkdownProps extends RestoredText {
    progress: Progress;
}

export const Markdown = memo(function Markdown({ text, restored, progress }: MarkdownProps): ReactElement {
    // Only a cache: any earlier document, even from a discarded render, leads to the same blocks.
    const document = useRef(EMPTY_DOCUMENT);
    document.current = growDocument(document.current, { text, restored }, progress);
    return (
        <View style={progress === 'streaming' && styles.streaming}>
            <Blocks blocks={document.current.blocks} />
        </View>
    );
});

const styles = StyleSheet.create({ streaming: { _web: SKIPPING } });
