import { getEntryTitle } from '../content/library';
import type { ContentEntry } from '../content/types';

/** Returns the entry's title, then its Chinese title if the entry is in English. */
export function getTitles(entry: ContentEntry): string[] {
  return [getEntryTitle(entry), ...(entry.searchAliases?.slice(0, 1) ?? [])];
}

/** Returns the words that readers are expected to type for the entry. */
export function getKeywords(entry: ContentEntry): string[] {
  return entry.keywords.concat(
    entry.type === 'term' ? entry.aliases : [],
    entry.searchAliases?.slice(1) ?? [],
  );
}

/** Returns the entry's running text with one block on each line. The first line is its summary. */
export function getBodyText(entry: ContentEntry): string {
  switch (entry.type) {
    case 'item':
      return `${stripMarkdown(entry.body)}\n${entry.conditions}`;
    case 'article':
      return stripMarkdown(entry.body);
    case 'term':
      return entry.definition;
    case 'scenario':
      return [entry.intro, ...entry.steps, ...(entry.isEmergency ? entry.warnings : [])].join('\n');
  }
}

/** Removes links and block markers. `parseMarkdown` is too slow to run on the whole library. */
function stripMarkdown(markdown: string): string {
  return markdown.replace(/\[|\]\([^)]*\)|^(?:##|-|\d+\.) /gm, '');
}
