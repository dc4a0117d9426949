import { showErrorToast, showToast } from './showToast';
import { useServices } from './useAppContext';
import { useDialog } from './useDialog';
import { useTranslator } from './useLanguage';

export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns a function that opens a URL in the system browser after a disclaimer. */
export function useExternalLink(): (url: string) => Promise<void> {
  const t = useTranslator();
  const showDialog = useDialog();
  const { links, network } = useServices();

  return async url => {
    if (await network.isOffline()) {
      showToast({ icon: 'cloud-offline-outline', message: t('reader.offline') });
      return;
    }
    const isConfirmed = await showDialog({
      icon: 'open-outline',
      color: 'primary',
      title: t('reader.linkTitle', { host: getHostName(url) }),
      message: t('reader.linkDisclaimer'),
      choices: [{ value: true, label: t('reader.openLink') }],
    });
    if (isConfirmed) {
      await links.openUrl(url).catch(() => showErrorToast(t('reader.linkFailed')));
    }
  };
}
