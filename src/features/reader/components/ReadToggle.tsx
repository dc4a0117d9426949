import type { ReactNode } from 'react';
import { ToolbarButton } from '@/components/common/ToolbarButton';
import { toggleReadMark } from '@/domain/reading';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsRead } from '@/hooks/useRecords';

export function ReadToggle({ contentId }: { contentId: string }): ReactNode {
  const t = useTranslator();
  const { updateRecords } = useAppStore();
  const isRead = useIsRead(contentId);
  return (
    <ToolbarButton
      icon={isRead ? 'checkmark-done-circle' : 'checkmark-done'}
      label={t(isRead ? 'content.read' : 'reader.markRead')}
      isSelected={isRead}
      onPress={() => updateRecords(toggleReadMark(contentId))}
    />
  );
}
