import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day, WeekStart } from '../data/types';

// A Day never passes through UTC or 24-hour arithmetic: date-fns works on the local calendar.

export const DAYS_IN_WEEK = 7;

export function dayOf(moment: Date | number): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

export function startOfItsDay(moment: number): number {
  return startOfDay(moment).getTime();
}

export function msUntilTomorrow(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}

/** The seven days of the week that holds `day`. */
export function weekOf(day: Day, weekStart: WeekStart): Day[] {
  const first = startOfWeek(parseISO(day), { weekStartsOn: weekStart === 'mon' ? 1 : 0 });
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => dayOf(addDays(first, index)));
}

/** The first day of the month that lies `offset` months from `day`. */
export function monthStart(day: Day, offset: number = 0): Day {
  return dayOf(addMonths(startOfMonth(parseISO(day)), offset));
}

/** The month of `day` as six weeks, so that every month is as tall. Other months' days are null. */
export function monthGrid(day: Day, weekStart: WeekStart): (Day | null)[][] {
  const first = monthStart(day);
  const next = monthStart(day, 1);
  return Array.from({ length: 6 }, (_, week) =>
    weekOf(shiftDay(first, week * DAYS_IN_WEEK), weekStart).map((cell) =>
      cell >= first && cell < next ? cell : null
    )
  );
}

const DAY_PATTERNS = {
  full: 'EEEE, MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  short: 'MMM d',
  month: 'MMMM yyyy',
  weekday: 'EEEEE',
  number: 'd'
} as const;

export function dayText(day: Day, style: keyof typeof DAY_PATTERNS = 'medium'): string {
  return format(parseISO(day), DAY_PATTERNS[style]);
}

/** Leaves the year out when it is this year. */
export function briefDayText(day: Day, today: Day): string {
  return dayText(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}
