import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Format, PracticeTest } from '../../data/types';
import { useStandingPlan } from '../../hooks/useStandingPlan';
import { outOfText } from '../../lib/history/historyWording';
import { byItself } from '../../lib/history/standing';
import { hasRoutes } from '../../lib/plan/plan';
import { targetOn } from '../../lib/plan/planLines';
import { rawOf } from '../../lib/score/score';
import { space } from '../../theme/tokens';
import { FactList } from '../ui/FactList';
import { GoalChips } from './GoalChips';
import { PlanAdvice } from './PlanAdvice';
import { PlanFrame } from './PlanFrame';

type Props = { test: PracticeTest; format: Format };

/** A saved test's plan for the exam's present goal, and its rows with their targets. */
export function SavedPlan({ test, format }: Props): ReactNode {
  const plan = useStandingPlan(byItself(test));
  const done = format.sections.map((section) => {
    const value = rawOf(test.raw, section.id);
    const target = targetOn(plan?.lines ?? [], section);
    return {
      name: section.name,
      value: outOfText(value, section.maxRaw),
      badge: target ? `to ${target}` : undefined,
      testID: `result-${section.id}`
    };
  });
  return (
    <View style={styles.plan}>
      {/* Above the lines, whose height varies, so that no chip moves under a finger. */}
      <GoalChips examId={test.examId} />
      <PlanFrame hasRoutes={hasRoutes(plan)}>
        <View testID='plan'>
          <PlanAdvice plan={plan} />
        </View>
      </PlanFrame>
      <FactList
        facts={[...done, ...format.skipped.map(({ name }) => ({ name, value: 'Skipped' }))]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.md }
});
