import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CutoffTable, Format, RawScores } from '../../data/types';
import { useDraft } from '../../hooks/useDraft';
import { resultsOf } from '../../lib/draft/draft';
import { ROUTE_NAMES } from '../../lib/plan/planWording';
import {
  CUTOFF_KEYS,
  cutoffOf,
  pointsOf,
  predict,
  rawOf,
  SCORES_WITH_CUTOFF
} from '../../lib/score/score';
import { countText, percentText } from '../../lib/wording';
import { contributions } from '../../lib/score/workings';
import { space } from '../../theme/tokens';
import { FactList } from '../ui/FactList';
import { Text } from '../ui/Text';

const TOP_DOWN = [...SCORES_WITH_CUTOFF].reverse();

const SKIPPED_NOTE =
  'A skipped row counts as if it went as well as the rows of its kind that you did, or else as all of them. Multiple choice usually goes better than free response, so an estimate from it alone tends to be high. The plan assumes nothing: it says what share of the rest you need.';

const ROUTES_NOTE = `There are two routes to a goal. “${ROUTE_NAMES.fewest}” starts where one more point counts most, and may ask for every point of a task. “${ROUTE_NAMES.balanced}” lifts your weakest sections first: a few more points in all, but lower targets.`;

const inPoints = (hundredths: number): string => (hundredths / 100).toFixed(2);

function Sum({ format, raw }: { format: Format; raw: RawScores }): ReactNode {
  const rows = contributions(format, raw);
  const facts = rows.map(({ section, share, hundredths }) => {
    const result = format.skipped.includes(section)
      ? `Skipped, taken as ${percentText(100 * share)}`
      : `${rawOf(raw, section.id)} of ${section.maxRaw}`;
    return {
      name: section.name,
      value: `adds ${inPoints(hundredths)}`,
      detail: `${result}, worth ${percentText(100 * section.weight)} of the exam`
    };
  });
  const sum = inPoints(rows.reduce((total, { hundredths }) => total + hundredths, 0));
  return (
    <FactList
      facts={[
        ...facts,
        {
          name: 'Composite',
          value: `${sum}, shown as ${percentText(predict(format, raw).composite)}`
        }
      ]}
    />
  );
}

function Cutoffs({ table, points }: { table: CutoffTable; points: number }): ReactNode {
  const { ranges, unit, top, margin } = table;
  if (!ranges) {
    return (
      <>
        <Text variant='small'>
          {`On this test’s worksheet that is ${points} of ${top} points, to the nearest whole one. Its own cutoffs decide your score, so there is no close call:`}
        </Text>
        <FactList
          facts={TOP_DOWN.map((score) => ({
            name: `${score} from`,
            value: countText(cutoffOf(table, score), unit.name)
          }))}
        />
      </>
    );
  }
  return (
    <>
      <Text variant='small'>
        The composite then decides your score. The real cutoffs are not published and move a little
        every year, so these are our estimates, each with the range where it could plausibly be:
      </Text>
      <FactList
        facts={TOP_DOWN.map((score) => ({
          name: `${score} from ${percentText(cutoffOf(table, score) / unit.points)}`,
          value: `could be ${ranges[CUTOFF_KEYS[score]].map(percentText).join(' to ')}`
        }))}
      />
      <Text variant='small'>
        {`Within ${countText(margin / unit.points, 'point')} of a cutoff it could go either way, so you see both scores, and the plan aims that far past it. Apart from one rough check for Statistics, nobody has tested these estimates against real students’ results.`}
      </Text>
    </>
  );
}

export function Workings(): ReactNode {
  const { format, raw } = useDraft(resultsOf);
  return (
    <View testID='workings' style={styles.workings}>
      <Text variant='small'>
        Your results add up to one number out of 100, called the composite:
      </Text>
      <Sum format={format} raw={raw} />
      <Cutoffs table={format.table} points={pointsOf(format, raw)} />
      <Text variant='small'>{format.skipped.length > 0 ? SKIPPED_NOTE : ROUTES_NOTE}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  workings: { gap: space.md, paddingBottom: space.md }
});
