import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SKIPPABLE, STACKED } from './containment';

const BATCH_SIZE = 16;

interface BatchesProps<Item> extends Pick<ViewProps, 'role'> {
    items: Item[];
    renderItem(item: Item, position: number): ReactElement;
    /** Whatever else changes how finished items are drawn. */
    look?: string;
}

/** A column that grows at its end. A token then costs React and the browser one batch, and not every item. */
export function Batches<Item>({ items, ...shared }: BatchesProps<Item>): ReactElement[] {
    return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) => {
        const first = batch * BATCH_SIZE;
        return <Batch key={first} first={first} items={items.slice(first, first + BATCH_SIZE)} {...shared} />;
    });
}

const Batch = memo(
    function Batch({ first, items, renderItem, role }: BatchesProps<unknown> & { first: number }): ReactElement {
        return (
            <View role={role} style={styles.batch}>
                {items.map((item, at) => renderItem(item, first + at))}
            </View>
        );
    },
    (before, after) =>
        before.look === after.look &&
        before.items.length === after.items.length &&
        before.items.every((item, at) => item === after.items[at]),
);

const styles = StyleSheet.create({ batch: { _web: { ...SKIPPABLE, ...STACKED } } });
