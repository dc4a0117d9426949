import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActionRow } from '@/components/actions/ActionRow';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { ActionEntry } from '@/domain/records/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useTranslator } from '@/hooks/useLanguage';

interface SwipeableActionProps {
  entry: ActionEntry;
  now: Date;
}

/** An action that a left swipe moves aside to reveal Delete. Screen readers use the row's own delete action. */
export const SwipeableAction = memo(function SwipeableActionRow({
  entry,
  now,
}: SwipeableActionProps): ReactNode {
  const t = useTranslator();
  const { deleteAction } = useActionCommands();
  const deleteButton = (
    <Pressable
      aria-hidden
      role="button"
      onPress={() => deleteAction(entry)}
      className="my-px ml-2 mr-px min-w-20 items-center justify-center gap-0.5 rounded-card bg-danger px-2 active:opacity-80"
    >
      <Icon name="trash" color="on-danger" />
      <Text variant="badge" weight="semibold" color="on-danger">
        {t('common.delete')}
      </Text>
    </Pressable>
  );
  return (
    <Swipeable overshootRight={false} renderRightActions={() => deleteButton}>
      <Card>
        <ActionRow entry={entry} now={now} />
      </Card>
    </Swipeable>
  );
});
