import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { ContentEntry } from '@/domain/content/types';
import { CARD_WIDTH, MAX_PAGE_HEIGHT, type Page } from '@/domain/share/pagination';
import { useTranslator } from '@/hooks/useLanguage';
import { CardPage } from '../card/CardPage';
import { toPoints } from '../card/cardTokens';

// In points.
const SPACING = 16;
const MIN_PREVIEW_WIDTH = 160;
const MAX_PREVIEW_WIDTH = 460;
/** Leaves room for the edge of the next page. */
const MAX_WIDTH_RATIO = 0.82;

interface CardPreviewProps {
  entry: ContentEntry;
  pages: Page[];
  viewport: LayoutRectangle;
  setPageView: (pageIndex: number, view: View | null) => void;
}

/**
 * Shows the same views that are captured, in a row if whole pages are legible, otherwise in a column.
 * Each view's parent is scaled, not the view, and a capture ignores the transforms of ancestors.
 */
export function CardPreview({ entry, pages, viewport, setPageView }: CardPreviewProps): ReactNode {
  const t = useTranslator();
  const wholePageWidth = ((viewport.height - 2 * SPACING) * CARD_WIDTH) / MAX_PAGE_HEIGHT;
  const isHorizontal = pages.length > 1 && wholePageWidth >= MIN_PREVIEW_WIDTH;
  const width = Math.min(
    MAX_PREVIEW_WIDTH,
    viewport.width * MAX_WIDTH_RATIO,
    isHorizontal ? wholePageWidth : Infinity,
  );
  const scale = width / toPoints(CARD_WIDTH);

  return (
    <ScrollView
      // Resets the scroll offset when the direction changes.
      key={String(isHorizontal)}
      horizontal={isHorizontal}
      contentContainerClassName="grow items-center justify-center"
    >
      <View
        className={clsx('items-start', isHorizontal && 'flex-row')}
        style={{ gap: SPACING, padding: SPACING }}
      >
        {pages.map((page, pageIndex) => (
          <View
            key={pageIndex}
            accessible
            role="img"
            aria-label={t('share.preview', { position: pageIndex + 1, totalCount: pages.length })}
            className="overflow-hidden rounded-control"
            style={{ width, height: toPoints(page.height) * scale }}
          >
            <View
              style={[
                styles.scaledPage,
                {
                  width: toPoints(CARD_WIDTH),
                  height: toPoints(page.height),
                  transform: [{ scale }],
                },
              ]}
            >
              <CardPage
                ref={view => setPageView(pageIndex, view)}
                entry={entry}
                page={page}
                pageIndex={pageIndex}
                pageCount={pages.length}
              />
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

// NativeWind does not compile `origin-*` classes for phones.
const styles = StyleSheet.create({ scaledPage: { transformOrigin: 'left top' } });
