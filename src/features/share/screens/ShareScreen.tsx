import { clsx } from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Button } from '@/components/common/Button';
import { Footer, Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { getEntry } from '@/domain/content/library';
import { createCardBlocks } from '@/domain/share/cardBlocks';
import { useSelector } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { useTokens } from '@/hooks/useTokens';
import { ShareSchemeContext } from '../card/cardTokens';
import { CardMeasurer } from '../components/CardMeasurer';
import { CardPreview } from '../components/CardPreview';
import { PreviewStatus } from '../components/PreviewStatus';
import { ShareOptionsForm, type ShareOptions } from '../components/ShareOptionsForm';
import { useCardLayout } from '../hooks/useCardLayout';
import { useImageExport } from '../hooks/useImageExport';

/** Options are not stored, so progress is never shared because of an earlier choice. */
const INITIAL_OPTIONS: ShareOptions = {
  schemeName: 'jade',
  isPaginated: false,
  isProgressIncluded: false,
};

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactNode {
  const t = useTranslator();
  const { colors } = useTokens();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const isCompact = useIsCompact();
  const library = useLibrary();
  const entry = getEntry(library, route.params.contentId);

  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const records = useSelector(state => (options.isProgressIncluded ? state.records : null));
  const blocks = useMemo(
    () => createCardBlocks(library, entry, records),
    [library, entry, records],
  );
  const { layout, ...measurementRequest } = useCardLayout(blocks, options.isPaginated);
  const pages = layout?.pages ?? [];
  const { progress, setPageView, saveImages, shareImages } = useImageExport(entry.id, pages);
  const isLoading = !layout || !viewport;

  return (
    <ShareSchemeContext value={options.schemeName}>
      <Screen>
        <CardMeasurer entry={entry} {...measurementRequest} />
        <TopBar title={t('share.title')} isModal />
        <View
          className={clsx(
            'w-full flex-1 self-center px-4',
            isSideBySide ? 'max-w-wide flex-row gap-5 pb-4' : 'max-w-reading gap-3',
          )}
        >
          <View className="flex-1 overflow-hidden rounded-sheet border border-border bg-border">
            <View
              testID="preview-viewport"
              className="flex-1 justify-center"
              onLayout={event => setViewport(event.nativeEvent.layout)}
            >
              {isLoading ? (
                <ActivityIndicator aria-label={t('share.loading')} color={colors.primary} />
              ) : (
                <CardPreview
                  entry={entry}
                  pages={pages}
                  viewport={viewport}
                  setPageView={setPageView}
                />
              )}
            </View>
            <PreviewStatus isLoading={isLoading} pageCount={pages.length} progress={progress} />
          </View>
          <ScrollView
            className={clsx('grow-0', isSideBySide ? 'w-[340px]' : 'max-h-[52%]')}
            contentContainerClassName="pb-3"
          >
            <ShareOptionsForm
              entry={entry}
              layout={layout}
              options={options}
              isDisabled={progress !== null}
              onChange={setOptions}
            />
          </ScrollView>
        </View>
        <Footer>
          <Button
            label={t('share.save')}
            icon={isCompact ? undefined : 'download-outline'}
            variant="tonal"
            className="shrink grow self-stretch"
            isBusy={progress?.operation === 'saving'}
            isDisabled={isLoading || progress?.operation === 'sharing'}
            onPress={saveImages}
          />
          <Button
            label={t('common.share')}
            icon={isCompact ? undefined : 'share-outline'}
            className="grow self-stretch"
            isBusy={progress?.operation === 'sharing'}
            isDisabled={isLoading || progress?.operation === 'saving'}
            onPress={shareImages}
          />
        </Footer>
      </Screen>
    </ShareSchemeContext>
  );
}
