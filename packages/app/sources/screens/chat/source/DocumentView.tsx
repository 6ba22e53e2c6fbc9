import type { Source } from '@gateway/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { WebView } from 'react-native-webview';
import { Button } from '@/components';
import { strings } from '@/strings';
import { documentHtml } from './documentHtml';

const LEAD_IN_CHARS = 300;

/** With scripts off nothing can scroll the page, so it starts just before the passage until asked for the rest. */
export function DocumentView({ source }: { source: Source }): ReactElement {
    const { theme } = useUnistyles();
    const { fontScale } = useWindowDimensions();
    const [skipped, setSkipped] = useState(
        source.passage.start > 2 * LEAD_IN_CHARS
            ? source.text.lastIndexOf(' ', source.passage.start - LEAD_IN_CHARS) + 1
            : 0,
    );
    // Android's web view follows the system's text size by itself.
    const html = useMemo(
        () => documentHtml(source, skipped, theme, Platform.OS === 'ios' ? fontScale : 1),
        [source, skipped, theme, fontScale],
    );
    return (
        <>
            {skipped > 0 && (
                <Button variant="plain" compact label={strings.chat.sources.fromStart} onPress={() => setSkipped(0)} />
            )}
            <WebView
                testID="document"
                source={{ html }}
                javaScriptEnabled={false}
                incognito
                cacheEnabled={false}
                dataDetectorTypes={['none']}
                // Every address must reach the refusal below: one outside this list would open in the browser.
                originWhitelist={['*']}
                onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
                style={{ backgroundColor: theme.colors.surface }}
            />
        </>
    );
}
