import type { AuditFilter } from '@gateway/contract';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { authHeaders, http } from '@/gateway/client';

/** Streams the CSV to disk and offers it to other apps. It stays in the cache, since Android reads it after this returns. */
export async function exportFeed(filter: AuditFilter): Promise<void> {
    const file = await File.downloadFileAsync(
        http.getUri({ url: '/audit/export', params: filter }),
        new File(Paths.cache, 'activity.csv'),
        { headers: authHeaders(), idempotent: true },
    );
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
