/** For a field whose text the keyboard must neither correct nor remember. */
export const VERBATIM = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;
