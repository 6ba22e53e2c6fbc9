import { create } from 'zustand';

export interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    /** Without it, the dialog only informs. */
    cancelLabel?: string;
    destructive?: boolean;
}

export interface OpenQuestion extends Question {
    answer: (isConfirmed: boolean) => void;
}

/** The questions that the app draws itself, oldest first. */
export const useDialogStore = create<{ questions: OpenQuestion[] }>(() => ({ questions: [] }));
