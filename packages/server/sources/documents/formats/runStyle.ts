import type { OfficePackage } from '@/documents/formats/officePackage';
import { raised } from '@/documents/formats/superscripts';
import { type Attributes, walkXml } from '@/documents/walkXml';

const styleCache = new WeakMap<OfficePackage, Set<string>>();

function valueIn(attributes: Attributes): string {
    return attributes['w:val'] ?? attributes.val ?? '';
}

/** The ids of the Word styles that raise their text, such as that of a footnote's mark. */
function raisingStyles(office: OfficePackage): Set<string> {
    const known = styleCache.get(office);
    if (known) return known;
    const ids = new Set<string>();
    let id = '';
    for (const path of office.linked(office.main, ['styles'])) {
        walkXml(office.xml(path), {
            open(name, attributes) {
                if (name === 'style') id = attributes['w:styleId'] ?? '';
                if (name === 'vertAlign' && valueIn(attributes) === 'superscript') ids.add(id);
            },
        });
    }
    styleCache.set(office, ids);
    return ids;
}

/** Follows the elements of a part, to know whether the run being read is a superscript. */
export class RunStyle {
    private isRaised = false;
    private exponents = 0;

    constructor(private readonly office: OfficePackage) {}

    open(name: string, attributes: Attributes): void {
        if (name === 'r' || name === 'fld') this.isRaised = false;
        if (name === 'rStyle') this.isRaised = raisingStyles(this.office).has(valueIn(attributes));
        if (name === 'vertAlign') this.isRaised = valueIn(attributes) === 'superscript';
        // PowerPoint and drawings.
        if (name === 'rPr' && attributes.baseline) this.isRaised = Number.parseFloat(attributes.baseline) > 0;
        // Equations.
        if (name === 'sup') this.exponents++;
    }

    close(name: string): void {
        if (name === 'r' || name === 'fld') this.isRaised = false;
        if (name === 'sup') this.exponents--;
    }

    apply(text: string): string {
        return this.isRaised || this.exponents > 0 ? raised(text) : text;
    }
}
