import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

export const LANGUAGES = ['zh-Hans', 'zh-Hant', 'en'] as const;
export const TOPICS = [
  'safety',
  'health',
  'time',
  'money',
  'work',
  'housing',
  'family',
  'law',
] as const;
export const COSTS = ['free', 'low', 'medium', 'high'] as const;
export const EVIDENCE_LEVELS = ['strong', 'moderate', 'limited', 'experience'] as const;
export const REGIONS = ['mainland', 'general'] as const;
export const EMERGENCY_GROUPS = ['illness', 'injury', 'child', 'hazard'] as const;
export const CONTENT_TYPES = ['item', 'article', 'scenario', 'term'] as const;

export type Language = (typeof LANGUAGES)[number];
export type TopicKey = (typeof TOPICS)[number];
export type Cost = (typeof COSTS)[number];
export type Evidence = (typeof EVIDENCE_LEVELS)[number];
export type Region = (typeof REGIONS)[number];
type EmergencyGroup = (typeof EMERGENCY_GROUPS)[number];
export type ContentType = (typeof CONTENT_TYPES)[number];
export type IconName = IoniconsIconName;

export interface SourceLink {
  label: string;
  url: string;
}

export interface PhoneNumber {
  number: string;
  label: string;
}

export interface Chapter {
  id: string;
  order: number;
  topic: TopicKey;
  icon: IconName;
  title: string;
  itemIds: string[];
}

/** Fields that items, scenarios, articles and terms have in common. */
interface EntryBase {
  id: string;
  region: Region;
  /** Date of the entry's facts, as YYYY-MM-DD. */
  updatedOn: string;
  links: SourceLink[];
  keywords: string[];
  /** The Simplified Chinese title and keywords. Present in the English file only. */
  searchAliases?: string[];
  /** True if the title must not appear in notifications or personal widgets. */
  isSensitive: boolean;
}

export interface AdviceItem extends EntryBase {
  type: 'item';
  chapterId: string;
  title: string;
  /** Markdown. The first paragraph is the takeaway. */
  body: string;
  effort: string;
  cost: Cost;
  evidence: Evidence;
  conditions: string;
}

interface ScheduleOffset {
  itemId: string;
  /** Calendar days from the anchor date; negative values precede it. */
  offsetDays: number;
}

export interface Schedule {
  anchorLabel: string;
  offsets: ScheduleOffset[];
}

interface ScenarioBase extends EntryBase {
  type: 'scenario';
  title: string;
  theme: TopicKey;
  icon: IconName;
  order: number;
  intro: string;
  itemIds: string[];
  /** Each step is a command and its detail, separated by a line feed. */
  steps: string[];
  phoneNumbers: PhoneNumber[];
}

export interface OrdinaryScenario extends ScenarioBase {
  isEmergency: false;
  schedule?: Schedule;
}

export interface EmergencyScenario extends ScenarioBase {
  isEmergency: true;
  shortTitle: string;
  emergencyGroup: EmergencyGroup;
  relatedIds: string[];
  hasPacer: boolean;
  warnings: string[];
}

export type Scenario = OrdinaryScenario | EmergencyScenario;

export interface Article extends EntryBase {
  type: 'article';
  title: string;
  topic: TopicKey;
  icon: IconName;
  /** Markdown. */
  body: string;
  itemIds: string[];
}

export interface GlossaryTerm extends EntryBase {
  type: 'term';
  term: string;
  definition: string;
  aliases: string[];
  itemIds: string[];
}

export type ContentEntry = AdviceItem | Scenario | Article | GlossaryTerm;

/** The generated JSON file of one language. */
export interface ContentFile {
  contentVersion: number;
  chapters: Chapter[];
  items: AdviceItem[];
  scenarios: Scenario[];
  articles: Article[];
  terms: GlossaryTerm[];
}
