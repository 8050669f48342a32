import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../data/types';
import { useDraftStore, useLiveDraft } from '../../hooks/useDraft';
import { setValue, stepValue, valueOf } from '../../lib/draft/draft';
import { spokenValue } from '../../lib/wording';
import { size, space } from '../../theme/tokens';
import { Slider } from '../ui/slider/Slider';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { SectionName } from './SectionName';
import type { RowFields } from './useRowFields';
import { ValueField } from './ValueField';

type Props = { section: Section; fields: RowFields; isNarrow: boolean };

/** Draws once. Its slider, number, badge and note each follow the draft by themselves. */
export const SectionRow = memo(function SectionRow({
  section,
  fields,
  isNarrow
}: Props): ReactNode {
  const store = useDraftStore();
  const live = useLiveDraft((draft) => valueOf(draft, section));
  const stepBy = (step: number) => (): void =>
    store.setState((draft) => stepValue(draft, section, step));
  const number = (
    <View style={styles.number}>
      <ValueField section={section} fields={fields} />
      <Text aria-hidden variant='small' tone='inkMuted' tabular style={styles.maximum}>
        {`/ ${section.maxRaw}`}
      </Text>
    </View>
  );
  return (
    <View style={isNarrow && styles.spaced}>
      <View style={[styles.caption, isNarrow && styles.stacked]}>
        <SectionName section={section} isNarrow={isNarrow} />
        {number}
      </View>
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
    </View>
  );
});

const styles = StyleSheet.create({
  spaced: { marginTop: space.md },
  caption: { minHeight: size.smallTouch, flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  number: { flexDirection: 'row', alignItems: 'center' },
  maximum: { minWidth: size.touch, paddingLeft: space.xs, textAlign: 'right' },
  controls: { flexDirection: 'row', gap: space.md },
  snug: { gap: 0 }
});
