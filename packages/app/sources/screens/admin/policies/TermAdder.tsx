import { LIMITS } from '@gateway/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, ChipChoice, Field, Group, Tag, Text } from '@/components';
import { VERBATIM } from '@/forms/verbatim';
import { strings } from '@/strings';
import { type Separator, splitTerms, termKey } from './splitTerms';

const PREVIEWED = 8;

interface TermAdderProps {
    terms: string[];
    hint: string;
    typed: string;
    onType: (text: string) => void;
    onAdd: (terms: string[]) => void;
}

/** Takes a term or a pasted list, and shows how it was split before anything is added. */
export function TermAdder({ terms, hint, typed, onType, onAdd }: TermAdderProps): ReactElement {
    const words = strings.policies.terms;
    const [chosen, setChosen] = useState<Separator>();
    const listed = useMemo(() => new Set(terms.map(termKey)), [terms]);
    const split = useMemo(() => splitTerms(typed, listed, chosen), [typed, listed, chosen]);
    const count = split.terms.length;
    const holding = split.terms.filter((term) => /[,;]/.test(term)).length;
    const notes = [
        split.repeats > 0 && words.repeats(split.repeats),
        holding > 0 && words.holdingSeparator(holding),
        split.hasStrayQuote && words.strayQuote,
    ].filter(Boolean);
    const overflow = terms.length + count > LIMITS.termsPerList ? words.tooMany : undefined;
    const error = split.invalid ? words.invalid(split.invalid.term, split.invalid.problem) : overflow;

    function add(): void {
        onAdd(split.terms);
        onType('');
        setChosen(undefined);
    }

    return (
        <Group padded>
            <Field
                label={words.field}
                hint={hint}
                error={error}
                value={typed}
                onChangeText={onType}
                multiline
                numberOfLines={4}
                {...VERBATIM}
            />
            {count + split.repeats > 0 && (
                <View style={styles.split}>
                    <Text role="status" variant="strong">
                        {words.splitInto(split.separator, count)}
                    </Text>
                    {split.choices.length > 1 && (
                        <ChipChoice
                            label={words.splitAt}
                            options={split.choices}
                            nameOf={(name) => words.splits[name]}
                            value={split.separator}
                            onChange={setChosen}
                        />
                    )}
                    <View style={styles.preview}>
                        {split.terms.slice(0, PREVIEWED).map((term) => (
                            <View key={term} style={styles.term}>
                                <Tag tone="info" label={term.slice(0, LIMITS.termChars)} />
                            </View>
                        ))}
                        {count > PREVIEWED && (
                            <Text variant="caption" color="secondary">
                                {words.andMore(count - PREVIEWED)}
                            </Text>
                        )}
                    </View>
                    {notes.length > 0 && (
                        <Text variant="subtitle" color="secondary">
                            {notes.join(' ')}
                        </Text>
                    )}
                    <Button
                        compact
                        label={words.add(count)}
                        disabled={count === 0 || error !== undefined}
                        onPress={add}
                    />
                </View>
            )}
        </Group>
    );
}

const styles = StyleSheet.create({
    split: { gap: 8 },
    preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    term: { maxWidth: '100%' },
});
