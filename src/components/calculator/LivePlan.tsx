import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { touch } from '../../lib/draft/draft';
import { nextStepText, wordiestPlan } from '../../lib/plan/planWording';
import { PlanAdvice } from '../plan/PlanAdvice';
import { PlanFrame } from '../plan/PlanFrame';
import { SteadyBox } from '../ui/SteadyBox';
import { useDraftPlan } from './DraftPlan';

type Props = { isOpen: boolean; onToggle: () => void };

function LiveAdvice(props: Partial<Props> & { most?: number }): ReactNode {
  return <PlanAdvice plan={useDraftPlan()} {...props} />;
}

export function LivePlan({ isOpen, onToggle }: Props): ReactNode {
  const store = useDraftStore();
  const format = useDraft((draft) => draft.format);
  const isWhole = format.leftOut.length === 0;
  const most = isOpen ? undefined : 1;
  const toggle = isWhole ? onToggle : undefined;
  const sample = wordiestPlan(format);
  const lines = (
    <SteadyBox
      key={`${most} ${nextStepText(sample)}`}
      tallest={<PlanAdvice plan={sample} most={most} isSample />}
    >
      <LiveAdvice isOpen={isOpen} onToggle={toggle} most={most} />
    </SteadyBox>
  );
  return (
    <PlanFrame hasRoutes={isWhole} onSwitch={() => store.setState(touch)}>
      {/* A finger can use the lines too. Keys and screen readers have the heading. */}
      <Pressable testID='plan' accessible={false} tabIndex={-1} onPress={toggle}>
        {lines}
      </Pressable>
    </PlanFrame>
  );
}
