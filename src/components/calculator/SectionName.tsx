import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Section } from '../../data/types';
import { useDraftPlan } from '../../hooks/useDraftPlan';
import { targetOn } from '../../lib/plan/planLines';
import { useTextScale } from '../../theme/textScale';
import { space } from '../../theme/tokens';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** At normal text size. */
const BADGE_WIDTH = { word: 26, digit: 8 };

type Props = { section: Section; isSkipped: boolean; isNarrow: boolean };

/** The name, and a badge with the plan's target. Its room is kept, so that it never wraps the name. */
export function SectionName({ section, isSkipped, isNarrow }: Props): ReactNode {
  const target = useDraftPlan((plan) => targetOn(plan?.lines ?? [], section));
  const width =
    (BADGE_WIDTH.word + BADGE_WIDTH.digit * `${section.maxRaw}`.length) * useTextScale();
  return (
    <>
      <Text
        variant='strong'
        tone={isSkipped ? 'inkMuted' : 'ink'}
        style={
          isNarrow
            ? styles.ownLine
            : [styles.name, { marginRight: space.sm + (target ? 0 : width) }]
        }
      >
        {section.name}
      </Text>
      {/* The plan says the same in words. */}
      {target ? (
        <Pill
          small
          aria-hidden
          testID={`target-${section.id}`}
          style={[styles.badge, { width }]}
        >{`to ${target}`}</Pill>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  ownLine: { width: '100%' },
  badge: { paddingHorizontal: 0, textAlign: 'center' }
});
