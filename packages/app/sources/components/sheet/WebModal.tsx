import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface WebModalProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}

/** A dialog that holds the focus. Escape stops here, or it would also close the drawer underneath. */
export function WebModal({ label, onClose, children }: WebModalProps): ReactElement {
    function closeOnEscape(event: KeyboardEvent): void {
        if (event.key !== 'Escape') return;
        event.stopPropagation();
        onClose();
    }
    return (
        <div role="none" hidden onKeyUp={closeOnEscape}>
            <Modal transparent aria-label={label} onRequestClose={onClose}>
                {children}
            </Modal>
        </div>
    );
}
