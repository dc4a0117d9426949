import type { ReactNode } from 'react';
import { Card, RowGroup } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StorageNotice } from '@/components/common/StorageNotice';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { ReadingPreferences } from '@/components/preferences/ReadingPreferences';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { ClearAllRow } from '../components/ClearAllRow';
import { ExportRow } from '../components/ExportRow';
import { ImportRow } from '../components/ImportRow';
import { VersionLabel } from '../components/VersionLabel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const t = useTranslator();
  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScrollBody>
        <Section title={t('settings.reading')}>
          <ReadingPreferences />
        </Section>
        <Section title={t('settings.records')}>
          <StorageNotice />
          <RowGroup>
            <ExportRow />
            <ImportRow />
            <ClearAllRow />
          </RowGroup>
          <Text variant="caption" color="tertiary" className="px-1">
            {t('settings.recordsNote')}
          </Text>
        </Section>
        <Section title={t('settings.about')}>
          <Card>
            <ListRow
              title={t('settings.aboutRow')}
              leading={<TintedIcon name="information-circle-outline" color="secondary" />}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </Section>
        <VersionLabel />
      </ScrollBody>
    </Screen>
  );
}
