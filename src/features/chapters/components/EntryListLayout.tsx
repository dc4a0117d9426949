import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { GroupedList } from '@/components/common/GroupedList';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { TopBar } from '@/components/common/TopBar';
import type { ContentEntry } from '@/domain/content/types';

interface EntryListLayoutProps<Entry> {
  title: string;
  entries: Entry[];
  renderRow: (entry: Entry) => ReactNode;
}

/** A screen that lists entries as cards. Its children are drawn above the list. */
export function EntryListLayout<Entry extends ContentEntry>({
  title,
  entries,
  renderRow,
  children,
}: PropsWithChildren<EntryListLayoutProps<Entry>>): ReactNode {
  return (
    <Screen>
      <TopBar title={title}>
        <SearchButton />
      </TopBar>
      {children && <View className="px-4 pb-2.5">{children}</View>}
      <GroupedList
        rowStyle="separate"
        sections={[{ key: 'entries', rows: entries }]}
        getRowKey={entry => entry.id}
        renderRow={entry => <Card>{renderRow(entry)}</Card>}
      />
    </Screen>
  );
}
