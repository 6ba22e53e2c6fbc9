import type { ReactElement } from 'react';
import { Button, Group, Row, Sheet, Text } from '@/components';
import { strings } from '@/strings';
import { describeEdit } from './policyWords';
import type { PolicyEditor } from './usePolicyEditor';

export function ConflictSheet({
    editor: { edits, theirEdits, settleConflict },
}: {
    editor: PolicyEditor;
}): ReactElement {
    const words = strings.policies.conflict;
    const rows = (lines: string[]): ReactElement[] => lines.map((line) => <Row key={line} title={line} />);
    // The last button appears where Save was, so a stray second tap must land on the one that loses nothing.
    const footer = (
        <>
            <Button variant="destructive" label={words.discard} onPress={() => settleConflict('discard')} />
            <Button label={words.keep} onPress={() => settleConflict('keep')} />
        </>
    );
    return (
        <Sheet
            visible={theirEdits !== undefined}
            title={words.title}
            onClose={() => settleConflict('later')}
            background="grouped"
            footer={footer}
        >
            <Text color="secondary">{words.message}</Text>
            <Group title={words.theirs}>
                {rows(theirEdits?.length ? theirEdits.map(describeEdit) : [words.nothing])}
            </Group>
            <Group title={words.yours}>{rows(edits.map(describeEdit))}</Group>
        </Sheet>
    );
}
