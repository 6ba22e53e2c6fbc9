export const InsightsScreen = (): null => null;
