import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Refusal } from '../../utils/model/errors';
import { photoForm } from './photoForm';

/** Sharp at the largest size that a photo is drawn, on the densest screen. */
const SIDE = 320;

/** Encoding it anew also drops where and when the picture was taken. */
async function shrink({ uri, mimeType }: ImagePickerAsset): Promise<FormData> {
  // Measured once decoded: a picker may report the size from before the picture was turned upright.
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  const square = await context
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: SIDE, height: SIDE })
    .renderAsync();
  // A logo's clear ground would turn black as a JPEG.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await square.saveAsync({ format, compress: 0.85 });
  return photoForm(saved.uri, `photo.${format}`, `image/${format}`);
}

/** The middle square of a picture from the library, ready to upload. Null when the person cancels. */
export async function choosePhoto(): Promise<FormData | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? await shrink(assets[0]) : null;
  } catch {
    throw new Refusal('file_type', 'This picture could not be read. Choose a JPEG or PNG.');
  }
}
