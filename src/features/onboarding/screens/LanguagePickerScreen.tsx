import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '@/components/common/AppMark';
import { Button } from '@/components/common/Button';
import { GradientFill } from '@/components/common/GradientFill';
import { Icon } from '@/components/common/Icon';
import { Footer, Screen, ScrollBody } from '@/components/common/Screen';
import { StorageNotice } from '@/components/common/StorageNotice';
import { Heading, Text } from '@/components/common/Text';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useTokens } from '@/hooks/useTokens';
import { LanguageOptions } from '../components/LanguageOptions';

const FEATURES = [
  { icon: 'cloud-offline-outline', labelKey: 'onboarding.offline' },
  { icon: 'person-outline', labelKey: 'onboarding.noAccount' },
  { icon: 'lock-closed-outline', labelKey: 'onboarding.onDevice' },
] as const;

export function LanguagePickerScreen(): ReactNode {
  const t = useTranslator();
  const { colors } = useTokens();
  const { updateSettings } = useAppStore();
  return (
    <Screen isPage>
      <View className="absolute inset-x-0 top-0 h-1/2">
        <GradientFill
          startColor={colors['primary-fill']}
          endColor={colors.page}
          direction="vertical"
        />
      </View>
      <ScrollBody
        columnClassName="max-w-sheet px-6"
        contentContainerClassName="grow justify-center pt-6"
      >
        <AppMark size={76} />
        <View className="gap-2 py-2">
          <Heading variant="display">{t('common.appName')}</Heading>
          <Text variant="reading" color="secondary">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <StorageNotice />
        <LanguageOptions />
        <View className="flex-row flex-wrap justify-around gap-3 pt-3">
          {FEATURES.map(({ icon, labelKey }) => (
            <View key={icon} className="items-center gap-1">
              <Icon name={icon} color="primary" size={22} />
              <Text variant="caption" color="secondary">
                {t(labelKey)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollBody>
      <Footer>
        <Button
          label={t('onboarding.continue')}
          className="flex-1"
          onPress={() => updateSettings({ onboarded: true })}
        />
      </Footer>
    </Screen>
  );
}
