import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { fieldTextOf, finishTyping, typeValue } from '../../lib/draft';
import { typeface } from '../../theme/fonts';
import { themedStyles } from '../../theme/theming';
import { size, space, typeScale } from '../../theme/tokens';
import { NumberField } from '../ui/NumberField';
import type { RowFields } from './useRowFields';

type Props = { section: Section; fields: RowFields };

export function ValueField({ section, fields }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const text = useDraft((draft) => fieldTextOf(draft, section));
  const isInvalid = useDraft(({ typed }) => typed[section.id]?.slip === 'notWhole');
  const frame = {
    width: size.touch * Math.max(1, fontScale),
    height: Math.max(size.touch, typeScale.md.lineHeight * fontScale + space.xs)
  };
  return (
    <NumberField
      ref={fields.refFor(section.id)}
      testID={`value-${section.id}`}
      aria-label={`${section.name}, ${section.unitLabel} out of ${section.maxRaw}`}
      aria-invalid={isInvalid}
      value={text}
      onFocus={() => fields.reveal(section.id)}
      onChangeText={(typed) => store.setState((draft) => typeValue(draft, section, typed))}
      onBlur={() => store.setState((draft) => finishTyping(draft, section))}
      onSubmitEditing={() => fields.enterAfter(section)}
      style={[styles.value, frame, isInvalid && styles.invalid]}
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
