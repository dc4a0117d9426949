import { useState, type ReactNode } from 'react';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsFavorite } from '@/hooks/useRecords';
import type { ColorName } from '@/theme/colors';
import { IconButton } from '../common/IconButton';
import { ToolbarButton } from '../common/ToolbarButton';
import { GroupPickerSheet } from './GroupPickerSheet';

interface FavoriteButtonProps {
  contentId: string;
  placement: 'topBar' | 'footer';
  color?: ColorName;
}

/** A bookmark that opens the group picker. */
export function FavoriteButton({ contentId, placement, color }: FavoriteButtonProps): ReactNode {
  const t = useTranslator();
  const isFavorite = useIsFavorite(contentId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const icon = isFavorite ? 'bookmark' : 'bookmark-outline';
  const label = t(isFavorite ? 'favorites.saved' : 'favorites.add');
  const openPicker = () => setIsPickerOpen(true);
  return (
    <>
      {placement === 'topBar' ? (
        <IconButton icon={icon} label={label} color={color} onPress={openPicker} />
      ) : (
        <ToolbarButton icon={icon} label={label} isSelected={isFavorite} onPress={openPicker} />
      )}
      {isPickerOpen && (
        <GroupPickerSheet contentId={contentId} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
