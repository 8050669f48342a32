import * as fc from 'fast-check';
import { examWithId } from '../../data/catalog';
import { keptApart, shownRange, thinned } from './chart';

test('a line keeps every point that fits, and otherwise its ends and extremes, in order', () => {
  const anyComposites = fc.array(fc.integer({ min: 0, max: 100 }), {
    minLength: 1,
    maxLength: 300,
    size: 'max'
  });
  fc.assert(
    fc.property(anyComposites, (composites) => {
      const points = thinned(
        composites.map((composite, index) => ({ index, composite })),
        40
      );
      const indexes = points.map(({ index }) => index);
      expect(indexes).toEqual([...new Set(indexes)].sort((a, b) => a - b));
      expect([indexes[0], indexes.at(-1)]).toEqual([0, composites.length - 1]);
      expect(points.length).toBeLessThanOrEqual(82);
      if (composites.length <= 40) expect(points).toHaveLength(composites.length);
      expect(shownRange(examWithId('biology'), points)).toEqual([
        Math.min(25, ...composites),
        Math.max(78, ...composites)
      ]);
    })
  );
});

test('labels move only where they would overlap', () => {
  expect(keptApart([0, 30, 35, 45, 90], 12)).toEqual([0, 30, 42, 54, 90]);
});
