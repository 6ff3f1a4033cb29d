import { normalizeBattery } from '../../functions/domain/lockHealth.js';

test.each([
  [-1, null],
  [255, null],
  [null, null],
  [0, 0],
  [30, 30],
  [100, 100],
])('the battery reading %s is %s', (rawReading, expectedPercent) => {
  expect(normalizeBattery(rawReading)).toBe(expectedPercent);
});
