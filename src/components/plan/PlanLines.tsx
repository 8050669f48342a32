import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdOnShow } from '../../hooks/useIdOnShow';
import type { Plan } from '../../lib/plan/plan';
import { nextStepText, planLineText, planTargetText } from '../../lib/plan/planWording';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

export const PLAN_LINE_GAP = space.xs / 2;

type RowProps = { isFirst: boolean; advice: string; target: string; testID?: string };

const PlanRow = memo(function PlanRow({ isFirst, advice, target, testID }: RowProps): ReactNode {
  return (
    <View testID={testID} style={styles.row}>
      <Text
        variant={isFirst ? 'strong' : 'small'}
        tone={isFirst ? 'ink' : 'inkMuted'}
        style={styles.advice}
      >
        {advice}
      </Text>
      <Text variant='small' tone='inkMuted'>{` ${target}`}</Text>
    </View>
  );
});

type Props = { plan: Plan | undefined; isOpen?: boolean };

export function PlanLines({ plan, isOpen = true }: Props): ReactNode {
  const testID = useIdOnShow()('plan-line');
  if (!isOpen || plan?.status !== 'needsWork')
    return (
      <Text testID={plan?.lines[0] && testID} variant={isOpen ? 'strong' : 'smallStrong'}>
        {nextStepText(plan)}
      </Text>
    );
  return plan.lines.map((line, place) => (
    <PlanRow
      key={place}
      testID={testID}
      isFirst={place === 0}
      advice={planLineText(line, plan.goal)}
      target={planTargetText(line)}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, marginTop: PLAN_LINE_GAP },
  advice: { flex: 1 }
});
