import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReminderNotice } from '@/components/actions/ReminderNotice';
import { GroupedList, type ListSection } from '@/components/common/GroupedList';
import { MessageView } from '@/components/common/MessageView';
import { groupActions } from '@/domain/actions/queries';
import type { ActionEntry, ActionStatus } from '@/domain/records/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTranslator } from '@/hooks/useLanguage';
import { useVisibleActions } from '@/hooks/useRecords';
import { EmptyListView } from './EmptyListView';
import { StatusFilter } from './StatusFilter';
import { SwipeableAction } from './SwipeableAction';

export function ActionList({ header }: { header: ReactElement }): ReactNode {
  const t = useTranslator();
  const now = useCurrentTime();
  const entries = useVisibleActions();
  const [selectedStatus, setSelectedStatus] = useState<ActionStatus | null>(null);
  const filteredEntries = entries.filter(
    entry => selectedStatus === null || entry.status === selectedStatus,
  );
  const sections = groupActions(filteredEntries, now).map((section): ListSection<ActionEntry> => ({
    key: section.key,
    title: t(`actions.${section.key}Section`),
    titleColor: section.key === 'overdue' ? 'danger' : 'foreground',
    rows: section.entries,
  }));

  return (
    <GroupedList
      isAnimated
      rowStyle="separate"
      sections={sections}
      getRowKey={entry => entry.id}
      renderRow={entry => <SwipeableAction entry={entry} now={now} />}
      header={
        <View className="gap-2.5 pb-2">
          {header}
          {entries.length > 0 && (
            <StatusFilter
              entries={entries}
              selectedStatus={selectedStatus}
              onSelect={setSelectedStatus}
            />
          )}
          <ReminderNotice />
        </View>
      }
      emptyView={
        entries.length === 0 ? (
          <EmptyListView
            collectionName="actionEntries"
            icon="checkmark-done"
            message={t('actions.emptyDetail')}
          />
        ) : (
          <MessageView
            icon="funnel-outline"
            title={t('actions.noneWithStatus')}
            message={t('actions.noneWithStatusDetail')}
            action={{
              label: t('actions.showAll'),
              variant: 'tonal',
              onPress: () => setSelectedStatus(null),
            }}
          />
        )
      }
    />
  );
}
