import type { AdviceItem, PhoneNumber } from '../content/types';
import type { ActionStatus } from '../records/types';

/** An action's status, or the reading state of an entry that has no action. */
export type ProgressStatus = ActionStatus | 'read' | 'unread' | 'unlisted';

interface TextBlock {
  type: 'lead' | 'paragraph' | 'heading' | 'warning';
  text: string;
}

export interface ListItemBlock {
  type: 'listItem';
  /** Empty in the continuation of a split block. */
  marker: string;
  text: string;
}

/** A heading whose text is an interface string. */
export interface SectionBlock {
  type: 'section';
  name: 'conditions' | 'steps' | 'items' | 'warnings';
}

/** One of a scenario's numbered steps or items. */
export interface StepBlock {
  type: 'step';
  /** Null in the continuation of a split block. */
  header: StepHeader | null;
  text: string;
}

export interface StepHeader {
  position: number;
  title: string;
  ratings?: Pick<AdviceItem, 'cost' | 'evidence'>;
  status?: ActionStatus;
}

export interface FactsBlock extends Pick<AdviceItem, 'cost' | 'effort' | 'evidence'> {
  type: 'facts';
}

interface PhoneNumbersBlock {
  type: 'phoneNumbers';
  phoneNumbers: PhoneNumber[];
}

export interface ItemCounts {
  doneCount: number;
  totalCount: number;
}

export interface ProgressBlock {
  type: 'progress';
  status?: ProgressStatus;
  noteExcerpt?: string;
  itemCounts?: ItemCounts;
}

export interface SourcesBlock {
  type: 'sources';
  names: string[];
  omittedCount: number;
}

/** The unit of measurement and pagination in a card's body. */
export type CardBlock =
  | TextBlock
  | ListItemBlock
  | SectionBlock
  | StepBlock
  | FactsBlock
  | PhoneNumbersBlock
  | ProgressBlock
  | SourcesBlock;
