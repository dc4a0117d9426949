import { formatReport } from '../../../scripts/search/report';

function buildOutcome(fields) {
  return {
    query: 'query',
    language: 'en',
    kind: 'keyword',
    isUrgent: false,
    resultIds: ['a', 'b', 'c', 'd', 'e', 'f'],
    ...fields,
  };
}

test('a query succeeds if an expected id is in its top five', () => {
  const report = formatReport([
    buildOutcome({ expectedIds: ['e'] }),
    buildOutcome({ expectedIds: ['f'], kind: 'typo' }),
  ]);

  expect(report.split('\n')).toEqual([
    'keyword                 100.0%  1/1',
    'typo                      0.0%  0/1',
    'overall, top 5           50.0%  1/2',
    'Miss (typo, en): query -> [a, b, c, d, e]',
  ]);
});

test('an urgent query also needs its answer in the top three', () => {
  const report = formatReport([buildOutcome({ expectedIds: ['d'], isUrgent: true })]);

  expect(report).toContain('urgent, top 3             0.0%  0/1');
});

test('a query without expected ids succeeds only if it has no results', () => {
  const report = formatReport([
    buildOutcome({ expectedIds: [] }),
    buildOutcome({ expectedIds: [], resultIds: [] }),
  ]);

  expect(report).toContain('off-topic, no results    50.0%  1/2');
});
