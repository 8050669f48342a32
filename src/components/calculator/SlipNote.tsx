import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft } from '../../hooks/useDraft';
import { slipText } from '../../lib/draft/draftWording';
import { announce } from '../ui/screenReader';
import { Text } from '../ui/Text';

/** What is wrong with a section's number, under it. */
export function SlipNote({ section }: { section: Section }): ReactNode {
  const note = useDraft((draft) => slipText(draft, section));
  // A drag clears the note. Its room stays, or the slider would move under the finger.
  const [minHeight, setMinHeight] = useState(0);
  useEffect(() => {
    if (note) announce(note);
  }, [note]);
  if (!note && !minHeight) return null;
  return (
    <Text
      role='alert'
      variant='small'
      tone='danger'
      style={[styles.note, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'right' }
});
