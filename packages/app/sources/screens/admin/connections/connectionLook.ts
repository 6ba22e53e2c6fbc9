import type { Connection, ConnectionType } from '@gateway/contract';
import type { IconName, Tone } from '@/components';
import { strings } from '@/strings';

export const TYPE_ICONS: Record<ConnectionType, IconName> = {
    local: 'folder-outline',
    office_suite_a: 'grid-outline',
    office_suite_b: 'triangle-outline',
    cloud_storage: 'cloud-outline',
};

const STATUS_TONES: Record<Connection['status'], Tone> = {
    connecting: 'info',
    syncing: 'info',
    ready: 'success',
    error: 'error',
    disabled: 'neutral',
};

export function statusTag({ status }: Connection): { label: string; tone: Tone } {
    return { label: strings.admin.connections.statuses[status], tone: STATUS_TONES[status] };
}
