import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { Refusal, standIn } from '@/testing/standInGateway';
import { SourceScreen } from './SourceScreen';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

it('shows the document as text, with scripts and navigation off', async () => {
    const text = '<script>go()</script> Refunds take 14 days.';
    standIn.on({ 'GET /sources/one': { title: 'Refunds.md', text, passage: { start: 22, end: text.length } } });
    await renderScreen('Source', SourceScreen, { sourceId: 'one' });
    const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = (await screen.findByTestId('document')).props;
    expect(source.html).toContain('&lt;script&gt;go()&lt;/script&gt; <mark>Refunds take 14 days.</mark>');
    expect(javaScriptEnabled).toBe(false);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

it('says so when the reader has lost access', async () => {
    standIn.on({ 'GET /sources/one': new Refusal(403, 'forbidden', 'No') });
    await renderScreen('Source', SourceScreen, { sourceId: 'one' });
    expect(await screen.findByText("You don't have access to this document")).toBeOnTheScreen();
});
