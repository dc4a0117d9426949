import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { loadContent } from '@/content/loadContent';
import { loadSearchTables } from '@/content/loadSearchIndex';
import { LANGUAGES } from '@/domain/content/types';
import { createSearchIndex } from '@/domain/search/searchIndex';
import { searchLibrary } from '@/domain/search/searchLibrary';
import { formatReport, queryFileSchema, type Outcome } from './report';

const RESULT_COUNT = 10;

function runQueries(filePath: string): Outcome[] {
  const queries = queryFileSchema.validateSync(JSON.parse(readFileSync(filePath, 'utf8')));
  const tables = loadSearchTables();
  const indexesByLanguage = Object.fromEntries(
    LANGUAGES.map(language => [language, createSearchIndex(loadContent(language), tables)]),
  );
  return queries.map(labelledQuery => ({
    ...labelledQuery,
    resultIds: searchLibrary(indexesByLanguage[labelledQuery.language], labelledQuery.query)
      .slice(0, RESULT_COUNT)
      .map(result => result.entry.id),
  }));
}

const { values, positionals } = parseArgs({
  options: { json: { type: 'boolean' } },
  allowPositionals: true,
});
if (positionals.length === 1) {
  const outcomes = runQueries(positionals[0]);
  console.log(
    values.json
      ? JSON.stringify(outcomes.map(outcome => outcome.resultIds))
      : formatReport(outcomes),
  );
} else {
  console.error('Usage: npm run -s search:eval -- FILE [--json]');
  process.exitCode = 2;
}
