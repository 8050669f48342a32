import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore, useLive } from '../../hooks/useDraft';
import type { FieldOrder } from '../../hooks/useFieldOrder';
import { fieldTextOf, finishTyping, typeValue } from '../../lib/draft';
import { typeface } from '../../theme/fonts';
import { themedStyles } from '../../theme/theming';
import { size, space, typeScale } from '../../theme/tokens';
import { Island } from '../ui/Island';
import { NumberField } from '../ui/live/NumberField';

type Props = { section: Section; place: number; order: FieldOrder };

export function ValueField({ section, place, order }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const text = useLive((draft) => fieldTextOf(draft, section));
  const isInvalid = useDraft(({ typed }) => typed[section.id]?.slip === 'notWhole');
  const frame = {
    width: size.touch * Math.max(1, fontScale),
    height: Math.max(size.touch, typeScale.md.lineHeight * fontScale + space.xs)
  };
  return (
    <Island style={frame}>
      <NumberField
        fieldRef={order.fieldRef(place)}
        testID={`value-${section.id}`}
        aria-label={`${section.name}, ${section.unitLabel} out of ${section.maxRaw}`}
        aria-invalid={isInvalid}
        text={text}
        onFocus={order.reveal}
        onChangeText={(typed) => store.setState((draft) => typeValue(draft, section, typed))}
        onBlur={() => store.setState((draft) => finishTyping(draft, section))}
        onSubmitEditing={() => order.focus(place + 1)}
        style={[styles.value, frame, isInvalid && styles.invalid]}
      />
    </Island>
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
