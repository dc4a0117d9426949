import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MessageView } from '@/components/common/MessageView';
import { ScrollBody } from '@/components/common/Screen';
import { TextButton } from '@/components/common/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';

interface NoMatchesViewProps {
  isFiltered: boolean;
  onClearFilters: () => void;
  onClearQuery: () => void;
}

/** Stays at the top of the screen, where the keyboard does not cover it. */
export function NoMatchesView({
  isFiltered,
  onClearFilters,
  onClearQuery,
}: NoMatchesViewProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <MessageView
        icon="search-outline"
        title={t('search.noMatches')}
        message={t(isFiltered ? 'search.noFilteredMatchesDetail' : 'search.noMatchesDetail')}
        action={
          isFiltered
            ? { label: t('search.clearFilters'), onPress: onClearFilters }
            : { label: t('search.startOver'), onPress: onClearQuery }
        }
      />
      <View className="-mt-6 items-center">
        <TextButton
          label={t('search.seeEmergencies')}
          color="danger"
          onPress={() => navigation.navigate('Emergencies')}
        />
      </View>
    </ScrollBody>
  );
}
