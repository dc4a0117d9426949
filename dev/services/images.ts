import { toBlob } from 'html-to-image';
import type { ImageCapture, PhotoLibrary, SharingService } from '@/services/types';
import type { PreviewOptions } from '../previewOptions';
import { cacheBlob, downloadFile } from './files';

export const browserImageCapture: ImageCapture = {
  async captureView(view, size, fileName) {
    const blob =
      view instanceof HTMLElement &&
      (await toBlob(view, {
        canvasWidth: size.width,
        canvasHeight: size.height,
        pixelRatio: 1,
        onClone: ({ root }) => root.prepend(...getLoadedFonts().map(createFontPreload)),
      }));
    if (!blob) {
      throw new Error(`Capture of ${fileName} produced no image`);
    }
    return cacheBlob(fileName, blob);
  },
};

export function createBrowserPhotos(options: PreviewOptions): PhotoLibrary {
  return {
    async saveImage(uri) {
      if (options.isDenied('photos')) {
        return 'denied';
      }
      if (options.isFailing('share')) {
        throw new Error('saveImage failed because of fail=share');
      }
      downloadFile(uri);
      return 'saved';
    },
  };
}

export function createBrowserSharing(options: PreviewOptions): SharingService {
  return {
    async shareFiles(uris) {
      if (options.isFailing('share')) {
        throw new Error('shareFiles failed because of fail=share');
      }
      uris.forEach(downloadFile);
      return 'shared';
    },
  };
}

function getLoadedFonts(): FontFace[] {
  return [...document.fonts].filter(font => font.status === 'loaded');
}

/**
 * Returns a hidden Chinese character in `font`. In an SVG image, Chromium draws no text in
 * the font size that first needs a `unicode-range` face, so this element must be that first use.
 */
function createFontPreload(font: FontFace): HTMLElement {
  const element = document.createElement('span');
  element.textContent = '中';
  element.style.cssText = `position: absolute; opacity: 0; font: 1px ${font.family}`;
  return element;
}
