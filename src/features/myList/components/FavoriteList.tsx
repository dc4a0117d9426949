import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { GroupedList } from '@/components/common/GroupedList';
import { TintedIcon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { EntryRow } from '@/components/content/EntryRow';
import { GroupPickerSheet } from '@/components/favorites/GroupPickerSheet';
import { getEntry, getEntryTitle } from '@/domain/content/library';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsSelected } from '@/hooks/useOpenContent';
import { useFavoriteGroups } from '@/hooks/useRecords';
import { EmptyListView } from './EmptyListView';

export function FavoriteList({ header }: { header: ReactElement }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const groups = useFavoriteGroups();
  // The list owns the picker, because moving a favorite to another group unmounts its row.
  const [pickerContentId, setPickerContentId] = useState<string | null>(null);
  const sections = groups
    .filter(group => group.favorites.length > 0)
    .map(({ id, name, favorites }) => ({
      key: id,
      title: name,
      caption: t('favorites.favoriteCount', { count: favorites.length }),
      rows: favorites,
    }));

  return (
    <>
      <GroupedList
        sections={sections}
        getRowKey={favorite => favorite.contentId}
        renderRow={({ contentId }) => (
          <FavoriteRow contentId={contentId} onOptionsPress={() => setPickerContentId(contentId)} />
        )}
        header={
          <View className="gap-2.5">
            {header}
            <Card>
              <ListRow
                title={t('favorites.manageGroups')}
                subtitle={t('favorites.groupCount', { count: groups.length })}
                leading={<TintedIcon name="folder-outline" color="amber" />}
                onPress={() => navigation.navigate('Groups')}
              />
            </Card>
          </View>
        }
        emptyView={
          <EmptyListView
            collectionName="favorites"
            icon="bookmark-outline"
            message={t('favorites.emptyDetail')}
          />
        }
      />
      {pickerContentId && (
        <GroupPickerSheet contentId={pickerContentId} onClose={() => setPickerContentId(null)} />
      )}
    </>
  );
}

function FavoriteRow({
  contentId,
  onOptionsPress,
}: {
  contentId: string;
  onOptionsPress: () => void;
}): ReactNode {
  const t = useTranslator();
  const entry = getEntry(useLibrary(), contentId);
  const isSelected = useIsSelected(contentId);
  return (
    <View className={clsx('flex-row items-center pr-1', isSelected && 'bg-tint')}>
      <EntryRow
        entry={entry}
        subtitle={t(`content.${entry.type}`)}
        trailing={null}
        className="flex-1 pr-0"
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('favorites.change', { title: getEntryTitle(entry) })}
        color="tertiary"
        onPress={onOptionsPress}
      />
    </View>
  );
}
