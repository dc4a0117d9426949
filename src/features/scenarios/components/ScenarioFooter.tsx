import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Screen';
import { ToolbarButton } from '@/components/common/ToolbarButton';
import type { OrdinaryScenario } from '@/domain/content/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { useListedItemIds } from '@/hooks/useRecords';

/** Adds a scenario's remaining items. A plan is the main button, because it cannot date items that are already added. */
export function ScenarioFooter({ scenario }: { scenario: OrdinaryScenario }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { addItems } = useActionCommands();
  const listedIds = useListedItemIds();
  const remainingIds = scenario.itemIds.filter(itemId => !listedIds.includes(itemId));
  const count = remainingIds.length;
  const addRemaining = () => addItems(remainingIds.map(contentId => ({ contentId })));

  if (count === 0) {
    return (
      <Footer>
        <Button
          label={t('scenarios.allAdded')}
          icon="checkmark"
          variant="tonal"
          className="flex-1"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'MyList', params: { segment: 'actions' } },
              { pop: true },
            )
          }
        />
      </Footer>
    );
  }
  if (scenario.schedule?.offsets.some(offset => remainingIds.includes(offset.itemId))) {
    return (
      <Footer>
        <ToolbarButton
          icon="add-circle-outline"
          label={t('scenarios.addAllShort')}
          onPress={addRemaining}
        />
        <Button
          label={t('plan.title')}
          icon="calendar-outline"
          className="flex-1"
          onPress={() => navigation.navigate('Plan', { scenarioId: scenario.id })}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        label={t(
          count === scenario.itemIds.length ? 'scenarios.addAll' : 'scenarios.addRemaining',
          { count },
        )}
        icon="add"
        className="flex-1"
        onPress={addRemaining}
      />
    </Footer>
  );
}
