import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterRedraw } from '../../hooks/useAfterRedraw';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useToday';
import { briefDayText } from '../../lib/dates';
import { hasResults, resultsOf } from '../../lib/draft/draft';
import { droppedText } from '../../lib/draft/draftWording';
import { firstSlip, showSlip } from '../../lib/draft/entering';
import { dayTaken, offersBothWays, saveOffer, type SaveWay } from '../../lib/draft/saveRules';
import { saveDraft } from '../../store/saving';
import { useTextScale } from '../../theme/textScale';
import { size, space, typeScale } from '../../theme/tokens';
import { Button, NOTE_HEIGHT } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { LABEL_FIELD, type RowFields } from './useRowFields';

const TITLES = { save: 'Save', saved: 'Saved', new: 'Save new', update: 'Update' };
const HINTS = {
  slip: 'Check a number',
  empty: 'Enter a result first',
  allZeros: 'All results are 0'
};

type Props = { ref: Ref<View>; fields: RowFields; onSaved?: () => void };

export function SaveButtons({ ref, fields, onSaved }: Props): ReactNode {
  const store = useDraftStore();
  const scale = useTextScale();
  const today = useToday();
  const afterRedraw = useAfterRedraw();
  const blocker = useDraft((draft) =>
    firstSlip(draft)
      ? 'slip'
      : hasResults(draft)
        ? undefined
        : resultsOf(draft).isEmpty
          ? 'empty'
          : 'allZeros'
  );
  const offer = useDraft(saveOffer);
  const hasBothWays = useDraft(offersBothWays);
  const days = {
    new: useDraft((draft) => dayTaken(draft, 'new', today)),
    update: useDraft((draft) => dayTaken(draft, 'update', today))
  };
  const [loss, setLoss] = useState('');
  const isEdit = store.getState().tie.kind === 'editing';

  const write = async (way: SaveWay): Promise<void> => {
    setLoss('');
    // So that the next tap on the label selects it.
    fields.get(LABEL_FIELD)?.blur();
    if (await saveDraft(store, way)) onSaved?.();
  };
  const save = (way: SaveWay): void => {
    const now = Date.now();
    const slip = firstSlip(store.getState(), now);
    const dropped = isEdit && droppedText(store.getState());
    if (slip) {
      store.setState((draft) => showSlip(draft, slip, now));
      afterRedraw(() => fields.enter(slip));
    } else if (dropped) setLoss(dropped);
    else void write(way);
  };

  const [mainWay, otherWay]: [SaveWay, SaveWay] =
    isEdit || offer === 'update' ? ['update', 'new'] : ['new', 'update'];
  const dayNote = (way: SaveWay): string =>
    days[way] !== today ? briefDayText(days[way], today) : days.new !== days.update ? 'Today' : '';
  const notes = [dayNote(offer === 'saved' ? 'update' : mainWay), blocker && HINTS[blocker]];
  // As tall without its notes as with both, so that nothing moves when one comes or goes.
  const minHeight =
    space.xs + Math.max(size.touch, (typeScale.md.lineHeight + 2 * NOTE_HEIGHT) * scale);
  return (
    <View style={styles.buttons}>
      {hasBothWays && (
        <Button
          testID={otherWay === 'update' ? 'update' : 'save'}
          title={TITLES[otherWay]}
          look='soft'
          isSmall
          note={dayNote(otherWay)}
          onPress={() => save(otherWay)}
          style={[styles.button, { minHeight }]}
        />
      )}
      <Button
        ref={ref}
        testID={offer === 'update' ? 'update' : 'save'}
        title={TITLES[offer]}
        look={offer === 'saved' ? 'soft' : 'primary'}
        isSmall={hasBothWays}
        disabled={blocker === 'empty' || blocker === 'allZeros'}
        note={notes.filter(Boolean).join('\n')}
        onPress={() => save(mainWay)}
        style={[styles.button, { minHeight }]}
      />
      {loss ? (
        <Confirm
          question='Discard saved results?'
          consequence={loss}
          verb='Discard'
          onConfirm={() => void write('update')}
          onCancel={() => setLoss('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', gap: space.xs },
  button: { flex: 1, paddingHorizontal: 0 }
});
