import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getTitleById } from '@/domain/content/library';
import type { ActionEntry, ActionStatus } from '@/domain/records/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsSelected, useOpenEditor } from '@/hooks/useOpenContent';
import { CheckMark } from '../common/CheckMark';
import { Icon } from '../common/Icon';
import { SelectionBar } from '../common/SelectionBar';
import { Text } from '../common/Text';
import { ActionBadges } from './ActionBadges';

/** An action with a checkbox that completes it. A press opens its editor. */
export function ActionRow({ entry, now }: { entry: ActionEntry; now: Date }): ReactNode {
  const t = useTranslator();
  const openEditor = useOpenEditor();
  const isSelected = useIsSelected(entry.contentId);
  const { toggleDone, deleteAction } = useActionCommands();
  const title = getTitleById(useLibrary(), entry.contentId);
  const isDone = entry.status === 'done';

  return (
    <View className={clsx('flex-row', isSelected && 'bg-tint')}>
      {isSelected && <SelectionBar />}
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('actions.markDone', { title })}
        onPress={() => toggleDone(entry)}
        className="w-[52px] items-center justify-center active:opacity-60"
      >
        <StatusMark status={entry.status} />
      </Pressable>
      <Pressable
        role="button"
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'delete' && deleteAction(entry)
        }
        onPress={() => openEditor(entry.contentId)}
        className="flex-1 gap-1 py-3 pr-3.5 active:opacity-60"
      >
        <Text
          weight="semibold"
          color={isDone ? 'tertiary' : 'foreground'}
          className={clsx(isDone && 'line-through')}
        >
          {title}
        </Text>
        {entry.note !== '' && (
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {entry.note}
          </Text>
        )}
        <ActionBadges entry={entry} now={now} />
      </Pressable>
    </View>
  );
}

function StatusMark({ status }: { status: ActionStatus }): ReactNode {
  switch (status) {
    case 'doing':
      return <Icon name="contrast" color="info" size={27} />;
    case 'paused':
      return <Icon name="pause-circle-outline" color="warning" size={29} />;
    default:
      return <CheckMark isChecked={status === 'done'} />;
  }
}
