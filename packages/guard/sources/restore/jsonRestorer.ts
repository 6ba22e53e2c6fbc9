import { type Restorable, type RestoredText, Restorer } from './restorer';

const STRING_PIECE = /[^"\\]+|"|\\u[\da-f]{4}|\\(?:u[\da-f]{0,3})?$|\\[\s\S]/iy;
const INCOMPLETE_ESCAPE = /^\\(?:u[\da-f]{0,3})?$/i;
const VALID_ESCAPE = /^\\(?:["\\/bfnrt]|u.{4})$/;

const encoded = ({ text }: RestoredText): string => JSON.stringify(text).slice(1, -1);

/** Restores streamed JSON. Each string is decoded, restored and encoded again, so the result stays valid. */
export class JsonRestorer {
    private openString: Restorer | undefined;
    private unread = '';

    constructor(private readonly restorable: Restorable) {}

    push(chunk: string): RestoredText {
        if (this.restorable.originals.size === 0) return { text: chunk, restored: [] };
        const json = this.unread + chunk;
        let text = '';
        let at = 0;
        while (at < json.length) {
            if (!this.openString) {
                const stringStart = json.indexOf('"', at) + 1;
                text += json.slice(at, stringStart || undefined);
                at = stringStart || json.length;
                if (stringStart) this.openString = new Restorer(this.restorable);
                continue;
            }
            STRING_PIECE.lastIndex = at;
            const piece = STRING_PIECE.exec(json)?.[0] as string;
            if (at + piece.length === json.length && INCOMPLETE_ESCAPE.test(piece)) break;
            at += piece.length;
            if (piece === '"') {
                text += `${encoded(this.openString.end())}"`;
                this.openString = undefined;
            } else {
                text += encoded(this.openString.push(VALID_ESCAPE.test(piece) ? JSON.parse(`"${piece}"`) : piece));
            }
        }
        this.unread = json.slice(at);
        return { text, restored: [] };
    }

    end(): RestoredText {
        return { text: (this.openString ? encoded(this.openString.end()) : '') + this.unread, restored: [] };
    }
}
