import * as fc from 'fast-check';
import { inEveryZone } from '../../testing/zones';
import { briefDayText, dayOf, dayText, isDay, monthGrid, msUntilTomorrow, shiftDay } from './dates';

const DAY_MS = 86_400_000;
const utcDay = (daysAfter2026) =>
  new Date(Date.UTC(2026, 0, 1) + daysAfter2026 * DAY_MS).toISOString().slice(0, 10);
const anyOffset = fc.integer({ min: 0, max: 800 });

test.each(['2026-02-30', '2026-13-01', '2026-1-5', '2026-01-05T00:00', '0000-01-01', ''])(
  '"%s" is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  }
);

inEveryZone(() => {
  test('the day turns at local midnight', () => {
    expect(dayOf(new Date(2027, 0, 6, 23, 59, 59))).toBe('2027-01-06');
    expect(dayOf(new Date(2027, 0, 7, 0, 0, 0))).toBe('2027-01-07');
  });

  test('a day reads as it was stored', () => {
    expect(dayText('2027-01-01')).toBe('Jan 1, 2027');
    expect(briefDayText('2027-01-01', '2027-06-01')).toBe('Jan 1');
    expect(briefDayText('2026-12-31', '2027-06-01')).toBe('Dec 31, 2026');
  });

  test('shifting counts calendar days across clock changes', () => {
    fc.assert(
      fc.property(anyOffset, anyOffset, (from, to) => {
        expect(shiftDay(utcDay(from), to - from)).toBe(utcDay(to));
      })
    );
  });

  test('the wait for tomorrow ends on its first instant, on every day of a year', () => {
    for (let offset = 0; offset < 365; offset += 1) {
      const now = new Date(2026, 0, 1 + offset, 1, 30);
      const tomorrow = now.getTime() + msUntilTomorrow(now);
      expect([dayOf(tomorrow - 1), dayOf(tomorrow)]).toEqual([utcDay(offset), utcDay(offset + 1)]);
    }
  });

  test('a month grid holds each day of the month once, under its weekday', () => {
    fc.assert(
      fc.property(anyOffset, fc.constantFrom('sun', 'mon'), (offset, weekStart) => {
        const month = utcDay(offset).slice(0, 7);
        const around = Array.from({ length: 63 }, (_, index) => utcDay(offset + index - 31));
        const cells = monthGrid(utcDay(offset), weekStart).flat();
        expect(cells.filter(Boolean)).toEqual(around.filter((day) => day.startsWith(month)));
        const firstWeekday = (cells.indexOf(`${month}-01`) + Number(weekStart === 'mon')) % 7;
        expect(firstWeekday).toBe(new Date(`${month}-01`).getUTCDay());
      }),
      { numRuns: 50 }
    );
  });
});
