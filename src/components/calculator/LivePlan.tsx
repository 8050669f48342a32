import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { touch } from '../../lib/draft';
import { nextStepText, wordiestPlan } from '../../lib/planWording';
import type { IconName } from '../../theme/icons';
import { corner, space } from '../../theme/tokens';
import { PlanAdvice } from '../plan/PlanAdvice';
import { PlanFrame } from '../plan/PlanFrame';
import { SteadyBox } from '../ui/SteadyBox';
import { Tappable } from '../ui/Tappable';
import { useDraftPlan } from './DraftPlan';

type Props = { isOpen: boolean; onToggle: () => void };

function LiveAdvice(props: { icon?: IconName; most?: number }): ReactNode {
  return <PlanAdvice plan={useDraftPlan()} {...props} />;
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
      tallest={<PlanAdvice plan={sample} icon={icon} most={most} isSample />}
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
