import type { Day, WeekStart } from '../../data/types';
import { DAYS_IN_WEEK, shiftDay, weekOf } from '../dates';

type Streak = { weeks: number; practicedThisWeek: boolean };

/** Consecutive weeks with a test, ending this week or last week. */
export function streakOf(testDays: readonly Day[], today: Day, weekStart: WeekStart): Streak {
  const practiced = new Set(testDays);
  const hasTest = (weeksAgo: number): boolean =>
    weekOf(shiftDay(today, -weeksAgo * DAYS_IN_WEEK), weekStart).some((day) => practiced.has(day));

  const practicedThisWeek = hasTest(0);
  let earlierWeeks = 0;
  while (hasTest(earlierWeeks + 1)) earlierWeeks += 1;
  return { weeks: earlierWeeks + (practicedThisWeek ? 1 : 0), practicedThisWeek };
}
