import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useDraftPlan } from '../../hooks/useDraftPlan';
import { touch } from '../../lib/draft';
import { nextStepText, planTitle, wordiestPlan } from '../../lib/planWording';
import type { IconName } from '../../theme/icons';
import { corner, space } from '../../theme/tokens';
import { PlanFrame, PlanHeading } from '../plan/PlanFrame';
import { PlanLines } from '../plan/PlanLines';
import { SteadyBox } from '../ui/SteadyBox';
import { Tappable } from '../ui/Tappable';

type Props = { isOpen: boolean; onToggle: () => void };

function LiveHeading({ icon }: { icon?: IconName }): ReactNode {
  return <PlanHeading title={useDraftPlan(planTitle)} icon={icon} />;
}

function LiveLines({ most }: { most?: number }): ReactNode {
  return <PlanLines plan={useDraftPlan((plan) => plan)} most={most} />;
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
      <LiveHeading icon={icon} />
      <LiveLines most={most} />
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
