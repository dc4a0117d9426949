import { readFileSync } from 'node:fs';
import { parse, YAMLError } from 'yaml';
import { array, object, string, ValidationError } from 'yup';
import { splitTokens } from '@/domain/search/text';
import { MAX_WORD_LENGTH } from '@/domain/search/words';
import { ContentError } from './ContentError';

/** A query that contains one of `queryWords` also finds each of `synonyms`. */
export interface SynonymRule {
  queryWords: string[];
  synonyms: string[];
}

export interface SearchVocabulary {
  stopWords: string[];
  personWords: string[];
  synonymRules: SynonymRule[];
}

const linesSchema = array(
  string()
    .required()
    .test('words', `\${path} needs 1 to ${MAX_WORD_LENGTH} tokens in each word`, line =>
      line.split('=>').flatMap(splitWords).every(hasValidLength),
    ),
).required();

const vocabularySchema = object({
  stopWords: linesSchema,
  personWords: linesSchema,
  synonyms: linesSchema,
})
  .required()
  .noUnknown();

export function readSearchVocabulary(filePath: string): SearchVocabulary {
  try {
    const source = vocabularySchema.validateSync(parse(readFileSync(filePath, 'utf8')), {
      strict: true,
    });
    return {
      stopWords: source.stopWords.flatMap(splitWords),
      personWords: source.personWords.flatMap(splitWords),
      synonymRules: source.synonyms.map(parseSynonymRule),
    };
  } catch (error) {
    if (error instanceof ValidationError || error instanceof YAMLError) {
      throw new ContentError([`${filePath}: ${error.message}`]);
    }
    throw error;
  }
}

function parseSynonymRule(line: string): SynonymRule {
  const [queryWords, synonyms = queryWords] = line.split('=>').map(splitWords);
  return { queryWords, synonyms };
}

function splitWords(list: string): string[] {
  return list.split(',').map(word => word.trim());
}

function hasValidLength(word: string): boolean {
  const tokenCount = splitTokens(word.toLowerCase()).length;
  return tokenCount >= 1 && tokenCount <= MAX_WORD_LENGTH;
}
