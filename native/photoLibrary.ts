import type { launchImageLibrary as LaunchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../src/device';

export function createPhotoLibrary(
  launchImageLibrary: typeof LaunchImageLibrary,
): PhotoLibrary {
  return {
    async pick(limit, fit) {
      // The picker reads a limit of 0 as no limit.
      if (limit < 1) {
        return { status: 'cancelled' };
      }
      const { assets, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: limit,
        maxWidth: fit.maxWidth,
        maxHeight: fit.maxHeight,
        // These two turn HEIC into JPEG.
        quality: 0.9,
        assetRepresentationMode: 'compatible',
      });
      if (errorCode === 'permission') {
        return { status: 'denied' };
      }
      if (errorCode) {
        throw new Error(errorMessage ?? 'The photo picker failed.');
      }
      const uris = (assets ?? []).flatMap(asset => asset.uri ?? []);
      return uris.length > 0
        ? { status: 'picked', uris }
        : { status: 'cancelled' };
    },
  };
}
