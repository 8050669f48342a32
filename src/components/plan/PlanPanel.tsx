import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExamFormat } from '../../data/types';
import { usePlan } from '../../hooks/useForecast';
import { MAX_PLAN_LINES, type PlanLine } from '../../lib/plan';
import { planLineText, planStatusText, planTargetText, wordiestPlan } from '../../lib/wording';
import { corner, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { SteadyBox } from '../ui/SteadyBox';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PlanRow } from './PlanRow';

type Props = { exam: ExamFormat; isOpen: boolean; onToggle: () => void };

function LiveWords({
  place,
  words
}: {
  place: number;
  words: (line: PlanLine) => string;
}): ReactNode {
  return usePlan((plan) => {
    const line = plan?.lines[place];
    return line ? words(line) : '';
  });
}

function LiveRow({ place }: { place: number }): ReactNode {
  const exists = usePlan((plan) => plan?.lines[place] !== undefined);
  return (
    exists && (
      <PlanRow
        testID='plan-line'
        isFirst={place === 0}
        advice={<LiveWords place={place} words={planLineText} />}
        target={<LiveWords place={place} words={planTargetText} />}
      />
    )
  );
}

function LiveHeading(): ReactNode {
  return usePlan((plan) => (plan?.status === 'needsWork' ? 'Work on this next' : 'Your plan'));
}

function LiveStatus(): ReactNode {
  const text = usePlan((plan, goal) => {
    const status = plan?.status ?? 'untouched';
    return status === 'needsWork' ? '' : planStatusText(status, goal);
  });
  return text ? <PlanRow isFirst advice={text} target='' /> : null;
}

export function PlanPanel({ exam, isOpen, onToggle }: Props): ReactNode {
  const reserved = wordiestPlan(exam).slice(0, isOpen ? MAX_PLAN_LINES : 1);
  return (
    <Tappable testID='plan' aria-expanded={isOpen} onPress={onToggle} style={styles.panel}>
      <View style={styles.heading}>
        <Text variant='eyebrow' tone='accentInk' style={styles.words}>
          <LiveHeading />
        </Text>
        <Icon name={isOpen ? 'down' : 'up'} />
      </View>
      <SteadyBox
        key={reserved.length}
        tallest={reserved.map((line, place) => (
          <PlanRow
            key={place}
            isFirst={place === 0}
            advice={planLineText(line)}
            target={planTargetText(line)}
          />
        ))}
      >
        <LiveStatus />
        {reserved.map((_, place) => (
          <LiveRow key={place} place={place} />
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
