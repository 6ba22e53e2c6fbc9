import { SaxesParser } from 'saxes';

export type Attributes = Record<string, string | undefined>;

export interface XmlVisitor {
    /** Elements to leave out, with everything inside them. */
    skip?: readonly string[];
    open?(name: string, attributes: Attributes): void;
    /** `text` is the content of an element that has no children. */
    close?(name: string, text: string): void;
}

/** Streams through XML, giving element names without their prefix. It throws on bad XML, and expands no entity. */
export function walkXml(xml: string, { skip = [], open, close }: XmlVisitor): void {
    const parser = new SaxesParser();
    const local = (name: string): string => name.slice(name.indexOf(':') + 1);
    let skipping = 0;
    let text = '';
    const collect = (piece: string): void => {
        text += piece;
    };
    parser.on('text', collect);
    parser.on('cdata', collect);
    parser.on('opentag', ({ name, attributes }) => {
        text = '';
        if (skipping > 0 || skip.includes(local(name))) skipping++;
        else open?.(local(name), attributes);
    });
    parser.on('closetag', ({ name }) => {
        if (skipping > 0) skipping--;
        else close?.(local(name), text);
        text = '';
    });
    parser.write(xml).close();
}

/** The attributes of every element with this name. */
export function elementsOf(xml: string, wanted: string): Attributes[] {
    const found: Attributes[] = [];
    walkXml(xml, { open: (name, attributes) => name === wanted && found.push(attributes) });
    return found;
}
