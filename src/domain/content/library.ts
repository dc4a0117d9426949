import type {
  AdviceItem,
  Chapter,
  ContentEntry,
  ContentFile,
  EmergencyScenario,
  IconName,
  Language,
  OrdinaryScenario,
  Scenario,
  TopicKey,
} from './types';

/** The content file of one language with its lookup tables. */
export interface Library extends ContentFile {
  language: Language;
  entriesById: ReadonlyMap<string, ContentEntry>;
  chaptersById: ReadonlyMap<string, Chapter>;
  emergencies: EmergencyScenario[];
  ordinaryScenarios: OrdinaryScenario[];
  /** Ids of the items that at least one emergency links. */
  emergencyItemIds: ReadonlySet<string>;
}

export function createLibrary(content: ContentFile, language: Language): Library {
  const entries = [...content.items, ...content.scenarios, ...content.articles, ...content.terms];
  const emergencies = content.scenarios.filter(scenario => scenario.isEmergency);
  return {
    ...content,
    language,
    entriesById: new Map(entries.map(entry => [entry.id, entry])),
    chaptersById: new Map(content.chapters.map(chapter => [chapter.id, chapter])),
    emergencies,
    ordinaryScenarios: content.scenarios.filter(scenario => !scenario.isEmergency),
    emergencyItemIds: new Set(emergencies.flatMap(emergency => emergency.itemIds)),
  };
}

export function findItem(library: Library, contentId: string): AdviceItem | undefined {
  const entry = library.entriesById.get(contentId);
  return entry?.type === 'item' ? entry : undefined;
}

export function getItems(library: Library, itemIds: string[]): AdviceItem[] {
  return itemIds.flatMap(itemId => findItem(library, itemId) ?? []);
}

export function getChapter(library: Library, chapterId: string): Chapter {
  const chapter = library.chaptersById.get(chapterId);
  if (!chapter) {
    throw new Error(`chapterId "${chapterId}" is not in the library`);
  }
  return chapter;
}

export function getEntry(library: Library, contentId: string): ContentEntry {
  const entry = library.entriesById.get(contentId);
  if (!entry) {
    throw new Error(`contentId "${contentId}" is not in the library`);
  }
  return entry;
}

/** Returns the theme's ordinary scenarios, then its emergencies. */
export function getScenariosByTheme(library: Library, theme: TopicKey): Scenario[] {
  return [...library.ordinaryScenarios, ...library.emergencies].filter(
    scenario => scenario.theme === theme,
  );
}

export function isEmergency(entry: ContentEntry): entry is EmergencyScenario {
  return entry.type === 'scenario' && entry.isEmergency;
}

export function getEntryTitle(entry: ContentEntry): string {
  return entry.type === 'term' ? entry.term : entry.title;
}

export function getTitleById(library: Library, contentId: string): string {
  return getEntryTitle(getEntry(library, contentId));
}

/** Returns the title for a notification or a widget, which someone else may see. */
export function getPublicTitle(entry: ContentEntry, neutralTitle: string): string {
  return entry.isSensitive ? neutralTitle : getEntryTitle(entry);
}

/** A term has the topic of its first item. */
export function getEntryTopic(library: Library, entry: ContentEntry): TopicKey {
  switch (entry.type) {
    case 'item':
      return getChapter(library, entry.chapterId).topic;
    case 'scenario':
      return entry.theme;
    case 'article':
      return entry.topic;
    case 'term':
      return getEntryTopic(library, getEntry(library, entry.itemIds[0]));
  }
}

export function getEntryIcon(library: Library, entry: ContentEntry): IconName {
  switch (entry.type) {
    case 'item':
      return getChapter(library, entry.chapterId).icon;
    case 'term':
      return 'text-outline';
    default:
      return entry.icon;
  }
}

export function splitStep(step: string): { command: string; detail: string } {
  const [command, ...detailLines] = step.split('\n');
  return { command, detail: detailLines.join('\n') };
}
