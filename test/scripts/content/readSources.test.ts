/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { checkReferences } from '../../../scripts/content/checkReferences';
import { readSources } from '../../../scripts/content/readSources';

const TEXT = {
  title: 'Title',
  body: 'Body',
  effort: 'Effort',
  conditions: 'Conditions',
  keywords: ['word'],
};
const ITEM = {
  cost: 'free',
  evidence: 'strong',
  region: 'general',
  updatedOn: '2027-01-02',
  links: [],
  'zh-Hans': TEXT,
  en: TEXT,
};
const CHAPTER = {
  order: 1,
  topic: 'housing',
  icon: 'key-outline',
  itemIds: ['lease'],
  'zh-Hans': { title: '租房' },
  en: { title: 'Renting' },
};

let sourceDirectory;

function writeSource(relativePath, text) {
  const filePath = path.join(sourceDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

const validateSources = () => checkReferences(readSources(sourceDirectory));

beforeEach(() => {
  sourceDirectory = mkdtempSync(path.join(tmpdir(), 'pocketwise-content-'));
  writeSource('library.yaml', stringify({ contentVersion: 1, phoneNumbers: [] }));
  writeSource('traditional-overrides.yaml', '[]');
  writeSource('chapters/chapter-renting.yaml', stringify(CHAPTER));
  writeSource('items/renting/lease.yaml', stringify(ITEM));
});

afterEach(() => rmSync(sourceDirectory, { recursive: true }));

test('a file with a byte-order mark and CRLF reads like a clean one', () => {
  writeSource('items/renting/lease.yaml', `\uFEFF${stringify(ITEM).replaceAll('\n', '\r\n')}`);

  expect(readSources(sourceDirectory).items).toMatchObject([{ id: 'lease', ...ITEM }]);
});

test.each([
  [{ cost: 'cheap' }, 'cost must be one of'],
  [{ en: { ...TEXT, title: '' } }, 'en.title is a required field'],
  [{ sensitive: true }, 'this has unknown fields: sensitive'],
  [
    { links: [{ url: 'http://example.org', label: { 'zh-Hans': '例', en: 'Example' } }] },
    'links[0].url must be an https URL',
  ],
  [{ en: { ...TEXT, body: '[Link](app://item/missing)' } }, 'en.body refers to unknown "missing"'],
])('invalid item %# is reported with its file and field', (fields, expectedMessage) => {
  writeSource('items/renting/lease.yaml', stringify({ ...ITEM, ...fields }));

  expect(validateSources).toThrow(`lease.yaml: ${expectedMessage}`);
});

test('a YAML syntax error is reported with its file and line', () => {
  writeSource('items/renting/lease.yaml', 'cost: free\ntitle: a: b\n');

  expect(validateSources).toThrow(/lease\.yaml: .* at line 2/);
});

test('an item that no chapter lists is reported', () => {
  writeSource('items/renting/unlisted.yaml', stringify(ITEM));

  expect(validateSources).toThrow("unlisted.yaml: id is in chapters' itemIds 0 times, expected 1");
});

test('an unknown icon is reported', () => {
  writeSource('chapters/chapter-renting.yaml', stringify({ ...CHAPTER, icon: 'door' }));

  expect(validateSources).toThrow('chapter-renting.yaml: icon "door" is not an Ionicons glyph');
});
