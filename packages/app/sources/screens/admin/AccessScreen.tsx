export const AccessScreen = (): null => null;
