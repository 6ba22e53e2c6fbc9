export const TONES = {
    neutral: { box: 'selected', ink: 'secondary', icon: 'information-circle-outline' },
    info: { box: 'infoBox', ink: 'link', icon: 'information-circle-outline' },
    success: { box: 'successBox', ink: 'success', icon: 'checkmark-circle-outline' },
    warning: { box: 'warningBox', ink: 'warning', icon: 'warning-outline' },
    error: { box: 'errorBox', ink: 'error', icon: 'alert-circle-outline' },
} as const;

export type Tone = keyof typeof TONES;
