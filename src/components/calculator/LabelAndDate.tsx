import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { keptLabel, MAX_LABEL_LENGTH } from '../../lib/labels';
import { space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { SelectingField } from '../ui/SelectingField';
import { Text } from '../ui/Text';
import { DateButton } from './DateButton';
import { LABEL_FIELD, type RowFields } from './useRowFields';

type Props = { fields: RowFields; isNarrow: boolean; onDone: () => void };

const CLIPPED_NOTE = `A label holds up to ${MAX_LABEL_LENGTH} characters. The rest is left off.`;

export function LabelAndDate({ fields, isNarrow, onDone }: Props): ReactNode {
  const store = useDraftStore();
  const label = useDraft((draft) => draft.label);
  // A date is wider than "Today".
  const hasDate = useDraft(({ takenOn }) => takenOn !== null);
  const isLastSavedLabel = useDraft(
    ({ tie }) => tie.kind === 'saved' && tie.test.label === keptLabel(label)
  );
  const note = keptLabel(label) !== label.trim() ? CLIPPED_NOTE : '';
  return (
    <>
      <View style={[styles.fields, !isNarrow && styles.sideBySide]}>
        <SelectingField
          selects={isLastSavedLabel}
          ref={fields.refFor(LABEL_FIELD)}
          testID='label'
          aria-label='Label (optional)'
          placeholder={isNarrow || hasDate ? 'Label' : 'Label (optional)'}
          enterKeyHint='done'
          value={label}
          onFocus={() => fields.reveal(LABEL_FIELD)}
          onChangeText={(text) => store.setState({ label: text })}
          onSubmitEditing={() => {
            Keyboard.dismiss();
            onDone();
          }}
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
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, marginTop: space.xs },
  sideBySide: { flexDirection: 'row' },
  label: { flex: 1 }
});
