import { readdirSync, readFileSync } from 'node:fs';

// Linux only: all of this is read from /proc.

const MS_PER_TICK = 10;

function read(pid: number, file: string): string {
    try {
        return readFileSync(`/proc/${pid}/${file}`, 'utf8');
    } catch {
        return '';
    }
}

/** The fields of /proc/PID/stat from the third on. */
const statOf = (pid: number): number[] => (read(pid, 'stat').split(') ').at(-1) ?? '').split(' ').map(Number);

/** A process and all its descendants. */
export function processTree(root: number): number[] {
    const parents = readdirSync('/proc')
        .map(Number)
        .filter(Boolean)
        .map((pid) => [pid, statOf(pid)[1]] as const);
    const tree = [root];
    for (const pid of tree) tree.push(...parents.filter(([, parent]) => parent === pid).map(([child]) => child));
    return tree;
}

export const commandLineOf = (pid: number): string => read(pid, 'cmdline');

/** The CPU time of these processes and their descendants, ended ones included. */
export function cpuMs(roots: number[]): number {
    return (
        MS_PER_TICK *
        roots
            .flatMap(processTree)
            .flatMap((pid) => statOf(pid).slice(11, 15))
            .reduce((a, b) => a + b, 0)
    );
}

export function residentMegabytes(roots: number[]): number {
    return (
        roots
            .flatMap(processTree)
            .reduce((total, pid) => total + Number(read(pid, 'status').match(/VmRSS:\s*(\d+)/)?.[1] ?? 0), 0) / 1024
    );
}
