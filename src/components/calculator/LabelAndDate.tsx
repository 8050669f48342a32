import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import type { FieldOrder } from '../../hooks/useFieldOrder';
import { setLabel } from '../../lib/draft';
import { MAX_LABEL_LENGTH } from '../../lib/typing';
import { space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { DateButton } from './DateButton';

type Props = { place: number; order: FieldOrder; isNarrow: boolean; onDone: () => void };

const CLIPPED_NOTE = `A label holds up to ${MAX_LABEL_LENGTH} characters`;

export function LabelAndDate({ place, order, isNarrow, onDone }: Props): ReactNode {
  const store = useDraftStore();
  const label = useDraft(({ paper }) => paper.label);
  const note = useDraft(({ isLabelClipped }) => (isLabelClipped ? CLIPPED_NOTE : ''));
  return (
    <View>
      <View style={[styles.fields, !isNarrow && styles.sideBySide]}>
        <Field
          ref={order.fieldRef(place)}
          testID='label'
          aria-label='Label (optional)'
          placeholder={isNarrow ? 'Label' : 'Label (optional)'}
          enterKeyHint='done'
          value={label}
          onFocus={order.reveal}
          onChangeText={(text) => store.setState((draft) => setLabel(draft, text))}
          onSubmitEditing={onDone}
          style={!isNarrow && styles.label}
        />
        <DateButton />
      </View>
      <Announced words={note}>
        {note ? (
          <Text variant='small' tone='accentInk'>
            {note}
          </Text>
        ) : null}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, marginTop: space.xs },
  sideBySide: { flexDirection: 'row' },
  label: { flex: 1 }
});
