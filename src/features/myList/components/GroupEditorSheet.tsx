import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { GroupNameForm } from '@/components/favorites/GroupNameForm';
import { moveGroup, renameGroup } from '@/domain/favorites';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import type { GroupWithFavorites } from '@/hooks/useRecords';

interface GroupEditorSheetProps {
  groups: GroupWithFavorites[];
  index: number;
  onClose: () => void;
}

/** Renames the group at `index`, and moves it without dragging. */
export function GroupEditorSheet({ groups, index, onClose }: GroupEditorSheetProps): ReactNode {
  const t = useTranslator();
  const { updateRecords } = useAppStore();
  const group = groups[index];
  const moves = [
    { label: t('favorites.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
    { label: t('favorites.moveDown'), icon: 'arrow-down', toIndex: index + 1 },
  ] as const;
  return (
    <Sheet title={group.name} onClose={onClose}>
      <GroupNameForm
        currentName={group.name}
        submitLabel={t('favorites.rename')}
        createUpdate={name => renameGroup(group.id, name)}
        onSaved={onClose}
      />
      <Section
        title={t('favorites.groupPosition', { position: index + 1, totalCount: groups.length })}
      >
        <View className="flex-row flex-wrap gap-2">
          {moves.map(({ label, icon, toIndex }) => (
            <Button
              key={icon}
              label={label}
              icon={icon}
              variant="tonal"
              className="grow"
              isDisabled={!groups[toIndex]}
              onPress={() => updateRecords(moveGroup(group.id, toIndex))}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}
