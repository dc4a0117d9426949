import { createContext } from 'react';
import { PixelRatio } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTokens } from '@/hooks/useTokens';
import {
  CARD_TEXT_VARIANTS,
  MAX_CARD_FONT_SCALES,
  SHARE_SCHEMES,
  type CardTextVariant,
  type ShareColors,
  type ShareSchemeName,
} from '@/theme/shareSchemes';

/** The left and right margin of a card, in image pixels. */
export const CARD_MARGIN = 72;

export type CardColorName =
  keyof ShareColors | 'emergency' | 'onEmergency' | 'danger' | 'dangerFill';

interface CardTokens {
  schemeName: ShareSchemeName;
  colors: Record<CardColorName, string>;
  /** Like `toPoints`, for a length that grows with the font step. */
  toScaledPoints: (pixels: number) => number;
  getTextMetrics: (variant: CardTextVariant) => { fontSize: number; lineHeight: number };
}

export const ShareSchemeContext = createContext<ShareSchemeName | null>(null);

/** A card is laid out so that one image pixel is one device pixel, whatever the screen's density. */
export function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

export function useCardTokens(): CardTokens {
  const schemeName = useRequiredContext(ShareSchemeContext, 'ShareSchemeContext');
  const { colorScheme, colors, fontScale } = useTokens();
  const script = useLanguage() === 'en' ? 'latin' : 'han';
  const toScaledPoints = (pixels: number, maxScale = fontScale) =>
    toPoints(Math.round(pixels * Math.min(fontScale, maxScale)));
  return {
    schemeName,
    colors: {
      ...SHARE_SCHEMES[schemeName][colorScheme],
      emergency: colors.emergency,
      onEmergency: colors['on-emergency'],
      danger: colors.danger,
      dangerFill: colors['danger-fill'],
    },
    toScaledPoints,
    getTextMetrics(variant) {
      const { size, lineHeight } = CARD_TEXT_VARIANTS[variant][script];
      const maxScale = MAX_CARD_FONT_SCALES[variant];
      return {
        fontSize: toScaledPoints(size, maxScale),
        lineHeight: toScaledPoints(lineHeight, maxScale),
      };
    },
  };
}
