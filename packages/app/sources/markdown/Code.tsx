import { memo, type PropsWithChildren, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components';
import { copyText } from '@/dialogs/copyText';
import { strings } from '@/strings';
import { radius, typography } from '@/theme/theme';
import { type CodeSection, codeRuns, codeSections, type HighlightedNode } from './codeRuns';
import { NOT_SKIPPING, SKIPPABLE } from './containment';
import type { CodeBlock } from './document';
import { Highlighter } from './highlighter';

export function Code({ block }: { block: CodeBlock }): ReactElement {
    const sections = codeSections(block, block.isGrowing);
    const latest = useRef(block.text);
    latest.current = block.text;
    const copy = useCallback(() => copyText(latest.current), []);
    return (
        <View style={[styles.block, !block.isGrowing && styles.finished]}>
            <Bar language={block.language} onCopy={copy} />
            <View style={styles.body}>
                <View aria-hidden testID="line-numbers">
                    {sections.map(({ firstLine, lineCount }) => (
                        <LineNumbers key={firstLine} first={firstLine} count={lineCount} />
                    ))}
                </View>
                <ScrollView horizontal tabIndex={0} role="group" aria-label={strings.chat.markdown.code}>
                    <View style={styles.lines}>
                        {sections.map((section) => (
                            <Section key={section.firstLine} section={section} language={block.language} />
                        ))}
                    </View>
                </ScrollView>
            </View>
        </View>
    );
}

const Bar = memo(function Bar({ language, onCopy }: { language: string; onCopy: () => void }): ReactElement {
    const { plainCode, copyCode } = strings.chat.markdown;
    return (
        <View style={styles.bar}>
            <Text numberOfLines={1} style={styles.language}>
                {language || plainCode}
            </Text>
            <IconButton icon="copy-outline" size={16} color="secondary" label={copyCode} onPress={onCopy} />
        </View>
    );
});

const LineNumbers = memo(function LineNumbers({ first, count }: { first: number; count: number }): ReactElement {
    return <Text style={styles.numbers}>{Array.from({ length: count }, (_, line) => first + line).join('\n')}</Text>;
});

const Bare = ({ children }: PropsWithChildren): ReactNode => children;

const Section = memo(
    function Section({ section, language }: { section: CodeSection; language: string }): ReactElement {
        const paint = ({ rows }: { rows: HighlightedNode[] }): ReactNode[] =>
            codeRuns(rows, section.restored).map(({ text, tone }, position) =>
                tone === 'plain' ? (
                    text
                ) : (
                    <Text key={position} style={styles[tone]}>
                        {text}
                    </Text>
                ),
            );
        return (
            <Text selectable style={styles.code}>
                <Highlighter
                    language={language.toLowerCase()}
                    PreTag={Bare}
                    CodeTag={Bare}
                    useInlineStyles={false}
                    renderer={paint}
                >
                    {section.text}
                </Highlighter>
                {/* An empty last line would take no room, and the numbers would drift. */}
                {/(^|\n)$/.test(section.text) && ' '}
            </Text>
        );
    },
    (before, after) => before.language === after.language && before.section.text === after.section.text,
);

const styles = StyleSheet.create((theme) => ({
    block: { borderRadius: radius.code, overflow: 'hidden', backgroundColor: theme.colors.code },
    finished: { _web: NOT_SKIPPING },
    bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 2 },
    language: { ...typography.code, flex: 1, fontSize: 12, color: theme.colors.secondary },
    body: { flexDirection: 'row', gap: 12, paddingLeft: 8 },
    lines: { paddingRight: 16, paddingBottom: 14 },
    numbers: { ...typography.code, minWidth: 24, textAlign: 'right', color: theme.colors.muted, _web: SKIPPABLE },
    code: {
        ...typography.code,
        color: theme.colors.syntaxPlain,
        _web: { ...SKIPPABLE, whiteSpace: 'pre', tabSize: 4 },
    },
    keyword: { color: theme.colors.syntaxKeyword },
    function: { color: theme.colors.syntaxFunction },
    string: { color: theme.colors.syntaxString },
    number: { color: theme.colors.syntaxNumber },
    comment: { color: theme.colors.syntaxComment },
    restored: { color: theme.colors.masked, backgroundColor: theme.colors.maskedBox },
}));
