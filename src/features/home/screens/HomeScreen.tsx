import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StorageNotice } from '@/components/common/StorageNotice';
import { ScenarioRow } from '@/components/content/ScenarioRow';
import { getCommonScenarios } from '@/domain/content/suggestions';
import { getDailyPick } from '@/domain/dailyPick';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsWide } from '@/hooks/useLayout';
import { ContinueReadingCard } from '../components/ContinueReadingCard';
import { DailyPickCard } from '../components/DailyPickCard';
import { HomeHeader } from '../components/HomeHeader';
import { NextSteps } from '../components/NextSteps';
import { TopicGrid } from '../components/TopicGrid';

export function HomeScreen(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const now = useCurrentTime();
  const isWide = useIsWide();
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen>
      <ScrollBody columnClassName="max-w-wide px-4">
        <HomeHeader now={now} />
        <StorageNotice />
        <View className={isWide ? 'flex-row gap-5' : '-mt-1 gap-3'}>
          <View className={columnClassName}>
            <DailyPickCard item={getDailyPick(library, now)} />
            <ContinueReadingCard />
            <NextSteps now={now} />
          </View>
          <View className={columnClassName}>
            <Section title={t('home.topics')}>
              <TopicGrid />
            </Section>
            <Section title={t('home.commonSituations')}>
              <RowGroup>
                {getCommonScenarios(library).map(scenario => (
                  <ScenarioRow key={scenario.id} scenario={scenario} />
                ))}
              </RowGroup>
            </Section>
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}
