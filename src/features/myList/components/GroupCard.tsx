import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { deleteGroup, type GroupDeletionMode } from '@/domain/favorites';
import { useAppStore } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useTranslator } from '@/hooks/useLanguage';
import type { GroupWithFavorites } from '@/hooks/useRecords';

export function DefaultGroupCard({ group }: { group: GroupWithFavorites }): ReactNode {
  return (
    <Card className="flex-row items-center">
      <View className="w-12 items-center">
        <Icon name="lock-closed-outline" color="tertiary" size={18} />
      </View>
      <GroupLabel group={group} />
    </Card>
  );
}

export function GroupCard({
  group,
  onEdit,
}: {
  group: GroupWithFavorites;
  onEdit: () => void;
}): ReactNode {
  const t = useTranslator();
  const showDialog = useDialog();
  const { updateRecords } = useAppStore();

  async function confirmDeletion(): Promise<void> {
    const count = group.favorites.length;
    const mode = await showDialog<GroupDeletionMode>({
      icon: 'trash-outline',
      color: 'danger',
      title: t('favorites.deleteGroupTitle', { group: group.name }),
      message: count > 0 ? t('favorites.deleteGroupMessage', { count }) : t('favorites.emptyGroup'),
      choices:
        count > 0
          ? [
              { value: 'moveFavorites', label: t('favorites.moveFavorites') },
              {
                value: 'deleteFavorites',
                label: t('favorites.deleteFavorites'),
                isDestructive: true,
              },
            ]
          : [{ value: 'moveFavorites', label: t('common.delete'), isDestructive: true }],
    });
    if (mode) {
      await updateRecords(deleteGroup(group.id, mode));
    }
  }

  return (
    <Card className="flex-row items-center pr-1">
      <Sortable.Handle>
        <View testID="drag-handle" className="h-14 w-12 items-center justify-center">
          <Icon name="reorder-three" color="tertiary" size={24} />
        </View>
      </Sortable.Handle>
      <GroupLabel group={group} />
      <IconButton
        icon="create-outline"
        label={t('favorites.editGroup', { group: group.name })}
        color="secondary"
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        label={t('favorites.deleteGroup', { group: group.name })}
        color="danger"
        onPress={confirmDeletion}
      />
    </Card>
  );
}

function GroupLabel({ group }: { group: GroupWithFavorites }): ReactNode {
  const t = useTranslator();
  return (
    <View accessible className="flex-1 py-3">
      <Text weight="semibold">{group.name}</Text>
      <Text variant="caption" color="tertiary">
        {t('favorites.favoriteCount', { count: group.favorites.length })}
      </Text>
    </View>
  );
}
