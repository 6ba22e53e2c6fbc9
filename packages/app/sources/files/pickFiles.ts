import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

export type PickedFile = DocumentPickerAsset;

/** Opens the system's picker; resolves with nothing if the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
    return (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
}
