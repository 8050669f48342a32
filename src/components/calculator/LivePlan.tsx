import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { touch } from '../../lib/draft';
import { nextStepText, planTitle, wordiestPlan } from '../../lib/planWording';
import type { IconName } from '../../theme/icons';
import { corner, space } from '../../theme/tokens';
import { PlanFrame, PlanHeading } from '../plan/PlanFrame';
import { PlanLines } from '../plan/PlanLines';
import { SteadyBox } from '../ui/SteadyBox';
import { Tappable } from '../ui/Tappable';
import { useDraftPlan } from './DraftPlan';

type Props = { isOpen: boolean; onToggle: () => void };

type AdviceProps = { icon?: IconName; most?: number };

function LiveAdvice({ icon, most }: AdviceProps): ReactNode {
  const plan = useDraftPlan();
  return (
    <>
      <PlanHeading title={planTitle(plan)} icon={icon} />
      <PlanLines plan={plan} most={most} />
    </>
  );
}

export function LivePlan({ isOpen, onToggle }: Props): ReactNode {
  const store = useDraftStore();
  const format = useDraft((draft) => draft.format);
  const isWhole = format.leftOut.length === 0;
  const most = isOpen ? undefined : 1;
  const icon = isWhole ? (isOpen ? 'down' : 'up') : undefined;
  const sample = wordiestPlan(format);
  const lines = (
    <SteadyBox
      key={`${most} ${nextStepText(sample)}`}
      tallest={
        <>
          <PlanHeading title={planTitle(sample)} icon={icon} />
          <PlanLines plan={sample} most={most} isSample />
        </>
      }
    >
      <LiveAdvice icon={icon} most={most} />
    </SteadyBox>
  );
  return (
    <PlanFrame hasRoutes={isWhole} onSwitch={() => store.setState(touch)}>
      {isWhole ? (
        <Tappable testID='plan' aria-expanded={isOpen} onPress={onToggle} style={styles.panel}>
          {lines}
        </Tappable>
      ) : (
        <View testID='plan'>{lines}</View>
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs / 2,
    borderRadius: corner.sm
  }
});
