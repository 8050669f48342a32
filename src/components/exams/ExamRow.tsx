import { memo, type ReactNode } from 'react';
import type { Exam, FormatYear } from '../../data/types';
import { formatOf } from '../../lib/setup/format';
import { structureText } from '../../lib/wording';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = {
  exam: Exam;
  year: FormatYear;
  isRecent: boolean;
  isNarrow: boolean;
  onPick: (exam: Exam) => void;
};

/** Barer than a ListRow, since there are 23 of them. */
export const ExamRow = memo(function ExamRow({
  exam,
  year,
  isRecent,
  isNarrow,
  onPick
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      testID={`${isRecent ? 'recent' : 'exam'}-${exam.id}`}
      style={[styles.row, isNarrow && styles.snug]}
      onPress={() => onPick(exam)}
    >
      <Text variant='strong'>{exam.name}</Text>
      <Text variant='small' tone='inkMuted'>
        {structureText(formatOf(exam, { year }))}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    gap: space.xs / 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.md
  },
  snug: { paddingHorizontal: space.sm }
}));
