import type { ReactNode } from 'react';
import type { Day, PracticeTest } from '../../data/types';
import { streakOf } from '../../lib/history/streak';
import { usePreferences } from '../../store/preferences';
import { ListRow } from '../ui/ListRow';

type Props = { tests: readonly PracticeTest[]; today: Day };

export function StreakRow({ tests, today }: Props): ReactNode {
  const weekStart = usePreferences(({ settings }) => settings.weekStart);
  const { weeks, practicedThisWeek } = streakOf(
    tests.map(({ takenOn }) => takenOn),
    today,
    weekStart
  );
  const nudge = `Practice this week to ${weeks > 0 ? 'keep it' : 'start one'}`;
  return (
    <ListRow
      testID='streak'
      icon={practicedThisWeek ? 'check' : 'circle'}
      title={weeks > 0 ? `${weeks}-week streak` : 'No streak right now'}
      detail={practicedThisWeek ? 'Practiced this week' : nudge}
    />
  );
}
