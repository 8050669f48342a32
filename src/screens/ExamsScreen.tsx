import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExamRow } from '../components/exams/ExamRow';
import { Announced } from '../components/ui/Announced';
import { Field } from '../components/ui/Field';
import { Heading } from '../components/ui/Heading';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { EXAMS } from '../data/catalog';
import type { Exam } from '../data/types';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { searchExams, shelveExams } from '../lib/search';
import { countText } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { usePreferences } from '../store/preferences';
import { space } from '../theme/tokens';

/** About a phone's screenful, with the headings. */
const FIRST_ROWS = 9;

export function ExamsScreen({ navigation }: ScreenProps<'Exams'>): ReactNode {
  const [query, setQuery] = useState('');
  const isFirstFrame = useIsFirstFrame();
  const examPrefs = usePreferences((state) => state.examPrefs);
  const pick = useCallback(
    ({ id }: Exam) => navigation.navigate('Calculator', { examId: id }),
    [navigation]
  );

  const matches = searchExams(EXAMS, query);
  const found = matches?.length
    ? `${countText(matches.length, 'exam')} found`
    : `No exam matches that among the ${EXAMS.length} here. Try part of its name, like “bio”.`;
  // One flat list, so that a search reorders rows and redraws none.
  const rows =
    matches?.map((exam) => <ExamRow key={exam.id} exam={exam} onPick={pick} />) ??
    shelveExams(EXAMS, examPrefs).flatMap(({ title, exams, isRecent }) => [
      <Heading key={title} of='group' style={styles.shelf}>
        {title}
      </Heading>,
      ...exams.map((exam) => (
        <ExamRow
          key={isRecent ? title + exam.id : exam.id}
          exam={exam}
          isRecent={isRecent}
          onPick={pick}
        />
      ))
    ]);
  return (
    <Screen title='Exams'>
      <View style={styles.search}>
        <Field
          testID='exam-search'
          aria-label='Search exams'
          placeholder='Search by name or nickname'
          inputMode='search'
          enterKeyHint='go'
          autoCapitalize='none'
          clearButtonMode='while-editing'
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => matches?.[0] && pick(matches[0])}
        />
      </View>
      <ScreenBody>
        <Announced words={matches ? found : ''}>
          {matches && (
            <Text variant='small' tone='inkMuted' style={styles.found}>
              {found}
            </Text>
          )}
        </Announced>
        {isFirstFrame ? rows.slice(0, FIRST_ROWS) : rows}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
  found: { marginTop: space.sm },
  shelf: { marginTop: space.sm }
});
