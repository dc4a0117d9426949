import { getEntryTopic, getItems, type Library } from '../content/library';
import type { AdviceItem, ContentEntry, Cost, Evidence, TopicKey } from '../content/types';

/** An empty list accepts every entry. */
export interface SearchFilters {
  topics: TopicKey[];
  costs: Cost[];
  evidenceLevels: Evidence[];
}

export const NO_FILTERS: SearchFilters = { topics: [], costs: [], evidenceLevels: [] };

export function hasFilters({ topics, costs, evidenceLevels }: SearchFilters): boolean {
  return topics.length + costs.length + evidenceLevels.length > 0;
}

/** Combines the filters with AND across kinds and OR within a kind. */
export function passesFilters(
  library: Library,
  entry: ContentEntry,
  { topics, costs, evidenceLevels }: SearchFilters,
): boolean {
  if (!isAccepted(topics, getEntryTopic(library, entry))) {
    return false;
  }
  return (
    costs.length + evidenceLevels.length === 0 ||
    getRatedItems(library, entry).some(
      item => isAccepted(costs, item.cost) && isAccepted(evidenceLevels, item.evidence),
    )
  );
}

/** Returns the items whose cost and evidence stand for the entry's. */
function getRatedItems(library: Library, entry: ContentEntry): AdviceItem[] {
  switch (entry.type) {
    case 'item':
      return [entry];
    case 'scenario':
      return getItems(library, entry.itemIds);
    default:
      return [];
  }
}

function isAccepted<Value>(selectedValues: Value[], value: Value): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}
