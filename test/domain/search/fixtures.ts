import { loadSearchTables } from '@/content/loadSearchIndex';
import { createLibrary } from '@/domain/content/library';
import { NO_FILTERS } from '@/domain/search/filters';
import { createSearchIndex } from '@/domain/search/searchIndex';
import { searchLibrary } from '@/domain/search/searchLibrary';

export const tables = loadSearchTables();

const CHAPTERS = ['housing', 'work', 'health'].map(topic => ({ id: topic, topic }));

export function buildItem(id, fields = {}) {
  return {
    id,
    type: 'item',
    chapterId: 'housing',
    title: '',
    body: '',
    conditions: '',
    keywords: [],
    cost: 'free',
    evidence: 'strong',
    ...fields,
  };
}

export function buildScenario(id, fields = {}) {
  return {
    id,
    type: 'scenario',
    theme: 'health',
    title: '',
    intro: '',
    keywords: [],
    steps: [],
    itemIds: [],
    phoneNumbers: [],
    isEmergency: false,
    ...fields,
  };
}

export function buildEmergency(id, fields = {}) {
  return buildScenario(id, { isEmergency: true, warnings: [], ...fields });
}

/** Indexes `entries` among empty items, so that their words are as rare as in a real library. */
export function buildIndex(entries, language = 'en') {
  const fillerItems = Array.from({ length: 200 }, (_, index) =>
    buildItem(`filler-${index}`, {
      chapterId: 'health',
      title: '-'.repeat(30),
      body: '-'.repeat(100),
      cost: 'medium',
      evidence: 'experience',
    }),
  );
  const selectType = type => entries.filter(entry => entry.type === type);
  const content = {
    chapters: CHAPTERS,
    items: [...selectType('item'), ...fillerItems],
    scenarios: selectType('scenario'),
    articles: selectType('article'),
    terms: selectType('term'),
  };
  return createSearchIndex(createLibrary(content, language), tables);
}

export function searchIds(index, query, filters = {}) {
  return searchLibrary(index, query, { ...NO_FILTERS, ...filters }).map(result => result.entry.id);
}
