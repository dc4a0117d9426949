import { getPacerBeat } from '@/domain/pacer';

test('a beat that is 40 ms late shortens the next delay by 40 ms', () => {
  expect([getPacerBeat(60_000), getPacerBeat(60_040)]).toEqual([
    { index: 110, nextDelayMs: 545 },
    { index: 110, nextDelayMs: 505 },
  ]);
});
