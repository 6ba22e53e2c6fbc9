import { extname } from 'node:path';

const EXTENSIONS = {
    pdf: ['pdf'],
    office: ['docx', 'docm', 'xlsx', 'xlsm', 'pptx', 'pptm'],
    html: ['html', 'htm'],
    text: ['txt', 'text', 'md', 'markdown', 'csv', 'tsv'],
    /** Documents that people expect to be read, so they are told when these aren't. */
    unsupported: ['doc', 'xls', 'ppt', 'rtf', 'odt', 'ods', 'odp', 'pages', 'numbers', 'eml', 'msg'],
};
export type FileKind = keyof typeof EXTENSIONS;

export function kindOf(name: string): FileKind | undefined {
    const extension = extname(name).slice(1).toLowerCase();
    return (Object.keys(EXTENSIONS) as FileKind[]).find((kind) => EXTENSIONS[kind].includes(extension));
}
