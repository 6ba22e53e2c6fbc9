import { expect, test } from 'vitest';
import { signInFormSchema } from './domain';

test.each([
    'clinic.example',
    ' Clinic.Example ',
    'jane@clinic.example',
    '@clinic.example',
    'https://www.clinic.example/staff?from=a@b',
])('%j names clinic.example', (domain) => {
    expect(signInFormSchema.parse({ domain })).toEqual({ domain: 'clinic.example' });
});

test.each(['', '  ', 'jane@'])('%j names no domain', (domain) => {
    expect(signInFormSchema.safeParse({ domain }).error?.issues[0]?.message).toBe("Enter your organisation's domain");
});
