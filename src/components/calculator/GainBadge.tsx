import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../data/types';
import { gainOn } from '../../lib/plan/planLines';
import { useTextScale } from '../../theme/textScale';
import { Pill } from '../ui/Pill';
import { useDraftPlan } from './DraftPlan';

/** Room for "+150" at normal text size. */
const SLOT = { width: 46, height: 18 };

/** Always there, so that a badge cannot wrap the name. */
const Slot = memo(function Slot({ gain, testID }: { gain: number; testID: string }): ReactNode {
  const scale = useTextScale();
  return (
    // The plan says the same in words.
    <View
      aria-hidden
      style={[styles.slot, { width: SLOT.width * scale, height: SLOT.height * scale }]}
    >
      {gain > 0 && <Pill small testID={testID}>{`+${gain}`}</Pill>}
    </View>
  );
});

/** What the plan asks of a section. */
export function GainBadge({ section }: { section: Section }): ReactNode {
  return <Slot gain={gainOn(useDraftPlan()?.lines ?? [], section)} testID={`gain-${section.id}`} />;
}

const styles = StyleSheet.create({
  slot: { alignItems: 'flex-start' }
});
