import { Unreadable } from '@/documents/extraction';
import { OfficePackage } from '@/documents/formats/officePackage';
import { linkedText, partText, sections } from '@/documents/formats/partText';
import { readWorkbook } from '@/documents/formats/readWorkbook';

const FIGURES = ['diagramData', 'chart'];

export function readOffice(bytes: Uint8Array): string {
    const office = new OfficePackage(bytes);
    const { main } = office;
    if (main.startsWith('word/')) return readWord(office, main);
    if (main.startsWith('xl/')) return readWorkbook(office, main);
    if (main.startsWith('ppt/')) return readSlides(office, main);
    throw new Unreadable("The file is an archive, not a Word, Excel or PowerPoint document. Upload what's inside it.");
}

/** Footers go at the top with the headers, since a marking in either applies to all that follows. */
function readWord(office: OfficePackage, main: string): string {
    return sections([
        linkedText(office, main, ['header', 'footer']),
        partText(office, main),
        linkedText(office, main, FIGURES),
        linkedText(office, main, ['footnotes', 'endnotes'], 'Notes'),
        linkedText(office, main, ['comments'], 'Comments'),
    ]);
}

function readSlides(office: OfficePackage, main: string): string {
    const slides = office.listed(main, 'sldId').map(({ path }, at) => {
        const text = sections([
            partText(office, path),
            linkedText(office, path, FIGURES),
            linkedText(office, path, ['notesSlide'], 'Speaker notes'),
            linkedText(office, path, ['comments'], 'Comments'),
        ]);
        return text && `Slide ${at + 1}\n${text}`;
    });
    return sections(slides);
}
