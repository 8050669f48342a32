import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { examWithId } from '../../data/catalog';
import type { Day, PracticeTest } from '../../data/types';
import { briefDayText } from '../../lib/dates';
import { examHistories } from '../../lib/history';
import { countText, scoreText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { FIELD_ICONS } from '../exams/fieldIcons';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';

type Props = { tests: readonly PracticeTest[]; today: Day; onOpen: (examId: string) => void };

export function UsedExams({ tests, today, onOpen }: Props): ReactNode {
  return (
    <View style={styles.exams}>
      <Heading of='block'>Your exams</Heading>
      {examHistories(tests).map(({ examId, latest, tests: taken }) => {
        const { name, group } = examWithId(examId);
        return (
          <ListRow
            key={examId}
            testID={`used-${examId}`}
            icon={FIELD_ICONS[group]}
            title={name}
            detail={`${countText(taken.length, 'test')} · ${briefDayText(latest.takenOn, today)}`}
            pill={scoreText(latest)}
            onPress={() => onOpen(examId)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  exams: { gap: space.md, marginTop: space.sm }
});
