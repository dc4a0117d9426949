import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { getCommonEmergencies } from '@/domain/content/suggestions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { useOpenContent } from '@/hooks/useOpenContent';

/** A link to all emergencies, above tiles for the most common ones where they fit. */
export function EmergencyShortcuts(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const navigation = useAppNavigation();
  const openContent = useOpenContent();
  const isCompact = useIsCompact();
  return (
    <View className="rounded-card border border-danger-border bg-danger-fill">
      <ListRow
        title={t('emergency.title')}
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-full bg-emergency">
            <Icon name="medkit" color="on-emergency" />
          </View>
        }
        onPress={() => navigation.navigate('Emergencies')}
      >
        <Text variant="caption" color="danger" className="-mt-0.5">
          {t('emergency.subtitle')}
        </Text>
      </ListRow>
      <View className={clsx('flex-row flex-wrap gap-1.5 px-3 pb-3', isCompact && 'hidden')}>
        {getCommonEmergencies(library).map(({ id, shortTitle }) => (
          <Pressable
            key={id}
            role="button"
            onPress={() => openContent(id)}
            className="min-h-11 grow basis-2/5 justify-center rounded-control border border-danger-border bg-page px-2 py-1 active:opacity-60"
          >
            <Text variant="caption" weight="semibold" color="danger" className="text-center">
              {shortTitle}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
