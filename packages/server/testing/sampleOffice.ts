import { strToU8, zipSync } from 'fflate';

export interface Part {
    path: string;
    /** The last word of the relationship's type. */
    type: string;
    xml: string;
    links?: Part[];
}

/** An Office file with these parts. A part's links have the ids r0, r1 and so on. */
export function sampleOffice(main: Omit<Part, 'type'>): Buffer {
    const entries: Record<string, Uint8Array> = {};
    function add(path: string, links: Part[]): void {
        const list = links.map(
            (link, n) =>
                `<Relationship Id="r${n}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${link.type}" Target="/${link.path}"/>`,
        );
        entries[path.replace(/([^/]*)$/, '_rels/$1.rels')] = strToU8(`<Relationships>${list.join('')}</Relationships>`);
        for (const link of links) {
            entries[link.path] = strToU8(link.xml);
            add(link.path, link.links ?? []);
        }
    }
    add('', [{ ...main, type: 'officeDocument' }]);
    return Buffer.from(zipSync(entries, { level: 1 }));
}

export function paragraph(...runs: string[]): string {
    return `<w:p>${runs.map((run) => (run.startsWith('<') ? run : `<w:r><w:t>${run}</w:t></w:r>`)).join('')}</w:p>`;
}

export function sampleDocx(body: string, links: Part[] = []): Buffer {
    return sampleOffice({ path: 'word/document.xml', xml: `<w:document><w:body>${body}</w:body></w:document>`, links });
}
