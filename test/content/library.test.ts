import { loadContent } from '@/content/loadContent';
import { getBlockText, parseMarkdown } from '@/domain/content/markdown';
import {
  getCommonEmergencies,
  getCommonScenarios,
  getFirstSteps,
} from '@/domain/content/suggestions';
import { LANGUAGES } from '@/domain/content/types';
import { library as englishLibrary } from '../fixtures/content';

const KINDS = ['chapters', 'items', 'scenarios', 'articles', 'terms'];

const getIds = entries => entries.map(entry => entry.id);

describe.each(LANGUAGES)('the %s library', language => {
  const library = loadContent(language);
  const entries = KINDS.flatMap(kind => library[kind]);
  const blocks = entries.flatMap(entry => parseMarkdown(entry.body ?? ''));

  test('has every chapter, item, scenario, article and term', () => {
    expect(KINDS.map(kind => library[kind].length)).toEqual([34, 669, 138, 9, 41]);
  });

  test('has the English ids in the English order', () => {
    expect(getIds(entries)).toEqual(getIds(KINDS.flatMap(kind => englishLibrary[kind])));
  });

  test('has no dangling id', () => {
    const referencedIds = [
      ...entries.flatMap(entry => [...(entry.itemIds ?? []), ...(entry.relatedIds ?? [])]),
      ...blocks.flatMap(block => block.spans).flatMap(span => span.contentId ?? []),
    ];

    expect(referencedIds.filter(id => !library.entriesById.has(id))).toEqual([]);
  });

  test('has no empty text field', () => {
    expect(getIds(entries.filter(entry => /[:[,]"\s*"/.test(JSON.stringify(entry))))).toEqual([]);
  });

  test('has only https links', () => {
    expect(
      entries
        .flatMap(entry => entry.links ?? [])
        .filter(link => new URL(link.url).protocol !== 'https:'),
    ).toEqual([]);
  });

  test('shows no Markdown syntax as text', () => {
    expect(blocks.map(getBlockText).filter(text => /\]\(|\*\*|^#|\n/.test(text))).toEqual([]);
  });

  test('starts every body with a paragraph', () => {
    expect(
      getIds(
        entries.filter(entry => entry.body && parseMarkdown(entry.body)[0].type !== 'paragraph'),
      ),
    ).toEqual([]);
  });

  test('has 30 emergencies, each with steps, warnings and a phone number', () => {
    const completeEmergencies = library.emergencies.filter(
      ({ steps, warnings, phoneNumbers }) =>
        steps.length >= 4 && warnings.length > 0 && phoneNumbers.length > 0,
    );

    expect([library.emergencies.length, completeEmergencies.length]).toEqual([30, 30]);
  });
});

test('at least 15 scenarios have a schedule', () => {
  expect(
    englishLibrary.scenarios.filter(scenario => scenario.schedule).length,
  ).toBeGreaterThanOrEqual(15);
});

test.each(['scenario-cardiac-arrest', 'scenario-infant-not-breathing'])('%s has the pacer', id => {
  expect(englishLibrary.entriesById.get(id).hasPacer).toBe(true);
});

test('the three first steps are free, take minutes and have strong evidence', () => {
  const expectedItem = {
    cost: 'free',
    evidence: 'strong',
    effort: expect.stringMatching(/minute/i),
  };

  expect(getFirstSteps(englishLibrary)).toMatchObject([expectedItem, expectedItem, expectedItem]);
});

test('every suggested scenario and emergency exists', () => {
  expect([
    getCommonScenarios(englishLibrary).length,
    getCommonEmergencies(englishLibrary).length,
  ]).toEqual([5, 6]);
});
