import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components';
import { strings } from '@/strings';

export function RootedScreen(): ReactElement {
    return (
        <Screen background="surface">
            <EmptyState icon="shield-outline" title={strings.signIn.rooted} message={strings.signIn.rootedHint} />
        </Screen>
    );
}
