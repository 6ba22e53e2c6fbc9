import { memo, type ReactElement, useRef } from 'react';
import { Blocks } from './Blocks';
import type { RestoredText } from './document';
import { EMPTY_DOCUMENT, growDocument } from './growDocument';

interface MarkdownProps extends RestoredText {
    isStreaming: boolean;
}

export const Markdown = memo(function Markdown({ text, restored, isStreaming }: MarkdownProps): ReactElement {
    // Only a cache: any earlier document, even from a discarded render, leads to the same blocks.
    const document = useRef(EMPTY_DOCUMENT);
    document.current = growDocument(document.current, { text, restored }, isStreaming);
    return <Blocks blocks={document.current.blocks} />;
});
