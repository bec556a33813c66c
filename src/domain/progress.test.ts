import vectors from '../../test-vectors/progress.json';
import {
  addToTally,
  applyStatusMoves,
  calculateProgressPercent,
  createTally,
  summarizeTally,
} from './progress';

test.each(vectors)('progress of $name is $expected', (vector) => {
  expect(calculateProgressPercent(vector)).toBe(vector.expected);
});

test('20,000 areas add up without drift', () => {
  const tally = createTally();
  for (let count = 0; count < 20_000; count += 1) {
    addToTally(tally, { status: 'completed', areaM2: '1234.57' }, 1);
  }

  expect(summarizeTally(tally).totalAreaM2).toBe('24691400.00');
});

test('a move that the figures already include is not counted again', () => {
  const tally = createTally();
  addToTally(tally, { status: 'completed', areaM2: '1000.00' }, 1);
  addToTally(tally, { status: 'scheduled', areaM2: '1000.00' }, 1);
  const move = { from: 'started', to: 'completed', areaM2: '1000.00' } as const;

  expect(applyStatusMoves(summarizeTally(tally), [move]).progressPercent).toBe('50.0');
});
