export interface ComposerInputProps {
    value: string;
    editable: boolean;
    onChange: (text: string) => void;
    /** Enter, where there is a real keyboard. */
    onSubmit: () => void;
}

export const INPUT_BOX = {
    flexShrink: 1,
    minHeight: 44,
    maxHeight: 144,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 6,
} as const;
