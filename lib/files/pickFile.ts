import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile, PickOptions } from './PickedFile';

/** A file on this device, such as one that a picker or the camera returned. */
export function fileAt(uri: string, name: string, mimeType: string | null): PickedFile {
  const file = new File(uri);
  // React Native streams a part that has a uri, and Android needs its type.
  const part = { uri, name, type: mimeType ?? 'application/octet-stream' };
  return {
    name,
    mimeType,
    sizeBytes: file.size,
    bytes: () => file.bytes(),
    appendTo: (form) => form.append('file', part as unknown as Blob),
  };
}

/** Empty when the person cancels. */
export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple });
  return (assets ?? []).map(({ uri, name, mimeType }) => fileAt(uri, name, mimeType ?? null));
}
