export const ConnectionsScreen = (): null => null;
