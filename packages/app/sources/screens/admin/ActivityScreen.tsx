export const ActivityScreen = (): null => null;
