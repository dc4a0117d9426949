import { useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useGoBack } from '@/hooks/useDetailPane';
import { useTranslator } from '@/hooks/useLanguage';
import { useActionForItem } from '@/hooks/useRecords';
import { ActionForm } from '../components/ActionForm';

/** Edits the action of the item `contentId`. It closes once the action is saved or deleted. */
export function ActionEditorScreen({ contentId }: { contentId: string }): ReactNode {
  const t = useTranslator();
  const goBack = useGoBack();
  const { deleteAction } = useActionCommands();
  const entry = useActionForItem(contentId);
  const [isSaved, setIsSaved] = useState(false);
  const isFinished = isSaved || !entry;

  // Closing in an effect lets the form release its discard guard first.
  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [goBack, isFinished]);

  return (
    <Screen>
      <TopBar isModal title={t('actions.editorTitle')}>
        {entry && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            color="danger"
            onPress={() => deleteAction(entry)}
          />
        )}
      </TopBar>
      {entry && <ActionForm entry={entry} isSaved={isSaved} onSaved={() => setIsSaved(true)} />}
    </Screen>
  );
}
