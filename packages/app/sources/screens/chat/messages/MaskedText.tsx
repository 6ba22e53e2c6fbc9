import { type Finding, REDACTED } from '@gateway/contract';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { findTokens, isHidden } from '@/chat/describeFindings';
import { splitBySpans } from '@/chat/splitBySpans';
import { InlineButton } from '@/markdown/InlineButton';
import { strings } from '@/strings';
import { fonts, radius } from '@/theme/theme';

const toneOf = (token: string): 'redacted' | 'masked' => (token === REDACTED ? 'redacted' : 'masked');

/** Highlights the placeholders in a masked text. Goes inside a `Text`. */
export function MaskedText({ text }: { text: string }): ReactNode {
    return splitBySpans(text, findTokens(text)).map((piece) =>
        piece.span ? (
            <Text key={piece.start} style={[styles.token, styles[toneOf(piece.text)]]}>
                {piece.text}
            </Text>
        ) : (
            piece.text
        ),
    );
}

interface FindingsTextProps {
    text: string;
    findings: Finding[];
    onPress: (token: string, finding: Finding) => void;
}

/** A prompt with its tokens as buttons, and with what was sent as written marked. Goes inside a `Text`. */
export function FindingsText({ text, findings, onPress }: FindingsTextProps): ReactNode {
    // A warned passage can hold a masked name, so tokens are cut out first.
    const tokens = findings.filter(
        (finding) => isHidden(finding) || text.slice(finding.start, finding.end) === REDACTED,
    );
    const warnings = findings.filter(({ action }) => action === 'warn');
    return splitBySpans(text, tokens).flatMap(({ start, text: part, span }): ReactNode => {
        if (span) {
            return (
                <InlineButton
                    key={start}
                    role="button"
                    aria-label={strings.chat.token.label(part, span.category)}
                    style={[styles.token, styles[toneOf(part)]]}
                    onPress={() => onPress(part, span)}
                >
                    {part}
                </InlineButton>
            );
        }
        const warned = warnings.map((finding) => ({ start: finding.start - start, end: finding.end - start }));
        return splitBySpans(part, warned).map((piece) =>
            piece.span ? (
                <Text key={start + piece.start} style={styles.warned}>
                    {piece.text}
                </Text>
            ) : (
                piece.text
            ),
        );
    });
}

const styles = StyleSheet.create((theme) => ({
    token: {
        fontFamily: fonts.mono,
        fontSize: 14,
        _web: { borderRadius: radius.tag, padding: '1px 3px', lineHeight: '20px' },
    },
    masked: { color: theme.colors.masked, backgroundColor: theme.colors.maskedBox },
    redacted: { color: theme.colors.onToast, backgroundColor: theme.colors.toast },
    warned: { backgroundColor: theme.colors.highlight, _web: { borderRadius: radius.tag } },
}));
