import type { Source } from '@gateway/contract';
import { escapeUTF8 } from 'entities/escape';
import { type AppTheme, layout } from '@/theme/theme';

/** A page of the document's text, which can load nothing. Its first `skipped` characters are left out. */
export function documentHtml(
    { text, passage }: Source,
    skipped: number,
    { colors }: AppTheme,
    fontScale: number,
): string {
    const [before, cited, after] = [
        (skipped > 0 ? '… ' : '') + text.slice(skipped, passage.start),
        text.slice(passage.start, passage.end),
        text.slice(passage.end),
    ].map(escapeUTF8);
    return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
html { background: ${colors.surface}; color: ${colors.text}; font: ${16 * fontScale}px/1.5 system-ui, sans-serif; }
body { max-width: ${layout.contentWidth - 2 * layout.gutter}px; margin: 0 auto; padding: 0 ${layout.gutter}px 24px; }
div { white-space: pre-wrap; overflow-wrap: anywhere; }
mark { background: ${colors.highlight}; color: inherit; }
</style>
<div>${before}<mark>${cited}</mark>${after}</div>`;
}
