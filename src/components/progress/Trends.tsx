import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PracticeTest } from '../../data/types';
import { useToday } from '../../hooks/useToday';
import { briefDayText } from '../../lib/dates';
import { outOfText } from '../../lib/history/historyWording';
import type { Standing } from '../../lib/history/standing';
import { sectionTrends, trendText } from '../../lib/history/trends';
import { dotted } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { FactList } from '../ui/FactList';
import { Text } from '../ui/Text';

type Props = { tests: readonly PracticeTest[]; standing: Standing };

export function Trends({ tests, standing }: Props): ReactNode {
  const today = useToday();
  const facts = sectionTrends(tests, standing).map((trend) => {
    const { section, value, results } = trend;
    const last = results.at(-1);
    return {
      name: section.name,
      value: value === undefined ? 'Not tried yet' : outOfText(value, section.maxRaw),
      detail: last && dotted(trendText(trend), `last on ${briefDayText(last.takenOn, today)}`),
      testID: `trend-${section.id}`
    };
  });
  return (
    <View style={styles.trends}>
      <Text variant='small' tone='inkMuted'>
        {standing.combined
          ? 'Your standing counts each section’s newest results, until they add up to one exam. Too few are scaled up.'
          : 'Your latest test was a whole one, so it is your standing.'}
      </Text>
      <FactList facts={facts} />
    </View>
  );
}

const styles = StyleSheet.create({
  trends: { gap: space.sm, marginBottom: space.sm }
});
