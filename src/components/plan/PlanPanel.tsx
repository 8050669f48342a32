import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exam, Format, Goal } from '../../data/types';
import { useDraft, useLive } from '../../hooks/useDraft';
import type { Draft } from '../../lib/draft';
import { planOf } from '../../lib/forecast';
import { MAX_PLAN_LINES, type PlanLine } from '../../lib/plan';
import { planLineText, planStatusText, planTargetText, wordiestPlan } from '../../lib/wording';
import { useGoal } from '../../store/preferences';
import { corner, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { LiveWords } from '../ui/live/LiveWords';
import { SteadyBox } from '../ui/SteadyBox';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PlanRow } from './PlanRow';

const NEXT_STEP = 'Work on this next';

type Props = { exam: Exam; format: Format; isOpen: boolean; onToggle: () => void };

function LiveRow({ place, goal }: { place: number; goal: Goal }): ReactNode {
  const wordsFrom =
    (say: (line: PlanLine) => string) =>
    (draft: Draft): string => {
      const line = planOf(draft, goal)?.lines[place];
      return line ? say(line) : '';
    };
  const exists = useDraft((draft) => planOf(draft, goal)?.lines[place] !== undefined);
  const advice = <LiveWords words={useLive(wordsFrom(planLineText))} />;
  const target = <LiveWords words={useLive(wordsFrom(planTargetText))} />;
  return (
    exists && <PlanRow testID='plan-line' isFirst={place === 0} advice={advice} target={target} />
  );
}

export function PlanPanel({ exam, format, isOpen, onToggle }: Props): ReactNode {
  const goal = useGoal(exam.id);
  const status = useDraft((draft) => planOf(draft, goal)?.status ?? 'untouched');
  const reserved = wordiestPlan(format).slice(0, isOpen ? MAX_PLAN_LINES : 1);
  const heading = (words: string): ReactNode => (
    <View style={styles.heading}>
      <Text variant='eyebrow' tone='accentInk' style={styles.words}>
        {words}
      </Text>
      <Icon name={isOpen ? 'down' : 'up'} />
    </View>
  );
  const tallest = (
    <>
      {heading(NEXT_STEP)}
      {reserved.map((line, place) => (
        <PlanRow
          key={place}
          isFirst={place === 0}
          advice={planLineText(line)}
          target={planTargetText(line)}
        />
      ))}
    </>
  );
  return (
    <Tappable testID='plan' aria-expanded={isOpen} onPress={onToggle} style={styles.panel}>
      <SteadyBox key={reserved.length} tallest={tallest}>
        {heading(status === 'needsWork' ? NEXT_STEP : 'Your plan')}
        {status !== 'needsWork' && (
          <PlanRow isFirst advice={planStatusText(status, goal)} target='' />
        )}
        {reserved.map((_, place) => (
          <LiveRow key={place} place={place} goal={goal} />
        ))}
      </SteadyBox>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs / 2,
    borderRadius: corner.sm
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 }
});
