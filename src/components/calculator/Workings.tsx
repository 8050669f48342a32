import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_YEAR } from '../../data/builders';
import type { Exam, Format } from '../../data/types';
import { CUTOFF_KEYS, cutoffOf, SCORES_WITH_CUTOFF } from '../../lib/score';
import { countText, formatYearText, percentText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { FactList } from '../ui/FactList';
import { Text } from '../ui/Text';

type Props = { exam: Exam; format: Format };

export function Workings({ exam, format }: Props): ReactNode {
  const shares = format.sections.map(({ name, weight }) => ({
    name,
    value: percentText(100 * weight)
  }));
  const cutoffs = [...SCORES_WITH_CUTOFF].reverse().map((score) => ({
    name: `${score} from ${percentText(cutoffOf(exam, score))}`,
    value: `could be ${exam.cutoffRange[CUTOFF_KEYS[score]].map(percentText).join(' to ')}`
  }));
  return (
    <View style={styles.workings}>
      <Text variant='small'>
        Your results add up to one mark out of 100, called the composite. In the{' '}
        {formatYearText(DEFAULT_YEAR)} exam, each part counts for this much of it:
      </Text>
      <FactList facts={shares} />
      <Text variant='small'>
        The composite then decides your score. The real cutoffs are not published and move a little
        every year, so these are our estimates, each with the range where it could plausibly be:
      </Text>
      <FactList facts={cutoffs} />
      <Text variant='small'>
        Within {countText(exam.closeMargin, 'point')} of a cutoff it could go either way, so you see
        both scores. The plan aims that far past the cutoff, starting where one more point counts
        most. Nobody has checked these estimates against real students’ results.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  workings: { gap: space.md, paddingBottom: space.md }
});
