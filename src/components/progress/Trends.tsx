import { memo, type ReactNode } from 'react';
import type { PracticeTest } from '../../data/types';
import { sectionTrends, trendText } from '../../lib/history/trends';
import { FactList } from '../ui/FactList';
import { Group } from '../ui/Group';

type Props = { tests: readonly PracticeTest[] };

export const Trends = memo(function Trends({ tests }: Props): ReactNode {
  const facts = sectionTrends(tests).map((trend) => ({
    name: trend.section.name,
    value: trendText(trend),
    testID: `trend-${trend.id}`
  }));
  return (
    facts.length > 0 && (
      <Group title='Last three results'>
        <FactList facts={facts} />
      </Group>
    )
  );
});
