import { startTransition, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exam, PracticeTest } from '../../data/types';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { historyOf } from '../../lib/history/history';
import { labelFilter } from '../../lib/labels';
import { countText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { Announced } from '../ui/Announced';
import { Field } from '../ui/Field';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { Overview } from './Overview';
import { TestList } from './TestList';
import { Trends } from './Trends';

/** Fewer tests than this are quicker to look through than to filter. */
const FILTERED_FROM = 10;

type Props = {
  exam: Exam;
  /** Oldest first. */
  tests: readonly PracticeTest[];
  top: ReactElement;
  onOpen: (id: string) => void;
};

/** Holds its own text, so that a letter shows at once and the chart follows when it can. */
function LabelFilter({ onChange }: { onChange: (text: string) => void }): ReactNode {
  const [text, setText] = useState('');
  return (
    <Field
      testID='label-filter'
      aria-label='Filter by label'
      placeholder='Filter by label'
      inputMode='search'
      autoCapitalize='none'
      clearButtonMode='while-editing'
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        startTransition(() => onChange(typed));
      }}
    />
  );
}

/** One exam's summary, chart, trends and list, all for the tests that pass the label filter. */
export function ExamProgress({ exam, tests, top, onOpen }: Props): ReactNode {
  const isFirstFrame = useIsFirstFrame();
  const [wanted, setWanted] = useState('');
  const filter = useMemo(() => labelFilter(tests), [tests]);
  const shown = useMemo(() => filter(wanted), [filter, wanted]);
  const history = useMemo(() => historyOf(shown), [shown]);
  const count =
    shown === tests
      ? countText(tests.length, 'saved test')
      : `${shown.length} of ${countText(tests.length, 'saved test')}`;
  const header = (
    <View style={styles.overview}>
      {top}
      {(tests.length >= FILTERED_FROM || wanted !== '') && <LabelFilter onChange={setWanted} />}
      {history ? (
        <Overview exam={exam} history={history} />
      ) : (
        <Text tone='inkMuted'>No label matches that.</Text>
      )}
      {!isFirstFrame && (
        <>
          <Trends tests={shown} />
          <Announced words={count}>
            <Heading of='block'>{count}</Heading>
          </Announced>
        </>
      )}
    </View>
  );
  return <TestList tests={isFirstFrame ? [] : shown} header={header} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  overview: { gap: space.lg }
});
