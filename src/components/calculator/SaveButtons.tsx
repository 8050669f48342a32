import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterRedraw } from '../../hooks/useAfterRedraw';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useToday';
import { briefDayText } from '../../lib/dates';
import { dayTaken, firstSlip, hasResults, saveOffer, showSlip } from '../../lib/draft/draft';
import { saveDraft } from '../../store/saving';
import { useTextScale } from '../../theme/textScale';
import { size, space, typeScale } from '../../theme/tokens';
import { Button, NOTE_HEIGHT } from '../ui/Button';
import type { RowFields } from './useRowFields';

const TITLES = { save: 'Save', saved: 'Saved', either: 'Save new' };
const HINTS = { slip: 'Check a number', allZeros: 'Enter a result first' };

type Props = { ref: Ref<View>; fields: RowFields; onSaved?: () => void };

export function SaveButtons({ ref, fields, onSaved }: Props): ReactNode {
  const store = useDraftStore();
  const scale = useTextScale();
  const today = useToday();
  const afterRedraw = useAfterRedraw();
  const blocker = useDraft((draft) =>
    firstSlip(draft) ? 'slip' : hasResults(draft) ? undefined : 'allZeros'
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
  // As tall without its notes as with both, so that nothing moves when one comes or goes.
  const minHeight =
    space.xs + Math.max(size.touch, (typeScale.md.lineHeight + 2 * NOTE_HEIGHT) * scale);
  return (
    <View style={styles.buttons}>
      {isChoice && (
        <Button
          testID='update'
          title='Update'
          look='soft'
          isSmall
          onPress={() => void save('update')}
          style={[styles.button, { minHeight }]}
        />
      )}
      <Button
        ref={ref}
        testID='save'
        title={TITLES[disabled ? 'save' : offer]}
        look={offer === 'saved' ? 'soft' : 'primary'}
        isSmall={isChoice}
        disabled={disabled}
        note={notes.join('\n')}
        onPress={() => void save(store.getState().isEdit ? 'update' : 'new')}
        style={[styles.button, { minHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', gap: space.xs },
  button: { flex: 1, paddingHorizontal: 0 }
});
