import type { AuditFilter } from '@gateway/contract';
import { gateway } from '@/gateway/client';

export async function exportFeed(filter: AuditFilter): Promise<void> {
    const csv = await gateway.get<Blob>('/audit/export', { params: filter, responseType: 'blob', timeout: 0 });
    const href = URL.createObjectURL(csv);
    Object.assign(document.createElement('a'), { href, download: 'activity.csv' }).click();
    // The browser reads the address some time after the click.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
