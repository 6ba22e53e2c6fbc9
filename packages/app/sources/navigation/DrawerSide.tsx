import type { ReactNode } from 'react';

export interface DrawerSideProps {
    side: 'menu' | 'page';
    children: ReactNode;
}

/** On phones the drawer itself keeps screen readers on the side in view; see the web twin. */
export function DrawerSide({ children }: DrawerSideProps): ReactNode {
    return children;
}
