import { pipeline, type Readable } from 'node:stream';
import { type AuditFilter, CATEGORIES } from '@gateway/contract';
import { stringify } from 'csv-stringify';
import { auditPage } from '@/app/audit/auditFeed';
import { auditCommit } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';

const PAGE_ROWS = 1_000;
const HEADER = [
    'Time (UTC)',
    'Event',
    'User',
    'User id',
    'Model',
    'Action',
    'Channel',
    ...CATEGORIES,
    'Detail',
    'Event id',
];

async function* rows(services: Services, filter: AuditFilter): AsyncGenerator<unknown[]> {
    yield HEADER;
    let cursor: string | undefined;
    do {
        const page = await auditPage(services, { ...filter, cursor, limit: PAGE_ROWS });
        for (const { at, type, userEmail, userId, modelId, action, channel, findingCounts, detail, id } of page.items) {
            const counts = CATEGORIES.map((category) => findingCounts[category] ?? 0);
            yield [at, type, userEmail, userId, modelId, action, channel, ...counts, detail, id];
        }
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
}

/** The filtered feed as CSV, read as fast as the caller takes it. The export is itself audited. */
export async function auditExport(services: Services, actor: Actor, filter: AuditFilter): Promise<Readable> {
    const detail = `Exported ${filter.category ?? 'all'} events${filter.userId ? ' of one user' : ''}`;
    await auditCommit(services, actor, [{ type: 'audit_export', detail }]);
    // Everything is quoted, so a spreadsheet that splits on semicolons finds no formula inside a cell either.
    const csv = stringify({ bom: true, escape_formulas: true, quoted_string: true, record_delimiter: 'windows' });
    return pipeline(rows(services, filter), csv, (err) => err && services.log.warn({ err }, 'an export ended early'));
}
