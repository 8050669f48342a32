import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PracticeTest } from '../../data/types';
import { dayText } from '../../lib/dates';
import { BY_WORKSHEET, partText, testName } from '../../lib/history/historyWording';
import { isPart } from '../../lib/history/records';
import { dotted, percentText, scoreText } from '../../lib/wording';
import { space } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';

type Props = {
  /** Oldest first. */
  tests: readonly PracticeTest[];
  header: ReactElement;
  onOpen: (id: string) => void;
};

const TestRow = memo(function TestRow({
  test,
  onOpen
}: Pick<Props, 'onOpen'> & { test: PracticeTest }): ReactNode {
  const score = isPart(test) ? undefined : scoreText(test);
  return (
    <View style={styles.row}>
      <ListRow
        testID='test-row'
        title={testName(test)}
        detail={dotted(
          test.label && dayText(test.takenOn),
          score ? percentText(test.composite) : partText(test),
          score && test.paper?.worksheet && `${score} ${BY_WORKSHEET}`
        )}
        pill={score}
        onPress={() => onOpen(test.id)}
      />
    </View>
  );
});

export function TestList({ tests, header, onOpen }: Props): ReactNode {
  const newestFirst = useMemo(() => [...tests].reverse(), [tests]);
  return (
    <FlatList
      testID='test-list'
      data={newestFirst}
      renderItem={({ item }) => <TestRow test={item} onOpen={onOpen} />}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps='handled'
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { paddingTop: space.sm }
});
