import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { saveBlocker } from '../../lib/draft';
import { saveDraft } from '../../store/drafts';
import { size, space, typeScale } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const HINTS = { allZeros: 'Enter a result first', notWhole: 'Fix a number first' };

type Props = { ref: Ref<View> };

export function SaveButton({ ref }: Props): ReactNode {
  const store = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const blocker = useDraft(saveBlocker);
  const isStored = useDraft(({ phase }) => phase === 'saved') && !blocker;
  const hint = blocker && HINTS[blocker];

  // The hint lies on the button, which is as tall without it.
  const hintHeight = typeScale.xs.lineHeight * fontScale;
  const minHeight = Math.max(
    size.touch + space.xs,
    typeScale.md.lineHeight * fontScale + hintHeight + space.md
  );
  return (
    <View style={styles.frame}>
      <Button
        ref={ref}
        testID='save'
        title={isStored ? 'Saved' : 'Save'}
        look={isStored ? 'soft' : 'primary'}
        disabled={blocker !== undefined}
        aria-describedby={hint && 'save-hint'}
        onPress={() => void saveDraft(store)}
        style={{ minHeight, paddingBottom: hint ? hintHeight : 0 }}
      />
      {hint && (
        <Text id='save-hint' variant='caption' tone='inkMuted' style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xs + space.xs / 2,
    textAlign: 'center',
    pointerEvents: 'none'
  }
});
