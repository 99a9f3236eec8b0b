import type * as ImageManipulator from 'expo-image-manipulator';
import type * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY, type PhotoPicker } from '@/lib/core/services/photoPicker';

import { deleteIfExists, type FileSystemModule } from './fileSystem';

interface PhotoPickerModules {
  fileSystem: FileSystemModule;
  imageManipulator: Pick<typeof ImageManipulator, 'ImageManipulator' | 'SaveFormat'>;
  imagePicker: typeof ImagePicker;
}

export function createDevicePhotoPicker({
  fileSystem: { File },
  imageManipulator,
  imagePicker,
}: PhotoPickerModules): PhotoPicker {
  /** Resolves with the URI of a new file in the cache. */
  async function saveScaledJpeg(uri: string): Promise<string> {
    const context = imageManipulator.ImageManipulator.manipulate(uri);
    // The picker reports a width and height of 0 when the system does not provide them.
    const originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const format = imageManipulator.SaveFormat.JPEG;
    const savedImage = await image.saveAsync({ format, compress: PHOTO_JPEG_QUALITY });
    for (const sharedObject of [context, originalImage, image]) sharedObject.release();
    return savedImage.uri;
  }

  return {
    async pickPhoto(source) {
      if (source === 'camera' && !(await imagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'cameraDenied' };
      }
      // The system's photo picker needs no permission.
      const launchPicker =
        source === 'camera' ? imagePicker.launchCameraAsync : imagePicker.launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      if (!asset) return { status: 'cancelled' };

      const plaintextFiles = [new File(asset.uri)];
      try {
        const scaledFile = new File(await saveScaledJpeg(asset.uri));
        plaintextFiles.push(scaledFile);
        return { status: 'picked', jpegBytes: await scaledFile.bytes() };
      } finally {
        plaintextFiles.forEach(deleteIfExists);
      }
    },
  };
}
