import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { ContentEntry } from '@/domain/content/types';
import { CARD_WIDTH, type Page } from '@/domain/share/pagination';
import { CardBlockView } from './CardBlockView';
import { CardFooter } from './CardFooter';
import { FirstHeader, RunningHeader } from './CardHeader';
import { toPoints, useCardTokens } from './cardTokens';

interface CardPageProps {
  ref: Ref<View>;
  entry: ContentEntry;
  page: Page;
  pageIndex: number;
  pageCount: number;
}

/** The view that is captured as one image. The capture needs it opaque and not collapsable. */
export function CardPage({ ref, entry, page, pageIndex, pageCount }: CardPageProps): ReactNode {
  const { colors } = useCardTokens();
  return (
    <View
      ref={ref}
      testID="card-page"
      collapsable={false}
      className="justify-between"
      style={{
        width: toPoints(CARD_WIDTH),
        height: toPoints(page.height),
        backgroundColor: colors.page,
      }}
    >
      <View>
        {pageIndex === 0 ? <FirstHeader entry={entry} /> : <RunningHeader entry={entry} />}
        {page.blocks.map((block, index) => (
          <CardBlockView key={index} block={block} />
        ))}
      </View>
      <CardFooter
        entry={entry}
        pageLabel={pageCount > 1 ? `${pageIndex + 1}/${pageCount}` : undefined}
      />
    </View>
  );
}
