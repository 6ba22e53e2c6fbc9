export const AdminScreen = (): null => null;
