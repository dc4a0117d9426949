import { useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { Button } from '@/components/common/Button';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';

export function ClearAllRow(): ReactNode {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.clearAll')}
        titleColor="danger"
        leading={<TintedIcon name="trash-outline" color="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ClearAllSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function ClearAllSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const store = useAppStore();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.clearAllWord');
  const isConfirmed = typedText.trim().toUpperCase() === word;

  function clearAllData(): void {
    onClose();
    // A visible toast can hold a deleted record for Undo.
    Toast.hide();
    store.clearAllData();
  }

  const footer = (
    <>
      <TextField
        label={t('settings.clearAllPrompt', { word })}
        autoCorrect={false}
        onChangeText={setTypedText}
      />
      <Button
        label={t('settings.clearAllConfirm')}
        variant="danger"
        isDisabled={!isConfirmed}
        onPress={clearAllData}
      />
    </>
  );
  return (
    <Sheet title={t('settings.clearAll')} footer={footer} onClose={onClose}>
      <Text color="secondary">{t('settings.clearAllMessage')}</Text>
    </Sheet>
  );
}
