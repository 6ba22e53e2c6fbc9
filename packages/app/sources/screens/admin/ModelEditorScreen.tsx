export const ModelEditorScreen = (): null => null;
