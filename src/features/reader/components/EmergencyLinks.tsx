import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useOpenContent } from '@/hooks/useOpenContent';

/** Links to the emergencies that use an item, starting with those that list it first. */
export function EmergencyLinks({ itemId }: { itemId: string }): ReactNode {
  const t = useTranslator();
  const openContent = useOpenContent();
  const emergencies = useLibrary()
    .emergencies.filter(emergency => emergency.itemIds.includes(itemId))
    .sort((first, second) => first.itemIds.indexOf(itemId) - second.itemIds.indexOf(itemId));
  return (
    emergencies.length > 0 && (
      <View className="overflow-hidden rounded-card border border-danger-border bg-danger-fill px-4 pb-1.5 pt-2.5">
        <View className="flex-row items-center gap-1.5 pb-0.5">
          <Icon name="medkit" color="danger" size={16} />
          <Text weight="semibold" color="danger" className="flex-1">
            {t('reader.inEmergency')}
          </Text>
        </View>
        <ChipRow>
          {emergencies.map(({ id, shortTitle }) => (
            <Chip
              key={id}
              label={shortTitle}
              trailingIcon="chevron-forward"
              onPress={() => openContent(id)}
            />
          ))}
        </ChipRow>
      </View>
    )
  );
}
