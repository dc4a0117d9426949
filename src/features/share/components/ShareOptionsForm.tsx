import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { ContentEntry } from '@/domain/content/types';
import { canIncludeProgress } from '@/domain/share/cardBlocks';
import type { CardLayout } from '@/domain/share/pagination';
import { useTranslator } from '@/hooks/useLanguage';
import type { ShareSchemeName } from '@/theme/shareSchemes';
import { SchemePicker } from './SchemePicker';
import { SwitchRow } from './SwitchRow';

export interface ShareOptions {
  schemeName: ShareSchemeName;
  isPaginated: boolean;
  isProgressIncluded: boolean;
}

interface ShareOptionsFormProps {
  entry: ContentEntry;
  layout: CardLayout | null;
  options: ShareOptions;
  isDisabled: boolean;
  onChange: (options: ShareOptions) => void;
}

export function ShareOptionsForm({
  entry,
  layout,
  options,
  isDisabled,
  onChange,
}: ShareOptionsFormProps): ReactNode {
  const t = useTranslator();
  const isPaginationForced = layout !== null && layout.isPaginationForced;
  return (
    <View className="gap-3">
      {isPaginationForced && (
        <Notice
          icon="albums-outline"
          message={t('share.paginationForced', { totalCount: layout.pages.length })}
        />
      )}
      <SchemePicker
        selectedName={options.schemeName}
        isDisabled={isDisabled}
        onSelect={schemeName => onChange({ ...options, schemeName })}
      />
      <RowGroup>
        <SwitchRow
          title={t('share.paginate')}
          subtitle={t('share.paginateDetail')}
          isChecked={options.isPaginated || isPaginationForced}
          isDisabled={isDisabled || isPaginationForced}
          onChange={isPaginated => onChange({ ...options, isPaginated })}
        />
        {canIncludeProgress(entry) && (
          <SwitchRow
            title={t('share.includeProgress')}
            subtitle={t(`share.${entry.type}ProgressDetail`)}
            isChecked={options.isProgressIncluded}
            isDisabled={isDisabled}
            onChange={isProgressIncluded => onChange({ ...options, isProgressIncluded })}
          />
        )}
      </RowGroup>
    </View>
  );
}
