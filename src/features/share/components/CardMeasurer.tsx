import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import type { ContentEntry } from '@/domain/content/types';
import { CARD_WIDTH } from '@/domain/share/pagination';
import { CardBlockView } from '../card/CardBlockView';
import { CardFooter } from '../card/CardFooter';
import { FirstHeader, RunningHeader } from '../card/CardHeader';
import { toPoints } from '../card/cardTokens';
import type { FrameKey, MeasurementRequest } from '../hooks/useCardLayout';

interface CardMeasurerProps extends MeasurementRequest {
  entry: ContentEntry;
}

/** Lays out each part of a card invisibly, at the image's width, and reports its height. */
export function CardMeasurer({ entry, blocksByKey, onMeasure }: CardMeasurerProps): ReactNode {
  const frameParts: Record<FrameKey, ReactNode> = {
    firstHeader: <FirstHeader entry={entry} />,
    runningHeader: <RunningHeader entry={entry} />,
    footer: <CardFooter entry={entry} />,
  };

  function renderPart(key: string, part: ReactNode): ReactNode {
    return (
      <View
        key={key}
        testID="measured-card-part"
        onLayout={event =>
          onMeasure(key, PixelRatio.getPixelSizeForLayoutSize(event.nativeEvent.layout.height))
        }
      >
        {part}
      </View>
    );
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden opacity-0">
      {/* Unlike a View, a ScrollView does not limit its text to the height of the screen. */}
      <ScrollView scrollEnabled={false} style={{ width: toPoints(CARD_WIDTH) }}>
        {Object.entries(frameParts).map(([key, part]) => renderPart(key, part))}
        {Array.from(blocksByKey, ([key, block]) =>
          renderPart(key, <CardBlockView block={block} />),
        )}
      </ScrollView>
    </View>
  );
}
