import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, PickOptions } from './PickedFile';

export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      mimeType: file.type || null,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      appendTo: (form) => form.append('file', file),
    }));
}
