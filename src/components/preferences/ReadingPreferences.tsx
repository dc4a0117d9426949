import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { LANGUAGES } from '@/domain/content/types';
import { APPEARANCES, FONT_STEPS, type FontStep } from '@/domain/records/types';
import { useAppStore, useSelector } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { FONT_FAMILIES, type TextVariant } from '@/theme/typography';
import { RowGroup } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

const SAMPLE_VARIANTS: Record<FontStep, TextVariant> = {
  1: 'badge',
  2: 'row',
  3: 'reading',
  4: 'large',
  5: 'hero',
};

/** Language, text size and appearance. Each change applies at once. */
export function ReadingPreferences(): ReactNode {
  const t = useTranslator();
  const { updateSettings } = useAppStore();
  const settings = useSelector(state => state.settings);
  return (
    <RowGroup>
      <Preference label={t('settings.language')}>
        <SegmentedControl
          values={LANGUAGES}
          selectedValue={settings.language}
          getLabel={language => LANGUAGE_NAMES[language].native}
          getFontFamily={language => FONT_FAMILIES[language].semibold}
          onSelect={language => updateSettings({ language })}
        />
      </Preference>
      <Preference label={t('settings.textSize')}>
        <View role="radiogroup" className="flex-row gap-2">
          {FONT_STEPS.map(fontStep => {
            const isSelected = fontStep === settings.fontStep;
            return (
              <Pressable
                key={fontStep}
                role="radio"
                aria-label={t('settings.textSizeStep', { step: fontStep })}
                aria-checked={isSelected}
                onPress={() => updateSettings({ fontStep })}
                className={clsx(
                  'min-h-11 flex-1 items-center justify-center rounded-control active:opacity-60',
                  isSelected ? 'bg-primary' : 'bg-muted',
                )}
              >
                <Text
                  variant={SAMPLE_VARIANTS[fontStep]}
                  weight="semibold"
                  color={isSelected ? 'on-primary' : 'foreground'}
                >
                  A
                </Text>
              </Pressable>
            );
          })}
        </View>
      </Preference>
      <Preference label={t('settings.appearance')}>
        <SegmentedControl
          values={APPEARANCES}
          selectedValue={settings.appearance}
          getLabel={appearance => t(`settings.${appearance}`)}
          onSelect={appearance => updateSettings({ appearance })}
        />
      </Preference>
    </RowGroup>
  );
}

function Preference({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View className="gap-2 px-3.5 py-3">
      <Text weight="semibold">{label}</Text>
      {children}
    </View>
  );
}
