import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { array, boolean, number, object, string, type InferType, type ObjectShape } from 'yup';
import {
  COSTS,
  EMERGENCY_GROUPS,
  EVIDENCE_LEVELS,
  REGIONS,
  TOPICS,
  type IconName,
} from '@/domain/content/types';

export type SourceLanguage = 'zh-Hans' | 'en';

const text = string().required();
const textList = array(text).required().min(1);
const order = number().required().integer().min(1);
const topic = text.oneOf(TOPICS);
const icon = string<IconName>()
  .required()
  .test('glyph', '${path} "${value}" is not an Ionicons glyph', name => name in glyphMap);

function defineObject<Shape extends ObjectShape>(shape: Shape) {
  return object(shape).required().noUnknown('${path} has unknown fields: ${unknown}');
}

/** Returns the `zh-Hans` and `en` fields of a source file, both with the given shape. */
function defineTranslations<Shape extends ObjectShape>(shape: Shape) {
  return { 'zh-Hans': defineObject(shape), en: defineObject(shape) };
}

const label = defineObject({ 'zh-Hans': text, en: text });
const links = array(
  defineObject({ url: text.matches(/^https:\/\/\S+$/, '${path} must be an https URL'), label }),
);
const steps = array(defineObject({ command: text, detail: text }));

/** Fields of the entries that collect items: scenarios, articles and terms. */
const collectionFields = { order, itemIds: textList, links, isSensitive: boolean() };

export const librarySchema = defineObject({
  contentVersion: order,
  phoneNumbers: array(defineObject({ number: text, label })).required(),
});

export const overridesSchema = array(defineObject({ from: text, to: text })).required();

export const chapterSchema = defineObject({
  order,
  topic,
  icon,
  itemIds: textList,
  ...defineTranslations({ title: text }),
});

export const itemSchema = defineObject({
  cost: text.oneOf(COSTS),
  evidence: text.oneOf(EVIDENCE_LEVELS),
  region: text.oneOf(REGIONS),
  updatedOn: text.matches(/^\d{4}-\d{2}-\d{2}$/, '${path} must be a YYYY-MM-DD date'),
  links: links.required().max(3),
  isSensitive: boolean(),
  ...defineTranslations({
    title: text,
    body: text,
    effort: text,
    conditions: text,
    keywords: textList,
  }),
});

export const scenarioSchema = defineObject({
  ...collectionFields,
  theme: topic,
  icon,
  phoneNumbers: array(text),
  schedule: defineObject({
    anchorLabel: label,
    offsets: array(defineObject({ itemId: text, offsetDays: number().required().integer() }))
      .required()
      .min(1),
  }).optional(),
  ...defineTranslations({ title: text, intro: text, steps, keywords: textList }),
});

export const emergencySchema = defineObject({
  ...collectionFields,
  theme: topic,
  icon,
  emergencyGroup: text.oneOf(EMERGENCY_GROUPS),
  phoneNumbers: textList,
  relatedIds: array(text).required(),
  hasPacer: boolean(),
  ...defineTranslations({
    title: text,
    shortTitle: text,
    intro: text,
    steps: steps.required().min(4).max(8),
    warnings: textList,
    keywords: textList,
  }),
});

export const articleSchema = defineObject({
  ...collectionFields,
  topic,
  icon,
  ...defineTranslations({ title: text, body: text, keywords: textList }),
});

export const termSchema = defineObject({
  ...collectionFields,
  ...defineTranslations({ term: text, definition: text, aliases: textList, keywords: textList }),
});

/** A validated source file. `id` is its file name without the extension. */
export type Source<Fields> = Fields & { id: string; filePath: string };
export type ChapterSource = Source<InferType<typeof chapterSchema>>;
export type ItemSource = Source<InferType<typeof itemSchema>>;
export type ScenarioSource = Source<InferType<typeof scenarioSchema>>;
export type EmergencySource = Source<InferType<typeof emergencySchema>>;
export type ArticleSource = Source<InferType<typeof articleSchema>>;
export type TermSource = Source<InferType<typeof termSchema>>;
export type CollectionSource = ScenarioSource | EmergencySource | ArticleSource | TermSource;
export type TraditionalOverrides = InferType<typeof overridesSchema>;

export interface Sources {
  library: InferType<typeof librarySchema>;
  traditionalOverrides: TraditionalOverrides;
  chapters: ChapterSource[];
  items: ItemSource[];
  scenarios: ScenarioSource[];
  emergencies: EmergencySource[];
  articles: ArticleSource[];
  terms: TermSource[];
}
