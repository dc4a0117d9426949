import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/common/Button';
import { MessageView } from '@/components/common/MessageView';
import { Footer, Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { GroupNameForm } from '@/components/favorites/GroupNameForm';
import { createGroup, moveGroup } from '@/domain/favorites';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useFavoriteGroups } from '@/hooks/useRecords';
import { DefaultGroupCard, GroupCard } from '../components/GroupCard';
import { GroupEditorSheet } from '../components/GroupEditorSheet';

export function GroupsScreen(): ReactNode {
  const t = useTranslator();
  const { updateRecords } = useAppStore();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const [defaultGroup, ...groups] = useFavoriteGroups();
  const [isCreating, setIsCreating] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedIndex = groups.findIndex(group => group.id === editedId);

  return (
    <Screen>
      <TopBar title={t('favorites.groups')} />
      <Animated.ScrollView ref={scrollView}>
        <View className="w-full max-w-reading gap-2 self-center px-4 pb-6 pt-1">
          <DefaultGroupCard group={defaultGroup} />
          {groups.length === 0 ? (
            <MessageView
              icon="folder-open-outline"
              title={t('favorites.noGroups')}
              message={t('favorites.noGroupsDetail')}
            />
          ) : (
            <>
              <Sortable.Grid
                customHandle
                data={groups}
                rowGap={8}
                activeItemScale={1.02}
                overDrag="vertical"
                scrollableRef={scrollView}
                renderItem={({ item }) => (
                  <GroupCard group={item} onEdit={() => setEditedId(item.id)} />
                )}
                onDragEnd={({ key, toIndex }) => updateRecords(moveGroup(key, toIndex))}
              />
              <Text variant="caption" color="tertiary" className="px-1 pt-1">
                {t('favorites.groupsHint')}
              </Text>
            </>
          )}
        </View>
      </Animated.ScrollView>
      <Footer>
        <Button
          label={t('favorites.newGroup')}
          icon="add"
          className="flex-1"
          onPress={() => setIsCreating(true)}
        />
      </Footer>
      {isCreating && (
        <Sheet title={t('favorites.newGroup')} onClose={() => setIsCreating(false)}>
          <GroupNameForm
            submitLabel={t('favorites.create')}
            createUpdate={createGroup}
            onSaved={() => setIsCreating(false)}
          />
        </Sheet>
      )}
      {editedIndex >= 0 && (
        <GroupEditorSheet groups={groups} index={editedIndex} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
}
