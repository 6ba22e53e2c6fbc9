/** Protective limits. There are no usage caps. */
export const LIMITS = {
    promptChars: 200_000,
    apiRequestChars: 2_000_000,
    apiRequestTexts: 12_000,
    fileBytes: 20 * 1024 * 1024,
    extractedChars: 5_000_000,
    filesPerMessage: 10,
    filesPerAssistant: 10,
    assistantNameChars: 60,
    assistantInstructionChars: 8_000,
    titleChars: 80,
    termChars: 200,
    termsPerList: 100_000,
    recentModels: 5,
    vaultDays: 30,
    confirmMinutes: 10,
} as const;
