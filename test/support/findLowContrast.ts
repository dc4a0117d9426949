/** Returns the WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the pairs of text and background colour names whose contrast in `colors` is below 4.5:1. */
export function findLowContrast(colors, backgroundsByTextColor) {
  return Object.entries(backgroundsByTextColor)
    .flatMap(([text, backgrounds]) =>
      backgrounds.map(background => ({
        text,
        background,
        ratio: getContrastRatio(colors[text], colors[background]),
      })),
    )
    .filter(pair => pair.ratio < 4.5);
}
