import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { CARD_WIDTH, type Page } from '@/domain/share/pagination';
import { showErrorToast, showToast } from '@/hooks/showToast';
import { useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialog } from '@/hooks/useDialog';
import { useTranslator } from '@/hooks/useLanguage';

export interface ExportProgress {
  operation: 'saving' | 'sharing';
  /** The one-based number of the page being exported. */
  position: number;
}

interface ImageExport {
  /** Null while no export is running. */
  progress: ExportProgress | null;
  setPageView: (pageIndex: number, view: View | null) => void;
  saveImages: () => Promise<void>;
  shareImages: () => Promise<void>;
}

/** Captures `pages` one at a time, because the bitmap of a long image takes up to 35 MB. */
export function useImageExport(contentId: string, pages: Page[]): ImageExport {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const { imageCapture, photos, sharing, systemSettings } = useServices();
  const pageViews = useRef<(View | null)[]>([]);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const totalCount = pages.length;

  function setPageView(pageIndex: number, view: View | null): void {
    pageViews.current[pageIndex] = view;
  }

  async function capturePage(
    pageIndex: number,
    operation: ExportProgress['operation'],
  ): Promise<string> {
    const view = pageViews.current[pageIndex];
    if (!view) {
      throw new Error(`The view of pageIndex ${pageIndex} is not mounted`);
    }
    const position = pageIndex + 1;
    const size = { width: CARD_WIDTH, height: pages[pageIndex].height };
    const suffix = totalCount > 1 ? `-${position}-of-${totalCount}` : '';
    setProgress({ operation, position });
    return imageCapture.captureView(view, size, `pocketwise-${contentId}${suffix}.png`);
  }

  async function saveImages(): Promise<void> {
    let savedCount = 0;
    try {
      for (const pageIndex of pages.keys()) {
        const uri = await capturePage(pageIndex, 'saving');
        if ((await photos.saveImage(uri)) === 'denied') {
          showPermissionDialog();
          return;
        }
        savedCount++;
      }
      showToast({
        icon: 'checkmark-circle-outline',
        message: t('share.saved', { count: totalCount }),
      });
    } catch {
      showErrorToast(
        savedCount > 0
          ? t('share.saveIncomplete', { savedCount, totalCount })
          : t('share.saveFailed'),
      );
    } finally {
      setProgress(null);
    }
  }

  /** Leaving the composer before the share sheet opens cancels without a message. */
  async function shareImages(): Promise<void> {
    try {
      const uris: string[] = [];
      for (const pageIndex of pages.keys()) {
        uris.push(await capturePage(pageIndex, 'sharing'));
      }
      if (navigation.isFocused() && (await sharing.shareFiles(uris, 'image/png')) === 'shared') {
        showToast({
          icon: 'checkmark-circle-outline',
          message: t('share.shared', { count: totalCount }),
        });
      }
    } catch {
      if (navigation.isFocused()) {
        showErrorToast(t('share.shareFailed'));
      }
    } finally {
      setProgress(null);
    }
  }

  async function showPermissionDialog(): Promise<void> {
    const choice = await showDialog({
      icon: 'images-outline',
      color: 'warning',
      title: t('share.photosDenied'),
      message: t('share.photosDeniedDetail'),
      choices: [{ value: 'settings', label: t('common.openSettings') }],
    });
    if (choice) {
      await systemSettings.openAppSettings();
    }
  }

  return { progress, setPageView, saveImages, shareImages };
}
