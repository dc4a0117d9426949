import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import type { ActionEntry } from '@/domain/records/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useGoBack } from '@/hooks/useDetailPane';
import { useDialog } from '@/hooks/useDialog';
import { useTranslator } from '@/hooks/useLanguage';
import { useActionForItem } from '@/hooks/useRecords';
import { ActionForm } from '../components/ActionForm';

/** Edits the action of the item `contentId`. It closes once the action is saved or deleted. */
export function ActionEditorScreen({ contentId }: { contentId: string }): ReactNode {
  const t = useTranslator();
  const showDialog = useDialog();
  const goBack = useGoBack();
  const { deleteAction } = useActionCommands();
  const entry = useActionForItem(contentId);
  const [isSaved, setIsSaved] = useState(false);
  const isFinished = useIsFocused() && (isSaved || !entry);

  // An earlier toast's Undo could remove the action while it is being edited.
  useEffect(() => Toast.hide(), []);

  // Closing in an effect lets the form release its discard guard first.
  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [goBack, isFinished]);

  async function confirmDeletion(action: ActionEntry): Promise<void> {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      color: 'danger',
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage'),
      choices: [{ value: true, label: t('actions.deleteConfirm'), isDestructive: true }],
    });
    if (isConfirmed) {
      await deleteAction(action);
    }
  }

  return (
    <Screen>
      <TopBar isModal title={t('actions.editorTitle')}>
        {entry && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            color="danger"
            onPress={() => confirmDeletion(entry)}
          />
        )}
      </TopBar>
      {entry && <ActionForm entry={entry} isSaved={isSaved} onSaved={() => setIsSaved(true)} />}
    </Screen>
  );
}
