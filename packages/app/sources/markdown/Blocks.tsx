import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components';
import { strings } from '@/strings';
import { fonts, typography } from '@/theme/theme';
import { Batches } from './Batches';
import { Code } from './Code';
import { SEALED, STACKED } from './containment';
import type { Block, ItemBlock } from './document';
import { renderInlines } from './renderInlines';
import { Table } from './Table';

/** Blocks are keyed by position, so one that grows keeps its views, and with them its scroll position. */
export function Blocks({ blocks, isNested = false }: { blocks: Block[]; isNested?: boolean }): ReactElement {
    const renderBlock = (block: Block, position: number): ReactElement => (
        <Spaced key={position} block={block} gap={gapBefore(block, blocks[position - 1], isNested)} />
    );
    return (
        <View style={styles.blocks}>
            {isNested ? blocks.map(renderBlock) : <Batches items={blocks} renderItem={renderBlock} />}
        </View>
    );
}

function gapBefore(block: Block, previous: Block | undefined, isNested: boolean): number {
    if (!previous) return 0;
    return isNested || (block.kind === 'item' && previous.kind === 'item') ? 6 : 12;
}

const Spaced = memo(function Spaced({ block, gap }: { block: Block; gap: number }): ReactElement {
    return (
        <View style={styles.spaced(gap)}>
            <BlockView block={block} />
        </View>
    );
});

function BlockView({ block }: { block: Block }): ReactElement {
    switch (block.kind) {
        case 'paragraph':
            return (
                <Text selectable style={styles.paragraph}>
                    {renderInlines(block.children)}
                </Text>
            );
        case 'heading':
            return (
                <Text selectable role="heading" aria-level={2} style={styles.heading(block.level)}>
                    {renderInlines(block.children)}
                </Text>
            );
        case 'quote':
            return (
                <View style={styles.quote}>
                    <Blocks blocks={block.children} isNested />
                </View>
            );
        case 'rule':
            return <View role="separator" style={styles.rule} />;
        case 'item':
            return (
                <View style={styles.item}>
                    <Marker item={block} />
                    <Blocks blocks={block.children} isNested />
                </View>
            );
        case 'code':
            return <Code block={block} />;
        case 'table':
            return <Table block={block} />;
    }
}

function Marker({ item: { ordinal, checked } }: { item: ItemBlock }): ReactElement {
    if (checked === null) return <Text style={styles.marker}>{ordinal === null ? '•' : `${ordinal}.`}</Text>;
    const { done, toDo } = strings.chat.markdown;
    return (
        <View accessible role="img" aria-label={checked ? done : toDo} style={styles.box}>
            <Icon name={checked ? 'checkbox' : 'square-outline'} size={18} color="secondary" />
        </View>
    );
}

const HEADING_SIZES = [22, 19, 17];

const styles = StyleSheet.create((theme) => ({
    blocks: { flexShrink: 1, flexGrow: 1, _web: STACKED },
    spaced: (paddingTop: number) => ({ paddingTop, _web: SEALED }),
    paragraph: { ...typography.body, color: theme.colors.text },
    heading: (level: number) => ({
        fontFamily: fonts.semibold,
        fontSize: HEADING_SIZES[level - 1] ?? 16,
        lineHeight: level < 3 ? 28 : 24,
        marginTop: 4,
        color: theme.colors.text,
    }),
    quote: { paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: theme.colors.disabled },
    rule: { height: 1, marginVertical: 4, backgroundColor: theme.colors.divider },
    item: { flexDirection: 'row', gap: 8 },
    marker: { ...typography.body, minWidth: 18, flexShrink: 0, textAlign: 'right', color: theme.colors.secondary },
    box: { paddingTop: 3 },
}));
