import { posix } from 'node:path';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { Unreadable } from '@/documents/extraction';
import { type Attributes, elementsOf } from '@/documents/walkXml';

const MAX_UNPACKED_BYTES = 200 * 2 ** 20;

interface Link {
    id: string;
    /** The last word of the relationship's type, such as `header`. */
    type: string;
    path: string;
}

/** The XML and text parts of a DOCX, XLSX or PPTX file, and the links between them. */
export class OfficePackage {
    /** The path of the document, workbook or presentation itself. */
    readonly main: string;
    private readonly parts: Map<string, Uint8Array>;

    constructor(bytes: Uint8Array) {
        let unpacked = 0;
        // fflate writes no more of a part than the size that it declares.
        const parts = unzipSync(bytes, {
            filter({ name, originalSize }) {
                if (!/\.(xml|rels|x?html?|txt)$/i.test(name)) return false;
                unpacked += originalSize;
                if (unpacked > MAX_UNPACKED_BYTES)
                    throw new Unreadable('The file unpacks to more than 200 MB. Split it.');
                return true;
            },
        });
        this.parts = new Map(
            Object.entries(parts).map(([name, part]) => [name.replaceAll('\\', '/').toLowerCase(), part]),
        );
        this.main = this.linked('', ['officeDocument'])[0] ?? '';
    }

    bytes(path: string): Buffer {
        const part = this.parts.get(path);
        if (!part) throw new Error('A part is missing');
        return Buffer.from(part.buffer, part.byteOffset, part.length);
    }

    xml(path: string): string {
        const part = this.bytes(path);
        return iconv.decode(part, (part[0] ?? 0) >= 0xfe ? 'utf-16' : 'utf-8');
    }

    /** The parts of these types that `from` links to, type by type. The package itself is ''. */
    linked(from: string, types: readonly string[]): string[] {
        const links = this.links(from);
        return [
            ...new Set(types.flatMap((type) => links.filter((link) => link.type === type).map(({ path }) => path))),
        ];
    }

    /** A workbook's sheets or a presentation's slides, in their order. */
    listed(from: string, element: string): { path: string; attributes: Attributes }[] {
        const targetOf = this.targets(from);
        return elementsOf(this.xml(from), element).flatMap((attributes) => {
            const path = targetOf(attributes);
            return path === undefined ? [] : [{ path, attributes }];
        });
    }

    /** Finds the part that an element of `from` points to, if it points to any. */
    targets(from: string): (attributes: Attributes) => string | undefined {
        const paths = new Map(this.links(from).map(({ id, path }) => [id, path]));
        return (attributes) => {
            const linkId = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
            return linkId ? (paths.get(linkId) ?? '') : undefined;
        };
    }

    private links(from: string): Link[] {
        const folder = posix.dirname(from);
        const list = posix.join(folder, '_rels', `${posix.basename(from)}.rels`);
        if (!this.parts.has(list)) return [];
        return elementsOf(this.xml(list), 'Relationship')
            .filter(({ TargetMode }) => TargetMode !== 'External')
            .map(({ Id = '', Type = '', Target = '' }) => ({
                id: Id,
                type: posix.basename(Type),
                path: posix.resolve('/', folder, Target).slice(1).toLowerCase(),
            }));
    }
}
