import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTranslator } from '@/hooks/useLanguage';
import type { ExportProgress } from '../hooks/useImageExport';

interface PreviewStatusProps {
  isLoading: boolean;
  pageCount: number;
  progress: ExportProgress | null;
}

/** The line below the preview: the number of images, or what is being done with them. */
export function PreviewStatus({ isLoading, pageCount, progress }: PreviewStatusProps): ReactNode {
  const t = useTranslator();

  function getMessage(): string {
    if (isLoading) {
      return t('share.loading');
    }
    return progress
      ? t(`share.${progress.operation}`, { position: progress.position, totalCount: pageCount })
      : t('share.imageCount', { count: pageCount });
  }

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-1.5 border-t border-border bg-surface px-3 py-1.5"
    >
      {progress && (
        <View
          className="absolute left-0 top-0 h-[3px] bg-accent"
          style={{ width: `${(progress.position / pageCount) * 100}%` }}
        />
      )}
      <Icon name={pageCount > 1 ? 'images-outline' : 'image-outline'} color="secondary" size={15} />
      <Text variant="caption" color="secondary" className="shrink">
        {getMessage()}
      </Text>
    </View>
  );
}
