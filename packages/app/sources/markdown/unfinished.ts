const ONLY_MARKERS = /^[\s>*+\-=#`~|:_\d.)]*$/;
const TABLE_HEAD = /(?:^|\n)\|[^\n]*(?:\n\|[\s|:-]*)?$/;
const HALF_LINK = /!?\[([^[\]]*)\]\([^)]*$/;
const DELIMITER = /\\.|`+|\*+|~~/g;

/** Holds back a last line whose meaning isn't known yet: a lone "-" would flash the text above as a heading. */
export function withoutUndecidedLine(source: string): string {
    const lineStart = source.lastIndexOf('\n') + 1;
    return ONLY_MARKERS.test(source.slice(lineStart)) ? source.slice(0, lineStart) : source;
}

/** Makes text that is still being written look as it will when finished, so that its syntax never shows. */
export function finishInline(source: string): string {
    const text = source
        .replace(TABLE_HEAD, '')
        .replace(HALF_LINK, '$1')
        .replace(/[\s*`~]{1,8}$/, '');
    const open: string[] = [];
    for (const { 0: delimiter, index } of text.matchAll(DELIMITER)) {
        const innermost = open.at(-1);
        if (delimiter === innermost) open.pop();
        else if (innermost?.startsWith('`') || delimiter.startsWith('\\')) continue;
        else if (delimiter.startsWith('`') || opensEmphasis(text, index, delimiter)) open.push(delimiter);
    }
    return text + open.reverse().join('');
}

function opensEmphasis(text: string, index: number, delimiter: string): boolean {
    return /[\s(]/.test(text[index - 1] ?? ' ') && /\S/.test(text[index + delimiter.length] ?? ' ');
}
