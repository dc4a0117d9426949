import type { Language } from '@/domain/content/types';
import { createSearchIndex, type SearchIndex } from '@/domain/search/searchIndex';
import { createSearchTables } from '@/domain/search/tables';
import type { SearchTables } from '@/domain/search/types';
import { loadContent } from './loadContent';

let activeIndex: SearchIndex | undefined;

export function loadSearchTables(): SearchTables {
  return createSearchTables(require('./searchTables.json'));
}

/** Returns the index of `language`. Only the most recently requested language stays in memory. */
export function loadSearchIndex(language: Language): SearchIndex {
  if (activeIndex?.library.language !== language) {
    activeIndex = createSearchIndex(loadContent(language), loadSearchTables());
  }
  return activeIndex;
}
