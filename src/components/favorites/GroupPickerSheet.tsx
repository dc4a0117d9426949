import { useState, type ReactNode } from 'react';
import { createGroup, removeFavorite, saveFavorite } from '@/domain/favorites';
import { showToast } from '@/hooks/showToast';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useFavoriteGroups, type GroupWithFavorites } from '@/hooks/useRecords';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { CheckMark } from '../common/CheckMark';
import { TintedIcon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { GroupNameForm } from './GroupNameForm';

interface GroupPickerSheetProps {
  contentId: string;
  onClose: () => void;
}

/** Saves an entry to an existing or a new group, or removes it from the favorites. */
export function GroupPickerSheet({ contentId, onClose }: GroupPickerSheetProps): ReactNode {
  const t = useTranslator();
  const { updateRecords } = useAppStore();
  const groups = useFavoriteGroups();
  const [isCreating, setIsCreating] = useState(false);
  const currentGroup = groups.find(group =>
    group.favorites.some(favorite => favorite.contentId === contentId),
  );

  const showSavedToast = (group: string) =>
    showToast({ icon: 'bookmark', message: t('favorites.savedTo', { group }) });

  async function saveToGroup(group: GroupWithFavorites): Promise<void> {
    onClose();
    if (await updateRecords(saveFavorite(contentId, group.id))) {
      showSavedToast(group.name);
    }
  }

  function finishCreation(name: string): void {
    onClose();
    showSavedToast(name);
  }

  async function removeFromGroup(group: GroupWithFavorites): Promise<void> {
    const addedAt = group.favorites.find(favorite => favorite.contentId === contentId)?.addedAt;
    onClose();
    if (await updateRecords(removeFavorite(contentId))) {
      showToast({
        icon: 'bookmark-outline',
        message: t('favorites.removed'),
        action: {
          label: t('common.undo'),
          onPress: () => updateRecords(saveFavorite(contentId, group.id, addedAt)),
        },
      });
    }
  }

  if (isCreating) {
    return (
      <Sheet title={t('favorites.newGroup')} onClose={onClose}>
        <GroupNameForm
          submitLabel={t('favorites.create')}
          createUpdate={name => createGroup(name, contentId)}
          onSaved={finishCreation}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('favorites.pickerTitle')} onClose={onClose}>
      <RowGroup>
        {groups.map(group => (
          <ListRow
            key={group.id}
            role="radio"
            aria-checked={group === currentGroup}
            title={group.name}
            subtitle={t('favorites.favoriteCount', { count: group.favorites.length })}
            leading={<TintedIcon name="folder-outline" color="amber" />}
            trailing={<CheckMark isChecked={group === currentGroup} />}
            onPress={() => saveToGroup(group)}
          />
        ))}
        <ListRow
          title={t('favorites.newGroup')}
          titleColor="primary"
          leading={<TintedIcon name="add" />}
          onPress={() => setIsCreating(true)}
        />
      </RowGroup>
      {currentGroup && (
        <Button
          label={t('favorites.remove')}
          variant="neutral"
          onPress={() => removeFromGroup(currentGroup)}
        />
      )}
    </Sheet>
  );
}
