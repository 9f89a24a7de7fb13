import { moveRingDrag, startRingDrag } from './ringDrag';

function getPoint(angleDegrees) {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return { x: Math.cos(angleRadians), y: Math.sin(angleRadians) };
}

function dragThrough(startBpm, [firstPoint, ...points]) {
  return points.reduce(moveRingDrag, startRingDrag(startBpm, firstPoint)).exactBpm;
}

it.each([
  ['raises the tempo by 30 over 90° clockwise', 120, [0, 90], 150],
  ['lowers the tempo anticlockwise', 120, [0, -30], 110],
  ['accumulates fractions of 3°', 120, [0, 1, 2, 3], 121],
  ['does not jump when crossing ±180°', 120, [174, 186], 124],
  ['responds at once when reversing at 380', 378, [0, 90, 87], 379],
  ['responds at once when reversing at 30', 32, [0, -90, -87], 31],
])('%s', (_title, startBpm, angles, expectedBpm) => {
  expect(dragThrough(startBpm, angles.map(getPoint))).toBeCloseTo(expectedBpm);
});

it('ignores the angle swept across the centre', () => {
  expect(dragThrough(120, [getPoint(0), { x: 0, y: 0.05 }, getPoint(170)])).toBe(120);
});
