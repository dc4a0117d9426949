import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkReferences } from './checkReferences';
import { compileContent } from './compileContent';
import { compileSearchTables } from './compileSearchTables';
import { ContentError } from './ContentError';
import { convertToTraditional } from './convertToTraditional';
import { readSearchVocabulary } from './readSearchVocabulary';
import { readSources } from './readSources';

const SOURCE_DIRECTORY = 'content';
const OUTPUT_DIRECTORY = 'src/content';

function buildContent(): void {
  const sources = readSources(SOURCE_DIRECTORY);
  checkReferences(sources);
  const vocabulary = readSearchVocabulary(path.join(SOURCE_DIRECTORY, 'search-synonyms.yaml'));

  const english = compileContent(sources, 'en');
  const simplifiedJson = JSON.stringify(compileContent(sources, 'zh-Hans'));
  const jsonByFileName = {
    'zh-Hans.json': simplifiedJson,
    'zh-Hant.json': convertToTraditional(simplifiedJson, sources.traditionalOverrides),
    'en.json': JSON.stringify(english),
    'searchTables.json': JSON.stringify(compileSearchTables(simplifiedJson, vocabulary)),
  };

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, json] of Object.entries(jsonByFileName)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  }
  const { chapters, items, scenarios, articles, terms } = english;
  console.log(
    `Content: ${chapters.length} chapters, ${items.length} items, ${scenarios.length} scenarios, ` +
      `${articles.length} articles, ${terms.length} terms`,
  );
}

try {
  buildContent();
} catch (error) {
  if (!(error instanceof ContentError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
