/** @jest-environment node */
import { loadContent } from '@/content/loadContent';
import { createWidgetSync } from '@/store/syncWidgets';
import { FakeWidgetFile } from '../fakes/FakeWidgetFile';
import { buildAction, buildRecords, ITEM_ID, NOW } from '../fixtures/records';
import { findNodes } from './support/parseSource';
import { ANDROID_MAIN, findCaptures, readText } from './support/projectFiles';

let snapshot;

beforeAll(async () => {
  const widgetFile = new FakeWidgetFile();
  const records = buildRecords({
    actionEntries: [buildAction()],
    recentViews: [{ contentId: ITEM_ID, viewedAt: NOW }],
  });
  await createWidgetSync(widgetFile).syncWidgets(records, loadContent('en'), new Date(NOW));
  snapshot = widgetFile.readSnapshot();
});

/** Widgets open `url`, so they do not need `id`. */
function getExpectedKeys(object) {
  return Object.keys(object)
    .filter(key => key !== 'id')
    .sort();
}

function getKotlinKeys(...functionNames) {
  const source = readText(`${ANDROID_MAIN}/java/app/pocketwise/widgets/WidgetSnapshot.kt`);
  const regex = `fun (${functionNames.join('|')})\\(`;
  return findNodes('kotlin', source, { kind: 'function_declaration', regex })
    .flatMap(node => findCaptures(node.text(), /json\.\w+\("(\w+)"\)/g))
    .sort();
}

function getSwiftKeys(structName, propertyPattern = /let (\w+):/g) {
  const source = readText('ios/PocketwiseWidgets/WidgetSnapshot.swift');
  const regex = `^struct ${structName}: Decodable`;
  return findNodes('swift', source, { kind: 'class_declaration', regex })
    .flatMap(node => findCaptures(node.text(), propertyPattern))
    .sort();
}

test('both decoders read the top-level keys of the snapshot', () => {
  expect(getKotlinKeys('decodeSnapshot')).toEqual(getExpectedKeys(snapshot));
  expect(getSwiftKeys('WidgetSnapshot')).toEqual(getExpectedKeys(snapshot));
});

test('both decoders read the keys of the labels', () => {
  expect(getKotlinKeys('decodeLabels')).toEqual(getExpectedKeys(snapshot.labels));
  expect(getSwiftKeys('WidgetLabels')).toEqual(getExpectedKeys(snapshot.labels));
});

test('both decoders read the keys of a daily pick', () => {
  const expectedKeys = getExpectedKeys(snapshot.dailyPicks[0]);

  expect(getKotlinKeys('decodeDailyPick', 'decodeEntry')).toEqual(expectedKeys);
  expect(getSwiftKeys('WidgetEntry')).toEqual(expectedKeys);
});

test.each(['nextStep', 'recentView'])('both decoders read the keys of %s', key => {
  const expectedKeys = getExpectedKeys(snapshot[key]);

  expect(getKotlinKeys('decodeEntry')).toEqual(expectedKeys);
  expect(getSwiftKeys('WidgetEntry')).toEqual(['date', ...expectedKeys]);
});

test('the Swift decoder declares the keys that can be null or absent as optional', () => {
  const optionalPattern = /let (\w+): \w+\?/g;

  expect(getSwiftKeys('WidgetSnapshot', optionalPattern)).toEqual(['nextStep', 'recentView']);
  expect(getSwiftKeys('WidgetEntry', optionalPattern)).toContain('date');
});
