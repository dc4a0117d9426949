import type { Drawing, Shape } from './mark';

export function renderSvg({ size, markSize, shapes }: Drawing): string {
  const offset = (size - markSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
  <g transform="translate(${offset} ${offset}) scale(${markSize / 100})" fill-rule="evenodd">
    ${shapes.map(renderSvgPath).join('')}
  </g>
</svg>`;
}

/** Returns the XML of an Android VectorDrawable. */
export function renderVectorDrawable({ size, markSize, shapes }: Drawing): string {
  const offset = (size - markSize) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
    <group
        android:scaleX="${markSize / 100}"
        android:scaleY="${markSize / 100}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        ${shapes.map(renderVectorPath).join('\n        ')}
    </group>
</vector>`;
}

function renderSvgPath({ path, color, strokeWidth, opacity = 1 }: Shape): string {
  if (Array.isArray(color)) {
    return `<linearGradient id="tile" x2="1" y2="1">
      <stop stop-color="${color[0]}"/><stop offset="1" stop-color="${color[1]}"/>
    </linearGradient><path d="${path}" fill="url(#tile)"/>`;
  }
  if (strokeWidth) {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>`;
  }
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

function renderVectorPath({ path, color, strokeWidth, opacity = 1 }: Shape): string {
  if (Array.isArray(color)) {
    return `<path android:pathData="${path}">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="${color[1]}"
                    android:endX="100"
                    android:endY="100"
                    android:startColor="${color[0]}"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>`;
  }
  if (strokeWidth) {
    return `<path
            android:pathData="${path}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${strokeWidth}" />`;
  }
  return `<path
            android:fillAlpha="${opacity}"
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${path}" />`;
}
