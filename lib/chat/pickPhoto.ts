import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from '../files/PickedFile';
import { fileAt } from '../files/pickFile';

/** Compressed for a venue's Wi-Fi, and not as HEIC, which most browsers cannot show. Empty when cancelled. */
export async function pickPhoto(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.6,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    fileAt(uri, fileName ?? 'Photo.jpg', mimeType ?? 'image/jpeg'),
  );
}
