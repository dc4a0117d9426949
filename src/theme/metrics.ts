/** Column widths in points. `reading` leaves 680 for text inside its padding. */
export const MAX_WIDTHS = { dialog: 400, sheet: 520, reading: 720, wide: 1080 };

/** Reanimated skips these animations when Reduce Motion is on. */
export const MOTION_DURATION_MS = 180;
