export const AssistantsScreen = (): null => null;
