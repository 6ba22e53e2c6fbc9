import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { strings } from '@/strings';
import { fonts, radius } from '@/theme/theme';
import { type Inline, plainText } from './document';
import { InlineButton } from './InlineButton';
import { openLink } from './openLink';

/** Gives the action for a citation's number, or nothing if no source has it. */
export const CitationContext = createContext<(index: number) => (() => void) | undefined>(() => undefined);

export function renderInlines(inlines: Inline[]): ReactNode[] {
    return inlines.map(renderInline);
}

function renderInline(inline: Inline, key: number): ReactNode {
    switch (inline.kind) {
        case 'text':
            return inline.text;
        case 'restored':
            return (
                <Text key={key} testID="restored" style={styles.restored}>
                    {inline.text}
                </Text>
            );
        case 'citation':
            return <Citation key={key} index={inline.index} />;
        case 'link':
            return (
                <InlineButton key={key} role="link" style={styles.link} onPress={() => openLink(inline.destination)}>
                    {inline.isImage
                        ? strings.chat.markdown.image(plainText(inline.children))
                        : renderInlines(inline.children)}
                </InlineButton>
            );
        default:
            return (
                <Text key={key} style={styles[inline.kind]}>
                    {renderInlines(inline.children)}
                </Text>
            );
    }
}

function Citation({ index }: { index: number }): ReactElement {
    const open = use(CitationContext)(index);
    if (!open) return <Text>[{index}]</Text>;
    return (
        <InlineButton
            role="link"
            aria-label={strings.chat.sources.citation(index)}
            style={styles.citation}
            onPress={open}
        >
            [{index}]
        </InlineButton>
    );
}

const styles = StyleSheet.create((theme) => ({
    strong: { fontFamily: fonts.semibold },
    em: { fontFamily: fonts.italic },
    del: { textDecorationLine: 'line-through' },
    codespan: {
        fontFamily: fonts.mono,
        fontSize: 14,
        backgroundColor: theme.colors.code,
        _web: { borderRadius: radius.tag, padding: '1px 4px' },
    },
    restored: { backgroundColor: theme.colors.infoBox, _web: { borderRadius: radius.tag, padding: '1px 2px' } },
    link: { color: theme.colors.link, textDecorationLine: 'underline' },
    citation: { fontFamily: fonts.semibold, fontSize: 14, color: theme.colors.link },
}));
