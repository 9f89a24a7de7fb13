import { getTempoMarking } from './tempo';

it.each([
  [30, 39, 'grave'],
  [40, 59, 'largo'],
  [60, 75, 'adagio'],
  [76, 107, 'andante'],
  [108, 119, 'moderato'],
  [120, 167, 'allegro'],
  [168, 199, 'presto'],
  [200, 380, 'prestissimo'],
])('marks %i to %i BPM as %s', (minBpm, maxBpm, expectedMarking) => {
  expect([minBpm, maxBpm].map(getTempoMarking)).toEqual([expectedMarking, expectedMarking]);
});
