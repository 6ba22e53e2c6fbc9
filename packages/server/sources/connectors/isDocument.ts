import { kindOf } from '@/documents/fileKinds';

/** Not pictures, programs, hidden files or the lock files of Office. */
export function isDocument(fileName: string): boolean {
    return kindOf(fileName) !== undefined && !/^(\.|~\$)/.test(fileName);
}
