import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore, useLive } from '../../hooks/useDraft';
import type { Draft } from '../../lib/draft';
import { planOf } from '../../lib/forecast';
import { gainOn } from '../../lib/plan';
import { useGoal } from '../../store/preferences';
import { Island } from '../ui/Island';
import { LiveWords } from '../ui/live/LiveWords';
import { Pill } from '../ui/Pill';

/** Room for "+80" at normal text size. */
const SLOT = { width: 40, height: 18 };

type Props = { section: Section };

/** What the plan asks of a section. Its slot is always there, so that it cannot wrap the name. */
export function GainBadge({ section }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const goal = useGoal(useDraftStore().getState().exam.id);
  const gainOf = (draft: Draft): number => gainOn(planOf(draft, goal)?.lines ?? [], section);
  const isAsked = useDraft((draft) => gainOf(draft) > 0);
  const words = useLive((draft) => `+${gainOf(draft)}`);
  return (
    <Island style={{ width: SLOT.width * fontScale, height: SLOT.height * fontScale }}>
      {isAsked && (
        // The plan says the same in words.
        <View aria-hidden testID={`gain-${section.id}`} style={styles.badge}>
          <Pill small>
            <LiveWords words={words} />
          </Pill>
        </View>
      )}
    </Island>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' }
});
