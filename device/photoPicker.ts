import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getResizeTarget } from '../core/business/photo';
import type { PhotoPicker } from '../core/services';

const JPEG_QUALITY = 0.75;

/** The system's photo picker needs no permission. Re-encoding drops the photo's metadata. */
export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) return null;

    const context = ImageManipulator.manipulate(asset.uri);
    const resizeTarget = getResizeTarget(asset);
    if (resizeTarget) context.resize(resizeTarget);
    const image = await context.renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('The image manipulator returned no base64 data');
    return base64;
  },
};
