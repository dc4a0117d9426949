import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { loadContent } from '@/content/loadContent';
import { getVisibleActions } from '@/domain/actions/queries';
import { parseDeepLink } from '@/domain/deepLinks';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import type { StackRoutes } from '@/hooks/useAppNavigation';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import type { AppState } from '@/store/createAppStore';

/**
 * Opens deep links and notification presses above Home. A link that arrives before `container`
 * is ready stays pending; the returned function opens it.
 */
export function useDeepLinks(container: NavigationContainerRef<StackRoutes>): () => void {
  const store = useAppStore();
  const { links } = useServices();
  const pendingUrl = useRef<string | null>(null);

  const openPendingLink = useCallback(() => {
    if (pendingUrl.current !== null && container.isReady()) {
      const routes = [
        { name: 'Tabs' },
        ...resolveRoutes(pendingUrl.current, store.state.getState()),
      ];
      pendingUrl.current = null;
      container.reset({ index: routes.length - 1, routes });
    }
  }, [container, store]);

  const receiveUrl = useCallback(
    (url: string) => {
      pendingUrl.current = url;
      openPendingLink();
    },
    [openPendingLink],
  );

  useIncomingUrl(receiveUrl);
  useEffect(() => {
    links.getInitialUrl().then(url => url && receiveUrl(url));
  }, [links, receiveUrl]);

  return openPendingLink;
}

/** Returns the route of `url`, or none if the URL or its id is unknown. */
function resolveRoutes(
  url: string,
  { settings, records }: AppState,
): { name: keyof StackRoutes; params?: { contentId: string } }[] {
  const link = parseDeepLink(url);
  const library = loadContent(settings.language);
  switch (link?.type) {
    case 'emergency':
      return [{ name: 'Emergencies' }];
    case 'item':
      return library.entriesById.has(link.id)
        ? [{ name: 'Content', params: { contentId: link.id } }]
        : [];
    case 'action': {
      const entry = getVisibleActions(records.actionEntries, library).find(
        ({ id }) => id === link.id,
      );
      return entry ? [{ name: 'ActionEditor', params: { contentId: entry.contentId } }] : [];
    }
    default:
      return [];
  }
}
