import { findAction } from '../actions/queries';
import { getItems, isEmergency, splitStep, type Library } from '../content/library';
import { getBlockText, getLeadText, parseMarkdown } from '../content/markdown';
import type {
  AdviceItem,
  Article,
  ContentEntry,
  EmergencyScenario,
  OrdinaryScenario,
} from '../content/types';
import { createProgressBlock, type ProgressRecords } from './progress';
import type { CardBlock, SectionBlock, StepBlock } from './types';

const MAX_ITEM_SOURCE_COUNT = 3;

export function canIncludeProgress(
  entry: ContentEntry,
): entry is AdviceItem | Article | OrdinaryScenario {
  return entry.type !== 'term' && !isEmergency(entry);
}

/** Returns the body of the card of `entry`. It holds nothing personal if `records` is null. */
export function createCardBlocks(
  library: Library,
  entry: ContentEntry,
  records: ProgressRecords | null,
): CardBlock[] {
  return [
    ...(records && canIncludeProgress(entry) ? [createProgressBlock(entry, records)] : []),
    ...createEntryBlocks(library, entry, records),
    ...createSourceBlocks(library, entry),
  ];
}

function createEntryBlocks(
  library: Library,
  entry: ContentEntry,
  records: ProgressRecords | null,
): CardBlock[] {
  switch (entry.type) {
    case 'item':
      return createItemBlocks(entry);
    case 'article':
      return convertMarkdown(entry.body);
    case 'term':
      return [{ type: 'lead', text: entry.definition }];
    case 'scenario':
      return entry.isEmergency
        ? createEmergencyBlocks(entry)
        : createScenarioBlocks(library, entry, records);
  }
}

function createItemBlocks({ body, cost, effort, evidence, conditions }: AdviceItem): CardBlock[] {
  const [leadBlock, ...bodyBlocks] = convertMarkdown(body);
  return [
    leadBlock,
    { type: 'facts', cost, effort, evidence },
    ...bodyBlocks,
    ...createSection('conditions', [{ type: 'paragraph', text: conditions }]),
  ];
}

function createEmergencyBlocks({ intro, steps, warnings }: EmergencyScenario): CardBlock[] {
  const warningBlocks = warnings.map((text): CardBlock => ({ type: 'warning', text }));
  return [
    { type: 'lead', text: intro },
    ...steps.map(convertStep),
    ...createSection('warnings', warningBlocks),
  ];
}

function createScenarioBlocks(
  library: Library,
  { intro, phoneNumbers, steps, itemIds }: OrdinaryScenario,
  records: ProgressRecords | null,
): CardBlock[] {
  const phoneBlocks: CardBlock[] =
    phoneNumbers.length > 0 ? [{ type: 'phoneNumbers', phoneNumbers }] : [];
  const itemBlocks = getItems(library, itemIds).map(
    ({ id, title, body, cost, evidence }, index): StepBlock => ({
      type: 'step',
      header: {
        position: index + 1,
        title,
        ratings: { cost, evidence },
        status: records ? findAction(records.actionEntries, id)?.status : undefined,
      },
      // Steps summarize the items, so the takeaways would repeat them.
      text: steps.length > 0 ? '' : getLeadText(body),
    }),
  );
  return [
    ...phoneBlocks,
    { type: 'lead', text: intro },
    ...createSection('steps', steps.map(convertStep)),
    ...createSection('items', itemBlocks),
  ];
}

/** An entry without links of its own cites the first source of each of its items. */
function createSourceBlocks(library: Library, entry: ContentEntry): CardBlock[] {
  if (entry.links.length > 0) {
    return [{ type: 'sources', names: entry.links.map(link => link.label), omittedCount: 0 }];
  }
  const items = entry.type === 'item' ? [] : getItems(library, entry.itemIds);
  const allNames = [...new Set(items.flatMap(item => item.links[0]?.label ?? []))];
  const names = allNames.slice(0, MAX_ITEM_SOURCE_COUNT);
  const omittedCount = allNames.length - names.length;
  return names.length > 0 ? [{ type: 'sources', names, omittedCount }] : [];
}

function createSection(name: SectionBlock['name'], blocks: CardBlock[]): CardBlock[] {
  return blocks.length > 0 ? [{ type: 'section', name }, ...blocks] : [];
}

function convertStep(step: string, index: number): StepBlock {
  const { command, detail } = splitStep(step);
  return { type: 'step', header: { position: index + 1, title: command }, text: detail };
}

function convertMarkdown(markdown: string): CardBlock[] {
  return parseMarkdown(markdown).map((block, index) => {
    const text = getBlockText(block);
    return block.type === 'listItem'
      ? { type: 'listItem', marker: block.marker, text }
      : { type: index === 0 ? 'lead' : block.type, text };
  });
}
