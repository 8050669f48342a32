import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraft, useDraftStore, useLiveDraft } from '../../hooks/useDraft';
import { resultsOf, valueOf } from '../../lib/draft/draft';
import { setValue, stepValue } from '../../lib/draft/entering';
import { TOTAL_ID } from '../../lib/setup/format';
import type { NumberName } from '../../lib/setup/setupForm';
import { spokenValue } from '../../lib/wording';
import { corner, size, space } from '../../theme/tokens';
import { Slider } from '../ui/slider/Slider';
import { Stepper } from '../ui/Stepper';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { SectionName } from './SectionName';
import { SlipNote } from './SlipNote';
import type { RowFields } from './useRowFields';
import { ValueField } from './ValueField';

type Props = {
  section: Section;
  fields: RowFields;
  isNarrow: boolean;
  onSetUp: (name: NumberName) => void;
};

/** A step does not redraw it: its slider, number, badge and note each follow the draft by themselves. */
export const SectionRow = memo(function SectionRow({
  section,
  fields,
  isNarrow,
  onSetUp
}: Props): ReactNode {
  const store = useDraftStore();
  const live = useLiveDraft((draft) => valueOf(draft, section));
  const isSkipped = useDraft((draft) => resultsOf(draft).format.skipped.includes(section));
  const stepBy =
    (step: number) =>
    (isHeld: boolean): void =>
      store.setState((draft) => stepValue(draft, section, step, isHeld));
  const setting =
    section.kind === 'mc' ? 'questions' : section.id === TOTAL_ID && 'freeResponsePoints';
  const maximum = (
    <Text
      aria-hidden
      variant='small'
      tone={setting ? 'accentInk' : 'inkMuted'}
      tabular
      style={[styles.maximum, setting && styles.link]}
    >
      {`/ ${section.maxRaw}`}
    </Text>
  );
  return (
    <>
      <View style={[styles.caption, isNarrow && styles.stacked]}>
        <SectionName section={section} isSkipped={isSkipped} isNarrow={isNarrow} />
        <ValueField section={section} fields={fields} isSkipped={isSkipped} />
        {setting ? (
          <Tappable
            testID={`out-of-${section.id}`}
            aria-label={`${section.name} is out of ${section.maxRaw}. Change`}
            style={styles.setting}
            onPress={() => onSetUp(setting)}
          >
            {maximum}
          </Tappable>
        ) : (
          maximum
        )}
      </View>
      <SlipNote section={section} />
      <View style={[styles.controls, isNarrow && styles.snug]}>
        <Stepper
          icon='minus'
          testID={`decrease-${section.id}`}
          name={`Decrease ${section.name}`}
          onStep={stepBy(-1)}
        />
        <Slider
          testID={`slider-${section.id}`}
          name={section.name}
          live={live}
          isMuted={isSkipped}
          max={section.maxRaw}
          inWords={(value) => spokenValue(section, value)}
          onChange={(next) => store.setState((draft) => setValue(draft, section, next))}
        />
        <Stepper
          icon='plus'
          testID={`increase-${section.id}`}
          name={`Increase ${section.name}`}
          onStep={stepBy(1)}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  caption: { minHeight: size.smallTouch, flexDirection: 'row', alignItems: 'center' },
  stacked: { flexWrap: 'wrap', rowGap: space.xs, marginTop: space.md, marginBottom: space.xs },
  setting: { minHeight: size.smallTouch, borderRadius: corner.sm },
  link: { textDecorationLine: 'underline' },
  maximum: { minWidth: size.touch, paddingLeft: space.xs, textAlign: 'right' },
  controls: { flexDirection: 'row', gap: space.md },
  snug: { gap: 0 }
});
