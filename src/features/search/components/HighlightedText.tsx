import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/common/Text';
import type { TextSegment } from '@/domain/search/excerpt';

interface HighlightedTextProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  segments: TextSegment[];
  prefix?: string;
}

export function HighlightedText({
  segments,
  prefix,
  ...textProps
}: HighlightedTextProps): ReactNode {
  return (
    <Text {...textProps}>
      {prefix}
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} {...textProps} color="foreground" className="bg-highlight">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
