import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft } from '../../hooks/useDraft';
import { space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Text } from '../ui/Text';
import { GainBadge } from './GainBadge';

type Props = { section: Section };

function SlipNote({ section }: Props): ReactNode {
  const slip = useDraft(({ typed }) => typed[section.id]?.slip);
  const notes = {
    notWhole: 'Enter a whole number',
    clamped: `Set to the maximum, ${section.maxRaw}`
  };
  const note = slip ? notes[slip] : '';
  return (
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
  );
}

/** The name, with what the plan asks of the section beside it and any typing slip under it. */
export function SectionName({ section }: Props): ReactNode {
  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <Text variant='strong' style={styles.name}>
          {section.name}
        </Text>
        <GainBadge section={section} />
      </View>
      <SlipNote section={section} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1 },
  // Hangs into the steppers' margin, so that the row is as tall with it as without.
  slip: { marginBottom: -space.sm + space.xs / 2 }
});
