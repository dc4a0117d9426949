import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '@/theme/colors';
import { MAX_WIDTHS, MOTION_DURATION_MS } from '@/theme/metrics';
import { SectionTitle } from './Section';
import { Text } from './Text';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

export interface ListSection<Row> {
  key: string;
  title?: string;
  titleColor?: ColorName;
  caption?: string;
  rows: Row[];
}

interface GroupedListProps<Row> {
  sections: ListSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  /** `joined` rows share one bordered card per section. `separate` rows draw their own cards. */
  rowStyle?: 'joined' | 'separate';
  /** Slides rows to their new positions when one is moved or removed. */
  isAnimated?: boolean;
  header?: ReactElement;
  emptyView?: ReactElement;
}

/** A section's title has a `rowIndex` of null. */
interface Cell<Row> {
  key: string;
  section: ListSection<Row>;
  rowIndex: number | null;
}

/** A virtualized list of titled sections that fills the rest of its screen. */
export function GroupedList<Row>({
  sections,
  getRowKey,
  renderRow,
  rowStyle = 'joined',
  isAnimated = false,
  header,
  emptyView,
}: GroupedListProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const cells = sections.flatMap((section): Cell<Row>[] => [
    ...(section.title ? [{ key: `section:${section.key}`, section, rowIndex: null }] : []),
    ...section.rows.map((row, rowIndex) => ({ key: getRowKey(row), section, rowIndex })),
  ]);

  function renderCell({ section, rowIndex }: Cell<Row>): ReactElement {
    const { title = '', titleColor, caption, rows } = section;
    if (rowIndex === null) {
      return (
        <View className={rowStyle === 'joined' ? 'pt-5' : 'pt-3'}>
          <SectionTitle
            title={title}
            color={titleColor}
            trailing={
              caption && (
                <Text variant="caption" color="tertiary">
                  {caption}
                </Text>
              )
            }
          />
        </View>
      );
    }
    const joinedClassName = clsx(
      'overflow-hidden border-x border-b border-border bg-surface',
      rowIndex === 0 && 'rounded-t-card border-t',
      rowIndex === rows.length - 1 && 'rounded-b-card',
    );
    return (
      <View className={rowStyle === 'joined' ? joinedClassName : 'pb-2'}>
        {renderRow(rows[rowIndex])}
      </View>
    );
  }

  return (
    <Animated.FlatList
      data={cells}
      renderItem={({ item }) => renderCell(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={<View style={{ height: insets.bottom + 24 }} />}
      initialNumToRender={14}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      itemLayoutAnimation={isAnimated ? ROW_TRANSITION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS.reading,
    paddingHorizontal: 16,
  },
});
