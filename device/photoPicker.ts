import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getResizeTarget } from '../core/business/photo';
import type { PhotoPicker } from '../core/services';

const COMPRESSION_QUALITY = 0.8;

/** Re-encoding drops the metadata. WebP keeps transparency, which JPEG would turn black. */
async function encodePhoto(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0; the decoded image's are exact and include its orientation.
  const original = await context.renderAsync();
  const resizeTarget = getResizeTarget(original);
  const image = resizeTarget ? await context.resize(resizeTarget).renderAsync() : original;
  return image.saveAsync({ format: SaveFormat.WEBP, compress: COMPRESSION_QUALITY, base64: true });
}

/**
 * The system's photo picker needs no permission. `deleteFile` receives the temporary files: the
 * picker's copy, which still has the photo's metadata, and the encoded result.
 */
export function createPhotoPicker(deleteFile: (uri: string) => void): PhotoPicker {
  return {
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      if (!asset) return null;

      const { uri, base64 } = await encodePhoto(asset.uri).finally(() => deleteFile(asset.uri));
      deleteFile(uri);
      if (!base64) throw new Error('The image manipulator returned no base64 data');
      return base64;
    },
  };
}
