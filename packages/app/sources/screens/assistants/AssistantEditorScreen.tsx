export const AssistantEditorScreen = (): null => null;
