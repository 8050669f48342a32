import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { useDraftPlan } from '../../hooks/useDraftPlan';
import { onShow } from '../../lib/draft/draft';
import { hasRoutes } from '../../lib/plan/plan';
import { PlanAdvice } from '../plan/PlanAdvice';
import { PlanFrame } from '../plan/PlanFrame';
import { usePlanHeight } from './usePlanHeight';

type Props = { isOpen: boolean; onToggle: () => void };

function LiveAdvice(props: Props): ReactNode {
  return <PlanAdvice plan={useDraftPlan((plan) => plan)} {...props} />;
}

export function LivePlan({ isOpen, onToggle }: Props): ReactNode {
  const minHeight = usePlanHeight(useDraft(onShow).sections, isOpen);
  return (
    <PlanFrame hasRoutes={useDraftPlan(hasRoutes)}>
      {/* A finger can use the lines too. Keys and screen readers have the heading. */}
      <Pressable
        testID='plan'
        accessible={false}
        tabIndex={-1}
        onPress={onToggle}
        style={{ minHeight }}
      >
        <LiveAdvice isOpen={isOpen} onToggle={onToggle} />
      </Pressable>
    </PlanFrame>
  );
}
