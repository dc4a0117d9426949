import type {
  AdviceItem,
  Article,
  Chapter,
  ContentFile,
  EmergencyScenario,
  GlossaryTerm,
  OrdinaryScenario,
  Region,
} from '@/domain/content/types';
import { createTermPattern, linkTerms } from './linkTerms';
import type {
  ArticleSource,
  ChapterSource,
  CollectionSource,
  EmergencySource,
  ItemSource,
  ScenarioSource,
  SourceLanguage,
  Sources,
  TermSource,
} from './sourceSchemas';

/** Builds the content file of one authored language from sources that passed `checkReferences`. */
export function compileContent(sources: Sources, language: SourceLanguage): ContentFile {
  const itemsById = new Map(sources.items.map(item => [item.id, item]));
  const getItems = (itemIds: string[]): ItemSource[] =>
    itemIds.flatMap(id => itemsById.get(id) ?? []);
  const termPatterns = sources.terms.map(term =>
    createTermPattern(term.id, term[language].aliases),
  );

  function compileCommonFields(source: ItemSource | CollectionSource) {
    const chinese = source['zh-Hans'];
    const chineseTitle = 'term' in chinese ? chinese.term : chinese.title;
    return {
      id: source.id,
      keywords: source[language].keywords,
      searchAliases: language === 'en' ? [chineseTitle, ...chinese.keywords] : undefined,
      links: (source.links ?? []).map(({ url, label }) => ({ url, label: label[language] })),
      isSensitive: source.isSensitive ?? false,
    };
  }

  /** A collection is mainland if it has phone numbers or a mainland item. Its date is the oldest item's. */
  function compileCollectionFields(source: CollectionSource) {
    const items = getItems(source.itemIds);
    const isMainland = 'phoneNumbers' in source || items.some(item => item.region === 'mainland');
    const region: Region = isMainland ? 'mainland' : 'general';
    const [updatedOn] = items.map(item => item.updatedOn).sort();
    return { ...compileCommonFields(source), itemIds: source.itemIds, region, updatedOn };
  }

  function compileScenarioFields(source: ScenarioSource | EmergencySource) {
    const { title, intro, steps = [] } = source[language];
    return {
      ...compileCollectionFields(source),
      type: 'scenario' as const,
      theme: source.theme,
      icon: source.icon,
      order: source.order,
      title,
      intro: intro.trim(),
      steps: steps.map(step => `${step.command.trim()}\n${step.detail.trim()}`),
      phoneNumbers: (source.phoneNumbers ?? [])
        .flatMap(number => sources.library.phoneNumbers.filter(phone => phone.number === number))
        .map(({ number, label }) => ({ number, label: label[language] })),
    };
  }

  function compileChapter(source: ChapterSource): Chapter {
    const { id, order, topic, icon, itemIds } = source;
    return { id, order, topic, icon, itemIds, title: source[language].title };
  }

  function compileItem(source: ItemSource, chapterId: string): AdviceItem {
    const { cost, evidence, region, updatedOn } = source;
    const { title, body, effort, conditions } = source[language];
    return {
      ...compileCommonFields(source),
      type: 'item',
      chapterId,
      title,
      body: linkTerms(body.trim(), termPatterns),
      effort,
      cost,
      evidence,
      conditions: conditions.trim(),
      region,
      updatedOn,
    };
  }

  function compileScenario(source: ScenarioSource): OrdinaryScenario {
    const { schedule } = source;
    return {
      ...compileScenarioFields(source),
      isEmergency: false,
      schedule: schedule && {
        anchorLabel: schedule.anchorLabel[language],
        offsets: schedule.offsets,
      },
    };
  }

  function compileEmergency(source: EmergencySource): EmergencyScenario {
    const { emergencyGroup, relatedIds, hasPacer = false } = source;
    const { shortTitle, warnings } = source[language];
    return {
      ...compileScenarioFields(source),
      isEmergency: true,
      emergencyGroup,
      relatedIds,
      hasPacer,
      shortTitle,
      warnings,
    };
  }

  function compileArticle(source: ArticleSource): Article {
    const { title, body } = source[language];
    return {
      ...compileCollectionFields(source),
      type: 'article',
      topic: source.topic,
      icon: source.icon,
      title,
      body: linkTerms(body.trim(), termPatterns),
    };
  }

  function compileTerm(source: TermSource): GlossaryTerm {
    const { term, definition, aliases } = source[language];
    return {
      ...compileCollectionFields(source),
      type: 'term',
      term,
      definition: definition.trim(),
      aliases,
    };
  }

  return {
    contentVersion: sources.library.contentVersion,
    chapters: sources.chapters.map(compileChapter),
    items: sources.chapters.flatMap(chapter =>
      getItems(chapter.itemIds).map(item => compileItem(item, chapter.id)),
    ),
    scenarios: [
      ...sources.emergencies.map(compileEmergency),
      ...sources.scenarios.map(compileScenario),
    ],
    articles: sources.articles.map(compileArticle),
    terms: sources.terms.map(compileTerm),
  };
}
