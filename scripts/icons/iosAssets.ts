import { COLORS, type ColorName } from '@/theme/colors';
import {
  FOREGROUND,
  LAUNCH_MARK,
  SILHOUETTE,
  SQUARE_TILE,
  WATERMARK,
  type Drawing,
  type Shape,
} from './mark';
import type { NativeAssets, PngImage } from './nativeAssets';

const APP_CATALOG = 'ios/Pocketwise/Images.xcassets';
const WIDGET_CATALOG = 'ios/PocketwiseWidgets/Assets.xcassets';

const WIDGET_COLOR_NAMES: ColorName[] = [
  'foreground',
  'hero-end',
  'hero-start',
  'on-hero',
  'on-hero-secondary',
  'primary',
  'secondary',
  'surface',
  'tertiary',
  'warning',
];

export function createIosAssets(): NativeAssets {
  return Object.assign(
    createContentsFile(APP_CATALOG, {}),
    createAppIconSet(),
    createImageSet(`${APP_CATALOG}/LaunchMark.imageset`, LAUNCH_MARK),
    createColorSet(APP_CATALOG, 'background'),
    createContentsFile(WIDGET_CATALOG, {}),
    createImageSet(`${WIDGET_CATALOG}/Watermark.imageset`, WATERMARK),
    ...WIDGET_COLOR_NAMES.map(name => createColorSet(WIDGET_CATALOG, name)),
  );
}

/** iOS rounds the corners, and supplies the background of the dark variant. */
function createAppIconSet(): NativeAssets {
  const directory = `${APP_CATALOG}/AppIcon.appiconset`;
  const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  return {
    [`${directory}/light.png`]: createAppIcon([SQUARE_TILE, ...FOREGROUND]),
    [`${directory}/dark.png`]: createAppIcon(FOREGROUND),
    [`${directory}/tinted.png`]: createAppIcon([{ ...SQUARE_TILE, color: 'black' }, SILHOUETTE]),
    ...createContentsFile(directory, {
      images: [
        { filename: 'light.png', ...slot },
        { appearances: createAppearances('dark'), filename: 'dark.png', ...slot },
        { appearances: createAppearances('tinted'), filename: 'tinted.png', ...slot },
      ],
    }),
  };
}

function createAppIcon(shapes: Shape[]): PngImage {
  return { drawing: { size: 100, markSize: 100, shapes }, pixelSize: 1024 };
}

function createImageSet(directory: string, drawing: Drawing): NativeAssets {
  return {
    [`${directory}/2x.png`]: { drawing, pixelSize: drawing.size * 2 },
    [`${directory}/3x.png`]: { drawing, pixelSize: drawing.size * 3 },
    ...createContentsFile(directory, {
      images: ['2x', '3x'].map(scale => ({ filename: `${scale}.png`, idiom: 'universal', scale })),
    }),
  };
}

/** The prefix keeps names such as `primary` from colliding with SwiftUI's own colour symbols. */
function createColorSet(catalog: string, name: ColorName): NativeAssets {
  return createContentsFile(`${catalog}/theme-${name}.colorset`, {
    colors: [
      createColorSlot(COLORS.light[name]),
      { appearances: createAppearances('dark'), ...createColorSlot(COLORS.dark[name]) },
    ],
  });
}

function createColorSlot(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  return {
    color: { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } },
    idiom: 'universal',
  };
}

function createAppearances(value: 'dark' | 'tinted'): object[] {
  return [{ appearance: 'luminosity', value }];
}

function createContentsFile(directory: string, fields: object): NativeAssets {
  const contents = { ...fields, info: { author: 'xcode', version: 1 } };
  return { [`${directory}/Contents.json`]: `${JSON.stringify(contents, null, 2)}\n` };
}
