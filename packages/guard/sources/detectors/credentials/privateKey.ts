import { finding, matchAt, type Rule, spanOf } from '../rule';

/** Headers, Base64 and the quotes or escapes of a key kept in code. It stops at prose, if the end was cut off. */
const BODY_PIECE =
    /(?:[\s"'>,]|\\[nr]){0,40}(?:-{3,5} ?END [A-Z\d ]{0,30}PRIVATE KEY(?: BLOCK)? ?-{3,5}()|[A-Z][\w-]{2,24}: [^\n]{1,80}|[\w+/=]{16,}|[\w+/=.]{1,15}(?=(?:[\s"',]|\\[nr]){0,12}(?:-{3,5} ?END|=\w{4}\b|[\w+/]{40})))/y;

export const privateKey: Rule = {
    pattern: /-{3,5} ?BEGIN [A-Z\d ]{0,30}PRIVATE KEY(?: BLOCK)? ?-{3,5}|PuTTY-User-Key-File-\d: \S{1,40}/g,
    read(match, text) {
        const header = spanOf(match);
        let { end } = header;
        for (let piece = matchAt(BODY_PIECE, text, end); piece; piece = matchAt(BODY_PIECE, text, end)) {
            end += piece[0].length;
            if (piece[1] !== undefined) break;
        }
        return end > header.end ? [finding('CREDENTIAL', { start: header.start, end }, 'A private key')] : [];
    },
};
