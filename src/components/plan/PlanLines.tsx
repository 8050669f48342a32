import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../lib/plan/plan';
import { MAX_PLAN_LINES } from '../../lib/plan/planLines';
import { nextStepText, planLineText, planTargetText } from '../../lib/plan/planWording';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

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

type Props = {
  plan: Plan | undefined;
  most?: number;
  /** Lines that only reserve room give up their test IDs. */
  isSample?: boolean;
};

export function PlanLines({ plan, most = MAX_PLAN_LINES, isSample }: Props): ReactNode {
  if (plan?.status !== 'needsWork')
    return <PlanRow isFirst advice={nextStepText(plan)} target='' />;
  return plan.lines
    .slice(0, most)
    .map((line, place) => (
      <PlanRow
        key={place}
        testID={isSample ? undefined : 'plan-line'}
        isFirst={place === 0}
        advice={planLineText(line, plan.goal)}
        target={planTargetText(line)}
      />
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, marginTop: space.xs / 2 },
  advice: { flex: 1 }
});
