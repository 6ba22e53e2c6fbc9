import { useDrawerStatus } from '@react-navigation/drawer';
import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { strings } from '@/strings';
import type { DrawerSideProps } from './DrawerSide';

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, outline: 'none' };
const slidAway: CSSProperties = { ...fill, visibility: 'hidden', transition: 'visibility 0s 0.3s' };

/** Keeps the keyboard on the side in view: the open menu takes the focus, and hands it back when it closes. */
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
        >
            {children}
        </nav>
    );
}
