import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore, useLiveDraft } from '../../hooks/useDraft';
import { fieldTextOf, finishTyping, slipOf, typeValue } from '../../lib/draft/entering';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { size, space, typeScale } from '../../theme/tokens';
import { NumberField } from '../ui/NumberField';
import { useLive } from '../ui/useLive';
import type { RowFields } from './useRowFields';

type Props = { section: Section; fields: RowFields; isSkipped: boolean };

export function ValueField({ section, fields, isSkipped }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const scale = useTextScale();
  const live = useLiveDraft((draft) => fieldTextOf(draft, section));
  const text = useLive(live, () => fields.get(section.id), 'fieldText');
  const isInvalid = useDraft((draft) => slipOf(draft, section) === 'notWhole');
  const frame = {
    width: size.touch * Math.max(1, scale),
    height: Math.max(size.smallTouch, typeScale.md.lineHeight * scale + space.xs)
  };
  return (
    <View style={[styles.place, frame]}>
      <NumberField
        ref={fields.refFor(section.id)}
        testID={`value-${section.id}`}
        aria-label={`${section.name}, ${section.unitLabel} out of ${section.maxRaw}`}
        aria-invalid={isInvalid}
        // In a browser `useLive` writes the text, and React must not put its own back.
        value={Platform.OS === 'web' ? undefined : text}
        placeholder={isSkipped ? '–' : '0'}
        onFocus={() => fields.reveal(section.id)}
        onChangeText={(typed) => store.setState((draft) => typeValue(draft, section, typed))}
        onBlur={() => store.setState((draft) => finishTyping(draft, section))}
        onSubmitEditing={() => fields.enterAfter(section)}
        style={[styles.value, frame, isInvalid && styles.invalid]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { marginLeft: 'auto' },
  value: {
    ...typeface.semibold,
    fontVariant: ['tabular-nums'],
    minHeight: 0,
    // A browser then lays out only the field when its number changes.
    ...Platform.select({ web: { position: 'absolute', contain: 'strict' } as const })
  },
  invalid: { color: palette.danger, borderColor: palette.danger }
}));
