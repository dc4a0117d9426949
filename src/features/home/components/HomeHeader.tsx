import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { TabTitle } from '@/components/common/TabTitle';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/dates';

export function HomeHeader({ now }: { now: Date }): ReactNode {
  const t = useTranslator();
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <View className="gap-2.5">
      <TabTitle overline={formatDate(now, 'shortDayAndWeekday', language)} title={t('home.title')}>
        <Pressable
          role="button"
          aria-label={t('home.emergency')}
          onPress={() => navigation.navigate('Emergencies')}
          className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-emergency px-3.5 active:opacity-80"
        >
          <Icon name="medkit" color="on-emergency" size={17} />
          <Text weight="semibold" color="on-emergency" className="shrink">
            {t('home.emergency')}
          </Text>
        </Pressable>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          isBordered
          onPress={() => navigation.navigate('Settings')}
        />
      </TabTitle>
      <Pressable
        role="button"
        aria-label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
        className="min-h-12 flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 py-2 active:opacity-60"
      >
        <Icon name="search" color="tertiary" />
        <Text color="tertiary" className="flex-1">
          {t('home.searchPrompt')}
        </Text>
      </Pressable>
    </View>
  );
}
