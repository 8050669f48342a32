import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAfterRedraw } from '../../hooks/useAfterRedraw';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useToday';
import { briefDayText } from '../../lib/dates';
import { dayTaken, firstSlip, hasMarks, saveOffer, showSlip } from '../../lib/draft';
import { saveDraft } from '../../store/saving';
import { size, space, typeScale } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { RowFields } from './useRowFields';

const TITLES = { save: 'Save', saved: 'Saved', either: 'Save new' };
const HINTS = { slip: 'Check a number', allZeros: 'Enter a result first' };
const NOTE_HEIGHT = typeScale.xs.fontSize + 1;

type Props = { ref: Ref<View>; fields: RowFields; onSaved?: () => void };

export function SaveButtons({ ref, fields, onSaved }: Props): ReactNode {
  const store = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const afterRedraw = useAfterRedraw();
  const blocker = useDraft((draft) =>
    firstSlip(draft) ? 'slip' : hasMarks(draft) ? undefined : 'allZeros'
  );
  const offer = useDraft(saveOffer);
  const day = useDraft((draft) => dayTaken(draft, today));

  const save = async (way: 'new' | 'update'): Promise<void> => {
    const slip = firstSlip(store.getState());
    if (slip) {
      store.setState((draft) => showSlip(draft, slip));
      afterRedraw(() => fields.enter(slip));
    } else if (await saveDraft(store, way)) onSaved?.();
  };

  const disabled = blocker === 'allZeros';
  const isChoice = offer === 'either' && !disabled;
  const notes = [day !== today && briefDayText(day, today), blocker && HINTS[blocker]].filter(
    Boolean
  );
  // The notes lie on the button, which is as tall without them.
  const noteHeight = NOTE_HEIGHT * fontScale;
  const minHeight = Math.max(
    size.touch + space.xs,
    typeScale.md.lineHeight * fontScale + 2 * noteHeight + space.xs
  );
  return (
    <View style={styles.buttons}>
      {isChoice && (
        <Button
          testID='update'
          title='Update'
          look='soft'
          isSmall
          onPress={() => void save('update')}
          style={[styles.update, { minHeight }]}
        />
      )}
      <View style={styles.frame}>
        <Button
          ref={ref}
          testID='save'
          title={TITLES[disabled ? 'save' : offer]}
          look={offer === 'saved' ? 'soft' : 'primary'}
          isSmall={isChoice}
          disabled={disabled}
          aria-describedby={notes.length > 0 ? 'save-hint' : undefined}
          onPress={() => void save(store.getState().isEdit ? 'update' : 'new')}
          style={[styles.snug, { minHeight, paddingBottom: notes.length * noteHeight }]}
        />
        {notes.length > 0 && (
          <Text
            id='save-hint'
            variant='caption'
            tone={disabled ? 'inkMuted' : offer === 'saved' ? 'accentInk' : 'onAccent'}
            style={[
              styles.notes,
              {
                bottom:
                  (minHeight - typeScale.md.lineHeight * fontScale - notes.length * noteHeight) / 2
              }
            ]}
          >
            {notes.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  update: { flexGrow: 2, flexBasis: 0, paddingHorizontal: 0 },
  frame: { flexGrow: 3, flexBasis: 0 },
  snug: { paddingHorizontal: 0 },
  notes: {
    position: 'absolute',
    left: 0,
    right: 0,
    lineHeight: NOTE_HEIGHT,
    textAlign: 'center',
    pointerEvents: 'none'
  }
});
