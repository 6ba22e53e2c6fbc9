import { decodeHTMLStrict } from 'entities';
import { rewrite, type View } from './view';

const BACKSLASH = String.raw`\\{1,4}(?:u[\da-f]{4}|x[\da-f]{2}|["'/nrt])`;
const TAIL = String.raw`%[89ab][\da-f]`;
/** One character of percent-encoded UTF-8; `%2540` is `@` encoded twice. */
const PERCENT = String.raw`%(?:25)?[0-7][\da-f]|%[cd][\da-f]${TAIL}|%e[\da-f](?:${TAIL}){2}|%f[0-4](?:${TAIL}){3}`;
const ENTITY = String.raw`&(?:#\d{1,7}|#x[\da-f]{1,6}|[a-z]{2,8});`;
const ESCAPE = new RegExp(`${BACKSLASH}|${PERCENT}|${ENTITY}`, 'gi');

const CONTROLS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
/** In `C:\Users\nancy` and `\\files\team`, the backslash separates folders. */
const IN_WINDOWS_PATH = /(?<=(?:\b[A-Za-z]:|(?:^|\s)\\\\[\w.-]{1,40})(?:\\{1,2}[\w .$~-]{1,60}){0,12})/y;

function decodeBackslash(found: string, text: string, at: number): string {
    const body = found.replace(/^\\+/, '');
    if (body.length > 1) return String.fromCharCode(Number.parseInt(body.slice(1), 16));
    if (/["'/]/.test(body)) return body;
    IN_WINDOWS_PATH.lastIndex = at;
    return IN_WINDOWS_PATH.test(text) ? found : (CONTROLS[body] ?? found);
}

function decodePercent(found: string): string {
    if (found.length === 3) return String.fromCharCode(Number.parseInt(found.slice(1), 16));
    return new URLSearchParams(`v=${found.replace(/^%25(?=.)/, '%')}`).get('v') ?? found;
}

/** Sees through the escapes of pasted JSON, logs, URLs and HTML. */
export function decodeEscapes(source: View): View {
    return rewrite(source, ESCAPE, (found, at) => {
        if (found.startsWith('\\')) return decodeBackslash(found, source.text, at);
        return found.startsWith('%') ? decodePercent(found) : decodeHTMLStrict(found);
    });
}
