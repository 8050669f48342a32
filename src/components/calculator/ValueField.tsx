import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore, useLiveDraft } from '../../hooks/useDraft';
import { fieldTextOf, finishTyping, typeValue } from '../../lib/draft/draft';
import { typeface } from '../../theme/fonts';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { size, space, typeScale } from '../../theme/tokens';
import { NumberField } from '../ui/NumberField';
import { useLive } from '../ui/useLive';
import type { RowFields } from './useRowFields';

type Props = { section: Section; fields: RowFields };

export function ValueField({ section, fields }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const scale = useTextScale();
  const live = useLiveDraft((draft) => fieldTextOf(draft, section));
  const text = useLive(live, () => fields.get(section.id), 'fieldText');
  // Each keystroke must redraw, or React would put back the text that it last drew.
  const slip = useDraft(({ typed }) => typed[section.id])?.slip;
  const isInvalid = slip === 'notWhole';
  // A slip's note can push the field out of view.
  useEffect(() => {
    if (slip && fields.get(section.id)?.isFocused()) fields.reveal(section.id);
  }, [slip, fields, section]);
  const frame = {
    width: size.touch * Math.max(1, scale),
    height: Math.max(size.smallTouch, typeScale.md.lineHeight * scale + space.xs)
  };
  return (
    <View style={frame}>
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
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  value: {
    ...typeface.semibold,
    fontVariant: ['tabular-nums'],
    minHeight: 0,
    // A browser then lays out only the field when its number changes.
    ...Platform.select({ web: { position: 'absolute', contain: 'strict' } as const })
  },
  invalid: { color: palette.danger, borderColor: palette.danger }
}));
