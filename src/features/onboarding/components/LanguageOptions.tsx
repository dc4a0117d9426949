import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CheckMark } from '@/components/common/CheckMark';
import { Text } from '@/components/common/Text';
import { LANGUAGES } from '@/domain/content/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { FONT_FAMILIES } from '@/theme/typography';

export function LanguageOptions(): ReactNode {
  const { updateSettings } = useAppStore();
  const activeLanguage = useLanguage();
  return (
    <View role="radiogroup" className="gap-3">
      {LANGUAGES.map(language => {
        const isActive = language === activeLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-label={LANGUAGE_NAMES[language].native}
            aria-checked={isActive}
            accessibilityLanguage={language}
            onPress={() => updateSettings({ language })}
            className={clsx(
              'flex-row items-center gap-3 rounded-card border px-4 py-3 active:opacity-70',
              isActive ? 'border-primary bg-tint' : 'border-border bg-surface',
            )}
          >
            <View className="flex-1 gap-0.5">
              <Text variant="heading" style={{ fontFamily: FONT_FAMILIES[language].semibold }}>
                {LANGUAGE_NAMES[language].native}
              </Text>
              <Text variant="caption" color="tertiary">
                {LANGUAGE_NAMES[language].foreign}
              </Text>
            </View>
            <CheckMark isChecked={isActive} />
          </Pressable>
        );
      })}
    </View>
  );
}
