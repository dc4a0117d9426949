import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppMark } from '@/components/common/AppMark';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsWide } from '@/hooks/useLayout';

/** In the order of the screens in MainTabs. */
const TABS = [
  { labelKey: 'tabs.home', icon: 'home' },
  { labelKey: 'tabs.chapters', icon: 'book' },
  { labelKey: 'tabs.scenarios', icon: 'compass' },
  { labelKey: 'tabs.myList', icon: 'checkmark-circle' },
] as const;

/** A bottom bar on phones and a navigation rail on tablets. Unlike the stock bar, it grows with the font step. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslator();
  const isWide = useIsWide();

  function selectTab(index: number): void {
    const route = state.routes[index];
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      className={clsx(
        'border-border bg-surface',
        isWide ? 'min-w-[88px] gap-3 border-r px-2' : 'flex-row border-t',
      )}
      style={isWide ? { paddingTop: insets.top } : { paddingBottom: insets.bottom }}
    >
      {isWide && (
        <View className="items-center pb-2 pt-4">
          <AppMark size={40} />
        </View>
      )}
      {TABS.map(({ labelKey, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'tertiary';
        return (
          <Pressable
            key={labelKey}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            className={clsx(
              'min-h-14 items-center justify-center gap-0.5 py-1.5 active:opacity-60',
              !isWide && 'min-w-[22%] shrink grow',
            )}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <Text
              variant="badge"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
