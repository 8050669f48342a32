import * as fc from 'fast-check';
import { STREAK_CASES } from '../../../testing/cases';
import { inEveryZone } from '../../../testing/zones';
import { shiftDay } from '../dates';
import { streakOf } from './streak';

inEveryZone(() => {
  test.each(STREAK_CASES)('$tests on $today', ({ tests, today, mon, sun }) => {
    expect(streakOf(tests, today, 'mon').weeks).toBe(mon);
    expect(streakOf(tests, today, 'sun').weeks).toBe(sun);
  });

  test('the streak is the run of practiced weeks that ends this week or last', () => {
    const firstDays = { sun: '2026-02-01', mon: '2026-02-02' };
    const anyDay = fc.integer({ min: 0, max: 69 });
    fc.assert(
      fc.property(
        fc.array(anyDay, { maxLength: 25 }),
        anyDay,
        fc.constantFrom('sun', 'mon'),
        (days, today, weekStart) => {
          const weeks = new Set(days.map((day) => Math.floor(day / 7)));
          const thisWeek = Math.floor(today / 7);
          const lastCounted = weeks.has(thisWeek) ? thisWeek : thisWeek - 1;
          let run = 0;
          while (weeks.has(lastCounted - run)) run += 1;

          const asDay = (offset) => shiftDay(firstDays[weekStart], offset);
          expect(streakOf(days.map(asDay), asDay(today), weekStart)).toEqual({
            weeks: run,
            practicedThisWeek: weeks.has(thisWeek)
          });
        }
      )
    );
  });
});
