import { COLORS } from '@/theme/colors';

/** A path in the 100 by 100 coordinate system of src/components/common/AppMark.tsx. */
export interface Shape {
  path: string;
  /** Two colours form a diagonal gradient. */
  color: string | [string, string];
  /** If set, the path is stroked and not filled. */
  strokeWidth?: number;
  opacity?: number;
}

/** A square image of `size` points, with the mark's coordinate system centred at `markSize` points. */
export interface Drawing {
  size: number;
  markSize: number;
  shapes: Shape[];
}

const colors = COLORS.light;
const TILE_GRADIENT: [string, string] = [colors['mark-start'], colors['hero-end']];

export const POCKET_PATH = 'M25 42h50v17a25 23 0 0 1-50 0z';
export const CHECK_PATH = 'M39 59l8 8 15-16';

/** The top of the note, with AppMark's rotation applied to the coordinates. */
const NOTE_TOP_PATH = 'L39.21 21.97a4 4 0 0 1 4.57-3.32L64.52 21.93a4 4 0 0 1 3.33 4.58';
const CHECK_OUTLINE_PATH =
  'M36.7 61.3a3.25 3.25 0 0 1 4.6-4.6l5.62 5.63 12.71-13.55a3.25 3.25 0 0 1 4.74 4.44l-15 16a3.25 3.25 0 0 1-4.67 0.08z';

export const SQUARE_TILE: Shape = { path: 'M0 0h100v100h-100z', color: TILE_GRADIENT };

const ROUNDED_TILE: Shape = {
  path: 'M23 0h54a23 23 0 0 1 23 23v54a23 23 0 0 1-23 23h-54a23 23 0 0 1-23-23v-54a23 23 0 0 1 23-23z',
  color: TILE_GRADIENT,
};

export const FOREGROUND: Shape[] = [
  { path: `M35.56 45${NOTE_TOP_PATH}L64.92 45z`, color: colors['mark-note'] },
  { path: POCKET_PATH, color: colors['on-hero'] },
  { path: CHECK_PATH, color: colors['hero-start'], strokeWidth: 6.5 },
];

/** For icons that the system tints: the check is a hole, and a gap separates note and pocket. */
export const SILHOUETTE: Shape = {
  path: `M36.59 38.5${NOTE_TOP_PATH}L65.95 38.5z${POCKET_PATH}${CHECK_OUTLINE_PATH}`,
  color: colors['on-hero'],
};

/** The size at which AppNavigation draws the mark in the app's first frame. */
export const LAUNCH_MARK: Drawing = {
  size: 96,
  markSize: 96,
  shapes: [ROUNDED_TILE, ...FOREGROUND],
};

export const WATERMARK: Drawing = {
  size: 110,
  markSize: 160,
  shapes: [{ ...SILHOUETTE, opacity: 0.1 }],
};
