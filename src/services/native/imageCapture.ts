import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ImageCapture } from '../types';
import { convertPathToUri, convertUriToPath, copyToCache } from './cacheDirectory';

export const imageCapture: ImageCapture = {
  async captureView(view, size, fileName) {
    // `width` and `height` are points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const temporaryUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
      // The default iOS renderer produces a blank image of a large view.
      useRenderInContext: true,
    });
    try {
      return convertPathToUri(await copyToCache(convertUriToPath(temporaryUri), fileName));
    } finally {
      releaseCapture(temporaryUri);
    }
  },
};
