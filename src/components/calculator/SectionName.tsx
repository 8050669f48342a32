import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft } from '../../hooks/useDraft';
import { space, typeScale } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Text } from '../ui/Text';
import { GainBadge } from './GainBadge';

type Props = { section: Section; isNarrow: boolean };

/** The name, with what the plan asks of the section beside it and any typing slip under it. */
export function SectionName({ section, isNarrow }: Props): ReactNode {
  const slip = useDraft(({ typed }) => typed[section.id]?.slip);
  const notes = {
    notWhole: 'Enter a whole number',
    overMaximum: `Counts as the maximum, ${section.maxRaw}`,
    accepted: `Set to the maximum, ${section.maxRaw}`
  };
  const note = slip ? notes[slip] : '';
  // A drag clears the note. Its room stays, or the slider would move under the finger.
  const [minHeight, setMinHeight] = useState<number>();
  return (
    <View
      style={[styles.words, { minHeight }]}
      onLayout={({ nativeEvent }) => slip && setMinHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.line, isNarrow && styles.wrapping]}>
        <Text variant='strong' style={styles.name}>
          {section.name}
        </Text>
        <GainBadge section={section} />
      </View>
      <Announced words={note}>
        {slip && (
          <Text
            variant='small'
            tone={slip === 'notWhole' ? 'danger' : 'accentInk'}
            style={styles.slip}
          >
            {note}
          </Text>
        )}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  // Hangs into the steppers' margin, so that under a one-line name it adds no height.
  slip: { lineHeight: typeScale.md.fontSize, marginBottom: -space.xs }
});
