import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '@/components/actions/ActionRow';
import { AddableItemRow } from '@/components/actions/AddableItemRow';
import { ReminderNotice } from '@/components/actions/ReminderNotice';
import { Card, RowGroup } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { getDueActions } from '@/domain/actions/queries';
import { getFirstSteps } from '@/domain/content/suggestions';
import type { AdviceItem } from '@/domain/content/types';
import type { ActionEntry } from '@/domain/records/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsUnreadable, useVisibleActions } from '@/hooks/useRecords';

const DUE_ACTION_COUNT = 3;

/** The next three due actions, or three suggestions while the list is empty. */
export function NextSteps({ now }: { now: Date }): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const navigation = useAppNavigation();
  const entries = useVisibleActions();
  const dueEntries = getDueActions(entries).slice(0, DUE_ACTION_COUNT);
  const firstSteps = getFirstSteps(library);
  const isSuggesting = useIsSuggesting(entries, firstSteps);

  if (useIsUnreadable('actionEntries')) {
    return null;
  }
  if (isSuggesting) {
    return (
      <Section title={t('home.firstSteps')}>
        <RowGroup>
          {firstSteps.map(item => (
            <AddableItemRow key={item.id} item={item} now={now} />
          ))}
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('home.nextSteps')}
      trailing={
        <TextButton
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'MyList', params: { segment: 'actions' } })
          }
        />
      }
    >
      {dueEntries.length > 0 ? (
        <RowGroup>
          {dueEntries.map(entry => (
            <ActionRow key={entry.id} entry={entry} now={now} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <ListRow
            title={t('home.nothingDue')}
            subtitle={t('home.nothingDueDetail')}
            leading={<TintedIcon name="checkmark-done" />}
            onPress={() => navigation.navigate('Tabs', { screen: 'Scenarios' })}
          />
        </Card>
      )}
      <ReminderNotice itemIds={dueEntries.map(entry => entry.contentId)} />
    </Section>
  );
}

/** Stays true until Home loses focus, so that adding one suggestion does not remove the other two. */
function useIsSuggesting(entries: ActionEntry[], suggestions: AdviceItem[]): boolean {
  const isListEmpty = entries.length === 0;
  const hasOnlySuggestions = entries.every(entry =>
    suggestions.some(item => item.id === entry.contentId),
  );
  const isFocused = useIsFocused();
  const [wasSuggesting, setWasSuggesting] = useState(isListEmpty);
  const isSuggesting = isListEmpty || (wasSuggesting && isFocused && hasOnlySuggestions);
  if (isSuggesting !== wasSuggesting) {
    setWasSuggesting(isSuggesting);
  }
  return isSuggesting;
}
