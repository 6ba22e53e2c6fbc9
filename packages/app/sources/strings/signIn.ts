export const signIn = {
    tagline: 'Ask leading AI models anything. Sensitive details are checked before a model sees them.',
    domainLabel: 'Organisation domain',
    domainPlaceholder: 'example.org',
    domainHint: 'The part of your work email after the @',
    domainRequired: "Enter your organisation's domain",
    continue: 'Continue with SSO',
    notSetUp: "Your organisation isn't set up",
    demoNote: 'A sample organisation. You pick a role next.',
    expired: 'Your session has expired. Sign in again; your unsent messages are kept.',
    rooted: "This device can't be used",
    rootedHint:
        "It appears to be rooted or jailbroken, so your organisation's data wouldn't be safe on it. Use another device, or ask your IT team.",
};
