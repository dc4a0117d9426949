import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CARD_WIDTH } from '@/domain/share/pagination';
import type { ShareColors, ShareSchemeName } from '@/theme/shareSchemes';
import { toPoints, useCardTokens } from './cardTokens';

const ARTWORK_HEIGHT = 400;

/** The bottom of the header, which holds the artwork's front layer and no text. In image pixels. */
export const ARTWORK_FRONT_HEIGHT = 132;

interface DrawingProps {
  colors: ShareColors;
}

const DRAWINGS: Record<ShareSchemeName, ComponentType<DrawingProps>> = {
  jade: Mountains,
  paper: Bamboo,
  ink: Waves,
  sunrise: Sun,
};

/** The colour scheme's illustration, behind the siblings that follow it. */
export function HeaderArtwork(): ReactNode {
  const { schemeName, colors } = useCardTokens();
  const Drawing = DRAWINGS[schemeName];
  return (
    <View aria-hidden className="absolute bottom-0 left-0">
      <Svg
        width={toPoints(CARD_WIDTH)}
        height={toPoints(ARTWORK_HEIGHT)}
        viewBox={`0 0 ${CARD_WIDTH} ${ARTWORK_HEIGHT}`}
      >
        <Drawing colors={colors} />
      </Svg>
    </View>
  );
}

function Mountains({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Path
        fill={colors.artworkBack}
        d="M380 394C470 330 520 262 572 262S640 300 680 270 740 168 786 168 840 226 872 204 930 84 984 84 1050 160 1080 172V394Z"
      />
      <Path
        fill={colors.artworkMiddle}
        d="M0 322C50 296 96 288 150 310S270 352 380 340 520 292 590 306 690 320 750 284 830 214 880 226 950 282 1000 262 1050 226 1080 222V394H0Z"
      />
      <Path
        fill={colors.artworkFront}
        d="M0 356C110 372 180 334 280 342S450 384 590 366 720 330 800 334 900 292 970 296 1050 322 1080 326V394H0Z"
      />
      <Path fill={colors.page} d="M0 380C160 360 300 392 520 390S880 346 1080 368V400H0Z" />
    </>
  );
}

const LEAF_PATH = 'M0 0C26-17 84-17 160 3 90 14 30 15 0 0Z';
const LEAF_CLUSTERS = [
  { x: 1052, y: 92, scale: 0.95, angles: [128, 164, 200], isBehind: true },
  { x: 860, y: 236, scale: 0.85, angles: [140, 176], isBehind: true },
  { x: 1030, y: 172, scale: 0.95, angles: [74, 110], isBehind: false },
  { x: 950, y: 204, scale: 0.9, angles: [108, 146, 186], isBehind: false },
];
/** 26 repeats of a 36-pixel spiral span the card between its margins. */
const MEANDER_PATH = `M72 386${'v-26h26v17h-16v-8h8m-18 17h36'.repeat(26)}`;

function Bamboo({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Path d={MEANDER_PATH} fill="none" stroke={colors.artworkFront} strokeWidth="2.5" />
      <Path
        d="M1080 160Q1010 172 950 204"
        fill="none"
        stroke={colors.artworkMiddle}
        strokeWidth="5"
      />
      <Path
        d="M1080 86L1052 92M950 204Q900 214 860 236"
        fill="none"
        stroke={colors.artworkBack}
        strokeWidth="4"
      />
      {LEAF_CLUSTERS.flatMap(({ x, y, scale, angles, isBehind }) =>
        angles.map(angle => (
          <Path
            key={`${x} ${angle}`}
            d={LEAF_PATH}
            fill={isBehind ? colors.artworkBack : colors.artworkMiddle}
            transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
          />
        )),
      )}
    </>
  );
}

const WAVE_WIDTH = 144;
const WAVE_RADII = [72, 52, 32];
/** From back to front. Each row starts at `endX` and extends to the left. */
const WAVE_ROWS = [
  { y: 252, endX: 1080, waveCount: 1, color: 'artworkBack' },
  { y: 288, endX: 1008, waveCount: 1, color: 'artworkBack' },
  { y: 324, endX: 1080, waveCount: 2, color: 'artworkMiddle' },
  { y: 360, endX: 1008, waveCount: 3, color: 'artworkMiddle' },
  { y: 396, endX: 1080, waveCount: 8, color: 'artworkFront' },
  { y: 432, endX: 1008, waveCount: 8, color: 'artworkFront' },
] as const;

function Waves({ colors }: DrawingProps): ReactNode {
  return WAVE_ROWS.map(({ y, endX, waveCount, color }) => (
    <G key={y} fill={colors.headerEnd} stroke={colors[color]} strokeWidth="2.5">
      {Array.from({ length: waveCount }, (_, index) => endX - index * WAVE_WIDTH).flatMap(x =>
        WAVE_RADII.map(radius => <Circle key={`${x} ${radius}`} cx={x} cy={y} r={radius} />),
      )}
    </G>
  ));
}

function Sun({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Circle cx="880" cy="340" r="290" fill={colors.artworkBack} opacity="0.35" />
      <Circle cx="880" cy="340" r="205" fill={colors.artworkBack} opacity="0.8" />
      <Circle cx="880" cy="340" r="122" fill={colors.artworkMiddle} />
      <Path fill={colors.artworkFront} d="M0 344C180 312 340 368 560 362S900 312 1080 330V394H0Z" />
      <Path fill={colors.page} d="M0 366C200 350 360 394 600 388S920 352 1080 376V400H0Z" />
    </>
  );
}
