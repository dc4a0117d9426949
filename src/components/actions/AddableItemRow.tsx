import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { AdviceItem } from '@/domain/content/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useTranslator } from '@/hooks/useLanguage';
import { useOpenEditor } from '@/hooks/useOpenContent';
import { useActionForItem } from '@/hooks/useRecords';
import { TintedIcon } from '../common/Icon';
import { EntryRow } from '../content/EntryRow';
import { ItemBadges } from '../content/ItemBadges';
import { ActionBadges } from './ActionBadges';

/** An item with a button that adds it to the list, or opens its editor if it is there already. */
export function AddableItemRow({ item, now }: { item: AdviceItem; now: Date }): ReactNode {
  const t = useTranslator();
  const { addItem } = useActionCommands();
  const openEditor = useOpenEditor();
  const action = useActionForItem(item.id);
  return (
    <View className="flex-row">
      <EntryRow entry={item} leading={null} trailing={null} className="flex-1 pr-0">
        {action ? <ActionBadges entry={action} now={now} /> : <ItemBadges item={item} />}
      </EntryRow>
      <Pressable
        role="button"
        aria-label={t(action ? 'actions.editItem' : 'actions.addItem', { title: item.title })}
        onPress={() => (action ? openEditor(item.id) : addItem(item.id))}
        className="justify-center px-2.5 active:opacity-60"
      >
        <TintedIcon
          name={action ? 'create-outline' : 'add'}
          color={action ? 'secondary' : 'primary'}
          size={38}
        />
      </Pressable>
    </View>
  );
}
