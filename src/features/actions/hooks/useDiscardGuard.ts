import { usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDetailPane } from '@/hooks/useDetailPane';
import { useDialog } from '@/hooks/useDialog';
import { useTranslator } from '@/hooks/useLanguage';

/** Asks before the screen, or its detail pane, closes with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const showDialog = useDialog();

  async function confirmLeave(): Promise<boolean> {
    if (!hasUnsavedChanges) {
      return true;
    }
    const choice = await showDialog({
      icon: 'create-outline',
      color: 'warning',
      title: t('actions.discardTitle'),
      message: t('actions.discardMessage'),
      choices: [{ value: 'discard', label: t('actions.discard'), isDestructive: true }],
      dismissLabel: t('actions.keepEditing'),
    });
    return choice === 'discard';
  }

  useImperativeHandle(useDetailPane()?.leaveGuard, () => confirmLeave);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
}
