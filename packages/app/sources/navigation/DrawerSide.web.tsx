import { useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions } from '@react-navigation/native';
import { type CSSProperties, type KeyboardEvent, type ReactElement, useEffect, useRef } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { strings } from '@/strings';
import type { DrawerSideProps } from './DrawerSide';
import { navigationRef } from './openSection';

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, outline: 'none' };
const slidAway: CSSProperties = { ...fill, visibility: 'hidden', transition: 'visibility 0s 0.3s' };

/** Keeps the keyboard on the side in view: the open menu takes the focus, and Escape hands it back. */
export function DrawerSide({ side, children }: DrawerSideProps): ReactElement {
    const isWide = useIsWide();
    const isSlidOut = useDrawerStatus() === 'open' && !isWide;
    const menu = useRef<HTMLElement>(null);

    useEffect(() => {
        if (!isSlidOut || !menu.current) return;
        const opener = document.activeElement as HTMLElement | null;
        menu.current.focus({ preventScroll: true });
        return () => opener?.focus({ preventScroll: true });
    }, [isSlidOut]);

    // Key events from a sheet bubble here through React, though the sheet is elsewhere in the page.
    function closeOnEscape({ key, target }: KeyboardEvent): void {
        if (key === 'Escape' && menu.current?.contains(target as Node))
            navigationRef.dispatch(DrawerActions.closeDrawer());
    }

    if (side === 'page') {
        return (
            <main inert={isSlidOut} style={fill}>
                {children}
            </main>
        );
    }
    const isHidden = !isWide && !isSlidOut;
    return (
        <nav
            ref={menu}
            aria-label={strings.shell.menu}
            aria-hidden={isHidden}
            inert={isHidden}
            tabIndex={-1}
            style={isHidden ? slidAway : fill}
            onKeyDown={closeOnEscape}
        >
            {children}
        </nav>
    );
}
