import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAfterRedraw } from '../../hooks/useAfterRedraw';
import { useDraftStore } from '../../hooks/useDraft';
import { onShow } from '../../lib/draft/draft';
import { resetDraft } from '../../store/saving';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import type { RowFields } from './useRowFields';

/** What the title bar leaves free for the button, at normal text size. */
export const RESET_WIDTH = 76;

type Props = { top: number; fields: RowFields; onReset: () => void };

/** Drawn in the title bar, but placed last, so that Tab leads from Save to here. */
export function ResetButton({ top, fields, onReset }: Props): ReactNode {
  const store = useDraftStore();
  const afterRedraw = useAfterRedraw();
  return (
    <Button
      testID='reset'
      title='Reset'
      look='plain'
      style={[styles.corner, { top }]}
      onPress={() => {
        const [first] = onShow(store.getState()).sections;
        const wasTyped = Object.values(store.getState().entries).some((entry) => entry?.isTyped);
        // Whoever typed the last test will type the next.
        if (first && wasTyped) afterRedraw(() => fields.enter(first));
        resetDraft(store);
        onReset();
      }}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.xs }
});
