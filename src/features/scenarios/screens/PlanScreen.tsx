import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Calendar } from '@/components/common/Calendar';
import { Card, RowGroup } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Footer, Screen, ScrollBody } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Heading, Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { createPlan, getSchedule } from '@/domain/actions/plan';
import { useActionCommands } from '@/hooks/useActionCommands';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useListedItemIds } from '@/hooks/useRecords';
import { formatDate } from '@/i18n/dates';
import { PlanStepRow } from '../components/PlanStepRow';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const now = useCurrentTime();
  const { addItems } = useActionCommands();
  const listedIds = useListedItemIds();
  const [anchorDate, setAnchorDate] = useState<Date | null>(null);
  const [isPicking, setIsPicking] = useState(true);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);

  const schedule = getSchedule(library, route.params.scenarioId);
  const topBar = <TopBar isModal title={t('plan.title')} />;

  function selectDate(date: Date): void {
    const staleSteps = createPlan(schedule, date, now).filter(step => step.isStale);
    setExcludedIds(staleSteps.map(step => step.contentId));
    setAnchorDate(date);
    setIsPicking(false);
  }

  if (isPicking || !anchorDate) {
    return (
      <Screen>
        {topBar}
        <ScrollBody columnClassName="max-w-sheet px-4">
          <Heading variant="hero" className="pt-2">
            {schedule.anchorLabel}
          </Heading>
          <Text color="secondary" className="-mt-3">
            {t('plan.chooseDate')}
          </Text>
          <Calendar isPastAllowed selectedDate={anchorDate} today={now} onSelect={selectDate} />
        </ScrollBody>
      </Screen>
    );
  }

  const steps = createPlan(schedule, anchorDate, now);
  const selectedSteps = steps.filter(
    ({ contentId }) => !listedIds.includes(contentId) && !excludedIds.includes(contentId),
  );

  function toggleStep(contentId: string): void {
    setExcludedIds(ids =>
      ids.includes(contentId) ? ids.filter(id => id !== contentId) : [...ids, contentId],
    );
  }

  async function confirmPlan(): Promise<void> {
    setIsSaving(true);
    const isSaved = await addItems(selectedSteps);
    setIsSaving(false);
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      {topBar}
      <ScrollBody>
        <Card>
          <ListRow
            overline={schedule.anchorLabel}
            title={formatDate(anchorDate, 'dateAndWeekday', library.language)}
            leading={<TintedIcon name="calendar-outline" />}
            accessibilityHint={t('plan.changeDate')}
            onPress={() => setIsPicking(true)}
          />
        </Card>
        <Section title={t('plan.steps')}>
          <Notice icon="information-circle-outline" message={t('plan.suggestionNotice')} />
          <RowGroup>
            {steps.map(step => (
              <PlanStepRow
                key={step.contentId}
                step={step}
                now={now}
                isInList={listedIds.includes(step.contentId)}
                isChecked={selectedSteps.includes(step)}
                onToggle={() => toggleStep(step.contentId)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
      <Footer>
        <Button
          label={t('plan.confirm', { count: selectedSteps.length })}
          isDisabled={selectedSteps.length === 0}
          isBusy={isSaving}
          className="flex-1"
          onPress={confirmPlan}
        />
      </Footer>
    </Screen>
  );
}
