import { array, boolean, object, string, type InferType } from 'yup';
import { LANGUAGES } from '@/domain/content/types';

const MAX_RANK = 5;
const MAX_URGENT_RANK = 3;

const labelledQuerySchema = object({
  query: string().defined(),
  language: string().required().oneOf(LANGUAGES),
  kind: string().default('unlabelled'),
  isUrgent: boolean().default(false),
  /** Empty for an off-topic query, which succeeds only if it has no results. */
  expectedIds: array(string().required()).default([]),
});

export const queryFileSchema = array(labelledQuerySchema).required();

export interface Outcome extends InferType<typeof labelledQuerySchema> {
  resultIds: string[];
}

/** Returns the success rate of each kind and overall, followed by the queries that missed. */
export function formatReport(outcomes: Outcome[]): string {
  const onTopic = outcomes.filter(outcome => outcome.expectedIds.length > 0);
  const offTopic = outcomes.filter(outcome => outcome.expectedIds.length === 0);
  const urgent = onTopic.filter(outcome => outcome.isUrgent);
  const kinds = [...new Set(onTopic.map(outcome => outcome.kind))];
  const misses = outcomes.filter(
    outcome => !isSuccess(outcome, outcome.isUrgent ? MAX_URGENT_RANK : MAX_RANK),
  );
  return [
    ...kinds.flatMap(kind =>
      formatRate(
        kind,
        onTopic.filter(outcome => outcome.kind === kind),
      ),
    ),
    ...formatRate(`overall, top ${MAX_RANK}`, onTopic),
    ...formatRate(`urgent, top ${MAX_URGENT_RANK}`, urgent, MAX_URGENT_RANK),
    ...formatRate('off-topic, no results', offTopic),
    ...misses.map(formatMiss),
  ].join('\n');
}

function isSuccess({ expectedIds, resultIds }: Outcome, maxRank: number): boolean {
  return expectedIds.length === 0
    ? resultIds.length === 0
    : resultIds.slice(0, maxRank).some(id => expectedIds.includes(id));
}

/** Returns one line, or none if `outcomes` is empty. */
function formatRate(label: string, outcomes: Outcome[], maxRank = MAX_RANK): string[] {
  const successCount = outcomes.filter(outcome => isSuccess(outcome, maxRank)).length;
  const percentage = ((100 * successCount) / outcomes.length).toFixed(1);
  const line = `${label.padEnd(24)}${percentage.padStart(5)}%  ${successCount}/${outcomes.length}`;
  return outcomes.length > 0 ? [line] : [];
}

function formatMiss({ query, kind, language, resultIds }: Outcome): string {
  return `Miss (${kind}, ${language}): ${query} -> [${resultIds.slice(0, MAX_RANK).join(', ')}]`;
}
