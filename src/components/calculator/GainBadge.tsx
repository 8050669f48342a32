import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraftPlan } from '../../hooks/useDraftPlan';
import { gainOn } from '../../lib/planLines';
import { Pill } from '../ui/Pill';

/** Room for "+150" at normal text size. */
const SLOT = { width: 46, height: 18 };

type Props = { section: Section };

/** What the plan asks of a section. Its slot is always there, so that it cannot wrap the name. */
export function GainBadge({ section }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const gain = useDraftPlan((plan) => gainOn(plan?.lines ?? [], section));
  return (
    // The plan says the same in words.
    <View
      aria-hidden
      style={[styles.slot, { width: SLOT.width * fontScale, height: SLOT.height * fontScale }]}
    >
      {gain > 0 && <Pill small testID={`gain-${section.id}`}>{`+${gain}`}</Pill>}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'flex-start' }
});
