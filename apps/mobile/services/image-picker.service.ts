import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { decodeImage, type DecodeImageResult } from '@/utils/attachment';

import { getServices } from './registry';

const JPEG_QUALITY = 0.7;

/** Opens the system photo picker, which needs no permission. Cancelling returns no images. */
export async function pickImages(selectionLimit: number): Promise<DecodeImageResult[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit,
    quality: JPEG_QUALITY,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // On Android, `fileSize` and `mimeType` describe the photo before its compression.
    base64: true,
  });
  // The picker's own copies lie outside the directory that account deletion erases.
  await getServices().files.remove({ root: 'cache', path: 'ImagePicker' });
  return (assets ?? []).map(({ base64 }) => decodeImage(base64 ?? ''));
}
