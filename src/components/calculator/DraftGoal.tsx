import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { offersBothWays } from '../../lib/draft/saveRules';
import { GoalChips } from '../plan/GoalChips';

/** Below this, the word "Goal" gives its room to the second Save button. */
const ROOMY_WIDTH = 360;

export function DraftGoal({ isBesideSave = false }: { isBesideSave?: boolean }): ReactNode {
  const store = useDraftStore();
  const { width, fontScale } = useWindowDimensions();
  const isSqueezed = isBesideSave && width / fontScale < ROOMY_WIDTH;
  const isBare = useDraft((draft) => isSqueezed && offersBothWays(draft));
  return (
    <GoalChips
      examId={store.getState().exam.id}
      isBare={isBare}
      onChoose={() => store.setState({ hasAskedForPlan: true })}
    />
  );
}
