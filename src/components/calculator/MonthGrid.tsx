import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '../../data/types';
import { dayText, monthGrid, monthStart, weekOf } from '../../lib/dates';
import { usePreferences } from '../../store/preferences';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { chosen: Day; today: Day; onChoose: (day: Day) => void };

function DayCell({ day, chosen, today, onChoose }: Props & { day: Day }): ReactNode {
  const styles = useStyles();
  const isFuture = day > today;
  const isSelected = day === chosen;
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={dayText(day, 'full')}
      disabled={isFuture}
      isSelected={isSelected}
      onPress={() => onChoose(day)}
      style={[styles.cell, day === today && styles.today, isSelected && styles.chosen]}
    >
      <Text
        variant={isFuture ? 'small' : 'smallStrong'}
        tone={isSelected ? 'onAccent' : isFuture ? 'inkMuted' : 'ink'}
        style={isFuture && styles.struck}
      >
        {dayText(day, 'number')}
      </Text>
    </Tappable>
  );
}

export function MonthGrid(props: Props): ReactNode {
  const styles = useStyles();
  const weekStart = usePreferences(({ settings }) => settings.weekStart);
  const [month, setMonth] = useState(monthStart(props.chosen));
  const title = dayText(month, 'month');
  const nextMonth = monthStart(month, 1);
  return (
    <View>
      <View style={styles.months}>
        <IconButton
          icon='left'
          name='Previous month'
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Announced words={title} style={styles.month}>
          <Text variant='strong' style={styles.centred}>
            {title}
          </Text>
        </Announced>
        <IconButton
          icon='right'
          name='Next month'
          disabled={nextMonth > props.today}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weekOf(month, weekStart).map((day) => (
          <Text key={day} variant='caption' tone='inkMuted' style={[styles.month, styles.centred]}>
            {dayText(day, 'weekday')}
          </Text>
        ))}
      </View>
      {monthGrid(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell key={day} day={day} {...props} />
            ) : (
              <View key={column} style={styles.cell} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  months: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  month: { flex: 1 },
  centred: { textAlign: 'center' },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.sm
  },
  today: { borderColor: palette.accentInk },
  chosen: { backgroundColor: palette.accent },
  struck: { textDecorationLine: 'line-through' }
}));
