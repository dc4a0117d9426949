import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntryIcon, getEntryTitle } from '@/domain/content/library';
import type { ContentEntry } from '@/domain/content/types';
import { useLibrary } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { Icon } from '../common/Icon';
import { Heading, Text } from '../common/Text';

export function EntryTitle({
  entry,
  overline,
}: {
  entry: ContentEntry;
  overline: string;
}): ReactNode {
  const library = useLibrary();
  const isCompact = useIsCompact();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name={getEntryIcon(library, entry)} color="primary" size={16} />
        <Text variant="caption" weight="semibold" color="primary" className="flex-1">
          {overline}
        </Text>
      </View>
      <Heading variant={isCompact ? 'hero' : 'title'}>{getEntryTitle(entry)}</Heading>
    </View>
  );
}
