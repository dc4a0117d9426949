import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ThemedInput } from '@/components/common/TextField';
import { useGoBack } from '@/hooks/useDetailPane';
import { useTranslator } from '@/hooks/useLanguage';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

/** The screen's top bar. It has no `maxLength`, because truncation would interrupt IME composition. */
export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const t = useTranslator();
  const goBack = useGoBack();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View className="-ml-2.5 flex-row items-center gap-0.5">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <View
        className={clsx(
          'flex-1 flex-row items-center rounded-card border bg-surface pl-3.5',
          isFocused ? 'border-primary' : 'border-border',
        )}
      >
        <Icon name="search" color="tertiary" />
        <ThemedInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.fieldLabel')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          className="min-h-12 min-w-0 flex-1 px-2 py-2"
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clearQuery')}
            color="tertiary"
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}
