import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraftStore } from '../../hooks/useDraft';
import type { FieldOrder } from '../../hooks/useFieldOrder';
import { reset, wasTyped } from '../../lib/draft';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';

/** What the title bar leaves free for the button, at normal text size. */
export const RESET_WIDTH = 76;

type Props = { order: FieldOrder };

/** Drawn in the title bar, but placed last, so that Tab leads from Save to here. */
export function ResetButton({ order }: Props): ReactNode {
  const store = useDraftStore();
  const { top } = useSafeAreaInsets();
  const [typedPapers, setTypedPapers] = useState(0);

  // Whoever typed the last paper will type the next. After the redraw, so the new 0 is selected.
  useEffect(() => {
    if (typedPapers > 0) order.focus(0);
  }, [typedPapers, order]);

  return (
    <Button
      testID='reset'
      title='Reset'
      look='plain'
      style={[styles.corner, { marginTop: top }]}
      onPress={() => {
        if (wasTyped(store.getState())) setTypedPapers(typedPapers + 1);
        store.setState(reset);
        order.scrollToTop();
      }}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: space.xs }
});
