import { ContentError } from './ContentError';
import type { Source, Sources } from './sourceSchemas';

const CONTENT_LINK_PATTERN = /\]\(app:\/\/item\/([^)]*)\)/g;

const getIds = (sources: Source<unknown>[]): string[] => sources.map(source => source.id);

/** Throws a ContentError if an id is duplicated, dangling, or not listed by exactly one chapter. */
export function checkReferences(sources: Sources): void {
  const { library, chapters, items, scenarios, emergencies, articles, terms } = sources;
  const collections = [...scenarios, ...emergencies, ...articles, ...terms];
  const entries = [...items, ...collections];
  const entryIds = getIds(entries);
  const itemIds = getIds(items);
  const errors: string[] = [];

  function checkValues(
    source: Source<unknown>,
    field: string,
    values: string[],
    knownValues: string[],
  ): void {
    for (const value of values.filter(candidate => !knownValues.includes(candidate))) {
      errors.push(`${source.filePath}: ${field} refers to unknown "${value}"`);
    }
  }

  entries.forEach((entry, index) => {
    if (entryIds.indexOf(entry.id) !== index) {
      errors.push(`${entry.filePath}: id "${entry.id}" is used by another file`);
    }
  });
  const listedItemIds = chapters.flatMap(chapter => chapter.itemIds);
  for (const item of items) {
    const listingCount = listedItemIds.filter(id => id === item.id).length;
    if (listingCount !== 1) {
      errors.push(`${item.filePath}: id is in chapters' itemIds ${listingCount} times, expected 1`);
    }
  }
  for (const source of [...chapters, ...collections]) {
    checkValues(source, 'itemIds', source.itemIds, itemIds);
  }
  for (const source of [...items, ...articles]) {
    for (const language of ['zh-Hans', 'en'] as const) {
      const linkedIds = [...source[language].body.matchAll(CONTENT_LINK_PATTERN)].map(
        match => match[1],
      );
      checkValues(source, `${language}.body`, linkedIds, entryIds);
    }
  }
  const phoneNumbers = library.phoneNumbers.map(phone => phone.number);
  for (const source of [...scenarios, ...emergencies]) {
    checkValues(source, 'phoneNumbers', source.phoneNumbers ?? [], phoneNumbers);
    if (source['zh-Hans'].steps?.length !== source.en.steps?.length) {
      errors.push(`${source.filePath}: en.steps and zh-Hans.steps differ in length`);
    }
  }
  for (const scenario of scenarios) {
    const scheduledIds = scenario.schedule?.offsets.map(offset => offset.itemId) ?? [];
    checkValues(scenario, 'schedule.offsets', scheduledIds, scenario.itemIds);
  }
  for (const emergency of emergencies) {
    checkValues(emergency, 'relatedIds', emergency.relatedIds, getIds(emergencies));
  }

  if (errors.length > 0) {
    throw new ContentError(errors);
  }
}
