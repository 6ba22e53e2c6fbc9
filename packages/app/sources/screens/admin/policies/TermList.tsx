import { type ReactElement, useMemo, useState } from 'react';
import { Field, Group, IconButton, Row } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { VERBATIM } from '@/forms/verbatim';
import { strings } from '@/strings';
import { termKey } from './splitTerms';

const SHOWN = 30;
const SEARCHABLE_FROM = 6;

/** Draws only the first matches of a search, so a list's length costs one pass over it. */
export function TermList({ terms, onRemove }: { terms: string[]; onRemove: (terms: string[]) => void }): ReactElement {
    const words = strings.policies.terms;
    const [search, setSearch] = useState('');
    const wanted = termKey(search.trim());
    const keys = useMemo(() => terms.map(termKey), [terms]);
    const matches = useMemo(() => {
        const found = terms.filter((_, index) => keys[index]?.includes(wanted));
        // A short term would otherwise be buried under the longer ones that contain it.
        return wanted ? found.sort((a, b) => a.length - b.length) : found;
    }, [terms, keys, wanted]);

    async function removeMatches(): Promise<void> {
        const question = { title: `${words.removeAll(matches.length)}?`, message: words.removeAllMessage };
        if (await dialogs.confirm({ ...question, confirmLabel: words.removeConfirm, destructive: true }))
            onRemove(matches);
    }

    return (
        <>
            {(terms.length >= SEARCHABLE_FROM || search !== '') && (
                <Group padded>
                    <Field
                        label={words.search}
                        value={search}
                        onChangeText={setSearch}
                        enterKeyHint="search"
                        {...VERBATIM}
                    />
                </Group>
            )}
            <Group
                title={wanted ? words.matches(matches.length, terms.length) : words.count(terms.length)}
                footer={matches.length > SHOWN ? words.shown(SHOWN) : undefined}
            >
                {matches.slice(0, SHOWN).map((term) => (
                    <Row
                        key={term}
                        title={term}
                        action={
                            <IconButton
                                icon="close"
                                color="secondary"
                                label={words.remove(term)}
                                onPress={() => onRemove([term])}
                            />
                        }
                    />
                ))}
                {matches.length > 1 && (
                    <Row destructive title={words.removeAll(matches.length)} onPress={removeMatches} />
                )}
            </Group>
        </>
    );
}
