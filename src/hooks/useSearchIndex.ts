import { useEffect } from 'react';
import { loadSearchIndex } from '@/content/loadSearchIndex';
import type { SearchIndex } from '@/domain/search/searchIndex';
import { useLanguage } from './useLanguage';

/** Long enough for the first screen to be drawn before indexing blocks the JavaScript thread. */
const PRELOAD_DELAY_MS = 500;

/** Returns the active language's index, and builds it if it has not been preloaded. */
export function useSearchIndex(): SearchIndex {
  return loadSearchIndex(useLanguage());
}

/** Builds the index shortly after the caller mounts, and again after a language switch. */
export function useSearchIndexPreload(): void {
  const language = useLanguage();
  useEffect(() => {
    const timeoutId = setTimeout(() => loadSearchIndex(language), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [language]);
}
