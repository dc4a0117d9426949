import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, YAMLError } from 'yaml';
import { ValidationError, type Schema } from 'yup';
import { ContentError } from './ContentError';
import {
  articleSchema,
  chapterSchema,
  emergencySchema,
  itemSchema,
  librarySchema,
  overridesSchema,
  scenarioSchema,
  termSchema,
  type Source,
  type Sources,
} from './sourceSchemas';

/** Reads and validates every YAML file under `sourceDirectory`. Throws one ContentError for all of them. */
export function readSources(sourceDirectory: string): Sources {
  const errors: string[] = [];
  const relativePaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).sort();

  function readFile<Fields>(relativePath: string, schema: Schema<Fields>): Fields | undefined {
    const filePath = path.join(sourceDirectory, relativePath);
    try {
      return schema.validateSync(parse(readFileSync(filePath, 'utf8')), {
        strict: true,
        abortEarly: false,
      });
    } catch (error) {
      if (error instanceof ValidationError) {
        errors.push(...error.errors.map(message => `${filePath}: ${message}`));
      } else if (error instanceof YAMLError) {
        errors.push(`${filePath}: ${error.message}`);
      } else {
        throw error;
      }
    }
  }

  function readDirectory<Fields>(directoryName: string, schema: Schema<Fields>): Source<Fields>[] {
    return relativePaths
      .filter(
        relativePath =>
          relativePath.startsWith(directoryName + path.sep) && relativePath.endsWith('.yaml'),
      )
      .flatMap(relativePath => {
        const fields = readFile(relativePath, schema);
        const id = path.basename(relativePath, '.yaml');
        return fields
          ? [{ ...fields, id, filePath: path.join(sourceDirectory, relativePath) }]
          : [];
      });
  }

  const library = readFile('library.yaml', librarySchema);
  const traditionalOverrides = readFile('traditional-overrides.yaml', overridesSchema);
  const entries = {
    chapters: sortByOrder(readDirectory('chapters', chapterSchema)),
    items: readDirectory('items', itemSchema),
    scenarios: sortByOrder(readDirectory('scenarios', scenarioSchema)),
    emergencies: sortByOrder(readDirectory('emergencies', emergencySchema)),
    articles: sortByOrder(readDirectory('articles', articleSchema)),
    terms: sortByOrder(readDirectory('terms', termSchema)),
  };
  if (!library || !traditionalOverrides || errors.length > 0) {
    throw new ContentError(errors);
  }
  return { library, traditionalOverrides, ...entries };
}

function sortByOrder<Entry extends { order: number }>(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => first.order - second.order);
}
