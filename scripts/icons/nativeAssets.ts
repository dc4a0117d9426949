import type { Drawing } from './mark';

export interface PngImage {
  drawing: Drawing;
  pixelSize: number;
}

/** Generated files by path. A string is the content of a text file. */
export type NativeAssets = Record<string, string | PngImage>;
