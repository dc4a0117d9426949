import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { useTranslator } from '@/hooks/useLanguage';
import { useTokens } from '@/hooks/useTokens';
import { SHARE_SCHEME_NAMES, SHARE_SCHEMES, type ShareSchemeName } from '@/theme/shareSchemes';

interface SchemePickerProps {
  selectedName: ShareSchemeName;
  isDisabled: boolean;
  onSelect: (name: ShareSchemeName) => void;
}

export function SchemePicker({ selectedName, isDisabled, onSelect }: SchemePickerProps): ReactNode {
  const t = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('share.scheme')} className="flex-row flex-wrap">
      {SHARE_SCHEME_NAMES.map(name => {
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`share.${name}`)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(name)}
            className={clsx(
              'grow items-center gap-0.5 px-1 active:opacity-60',
              isDisabled && 'opacity-40',
            )}
          >
            <View
              className={clsx(
                'rounded-full border-2 p-0.5',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
            >
              <Swatch name={name} />
            </View>
            <Text variant="caption" weight="semibold" color={isSelected ? 'primary' : 'secondary'}>
              {t(`share.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function Swatch({ name }: { name: ShareSchemeName }): ReactNode {
  const colors = SHARE_SCHEMES[name][useTokens().colorScheme];
  return (
    <View className="h-10 w-10 overflow-hidden rounded-full border border-border">
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 40 40">
        <Rect width="40" height="40" fill={colors.headerStart} />
        <Path d="M0 28C12 20 22 30 40 18V40H0Z" fill={colors.artworkFront} />
      </Svg>
    </View>
  );
}
