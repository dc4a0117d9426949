import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '@/components/common/AppMark';
import { Card } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { Heading, Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { LinkList } from '@/components/content/EntrySources';
import { useTranslator } from '@/hooks/useLanguage';
import { VersionLabel } from '../components/VersionLabel';

const SECTIONS = [
  { key: 'disclaimer', icon: 'alert-circle-outline', color: 'orange' },
  { key: 'region', icon: 'location-outline', color: 'amber' },
  { key: 'method', icon: 'create-outline', color: 'violet' },
  { key: 'privacy', icon: 'lock-closed-outline', color: 'primary' },
  { key: 'credit', icon: 'library-outline', color: 'blue' },
] as const;

export function AboutScreen(): ReactNode {
  const t = useTranslator();
  const links = [
    { label: t('about.referenceLink'), url: 'https://github.com/eternity4719/HowToLiveBetter' },
    { label: t('about.datasetLink'), url: 'https://github.com/sin0317/htlb-dataset' },
    { label: t('about.licenseLink'), url: 'https://creativecommons.org/licenses/by/4.0/' },
  ];
  return (
    <Screen>
      <TopBar title={t('settings.about')} />
      <ScrollBody>
        <View className="items-center gap-1 py-2">
          <AppMark size={72} />
          <Heading variant="hero" className="pt-2">
            {t('common.appName')}
          </Heading>
          <VersionLabel />
        </View>
        <View className="gap-2.5">
          {SECTIONS.map(({ key, icon, color }) => (
            <Card key={key} className="gap-2 p-3.5">
              <View className="flex-row items-center gap-2.5">
                <TintedIcon name={icon} color={color} size={34} />
                <Heading className="flex-1">{t(`about.${key}Title`)}</Heading>
              </View>
              <Text color="secondary">{t(`about.${key}Body`)}</Text>
            </Card>
          ))}
          <LinkList links={links} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
