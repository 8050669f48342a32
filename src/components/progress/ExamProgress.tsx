import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exam, PracticeTest } from '../../data/types';
import { historyOf, isWorthFiltering } from '../../lib/history/history';
import { foundText } from '../../lib/history/historyWording';
import { labelFilter } from '../../lib/labels';
import { countText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { Heading } from '../ui/Heading';
import { LabelFilter } from './LabelFilter';
import { Overview } from './Overview';
import { TestList } from './TestList';

type Props = {
  exam: Exam;
  /** Oldest first. */
  tests: readonly PracticeTest[];
  top: ReactElement;
  onOpen: (id: string) => void;
};

/** One exam's overview and list, both for the tests that pass the label filter. */
export function ExamProgress({ exam, tests, top, onOpen }: Props): ReactNode {
  const [wanted, setWanted] = useState('');
  const filter = useMemo(() => labelFilter(tests), [tests]);
  const shown = useMemo(() => filter(wanted), [filter, wanted]);
  const history = useMemo(() => historyOf(shown), [shown]);
  const header = (
    <View style={styles.overview}>
      {top}
      {(wanted !== '' || isWorthFiltering(tests)) && (
        <LabelFilter
          text={wanted}
          found={shown === tests ? '' : foundText(shown, tests.length)}
          onChange={setWanted}
        />
      )}
      {history && (
        <>
          <Overview exam={exam} history={history} />
          <Heading of='block'>{countText(shown.length, 'saved test')}</Heading>
        </>
      )}
    </View>
  );
  return <TestList tests={shown} header={header} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  overview: { gap: space.sm }
});
