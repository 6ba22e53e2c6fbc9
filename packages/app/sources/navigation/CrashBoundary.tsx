import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components';
import { strings } from '@/strings';

/** Shows a way forward when drawing a screen throws, in place of a blank window. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true };
    }

    override render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <Screen background="surface">
                <EmptyState
                    icon="alert-circle-outline"
                    title={strings.shell.crashed}
                    message={strings.shell.crashedHint}
                    action={{ label: strings.common.retry, onPress: () => this.setState({ hasCrashed: false }) }}
                />
            </Screen>
        );
    }
}
