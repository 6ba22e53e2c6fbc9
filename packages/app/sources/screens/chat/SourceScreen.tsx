export const SourceScreen = (): null => null;
