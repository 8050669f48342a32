import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import type { FieldOrder } from '../../hooks/useFieldOrder';
import { fieldTextOf, finishTyping, typeValue } from '../../lib/draft';
import { typeface } from '../../theme/fonts';
import { themedStyles } from '../../theme/theming';
import { size, space } from '../../theme/tokens';
import { Field } from '../ui/Field';
import { typeOver } from '../ui/typeOver';

type Props = { section: Section; place: number; order: FieldOrder };

export function ValueField({ section, place, order }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const text = useDraft((draft) => fieldTextOf(draft, section));
  const isInvalid = useDraft(({ typed }) => typed[section.id]?.slip === 'notWhole');
  return (
    <Field
      ref={order.fieldRef(place)}
      testID={`value-${section.id}`}
      aria-label={`${section.name}, ${section.unitLabel} out of ${section.maxRaw}`}
      aria-invalid={isInvalid}
      inputMode='numeric'
      enterKeyHint='next'
      value={text}
      {...typeOver(order.reveal)}
      onChangeText={(typed) => store.setState((draft) => typeValue(draft, section, typed))}
      onBlur={() => store.setState((draft) => finishTyping(draft, section))}
      onSubmitEditing={() => order.focus(place + 1)}
      style={[
        styles.value,
        { width: size.touch * Math.max(1, fontScale) },
        isInvalid && styles.invalid
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  value: {
    ...typeface.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    paddingHorizontal: space.xs,
    borderColor: 'transparent'
  },
  invalid: { color: palette.danger, borderColor: palette.danger }
}));
