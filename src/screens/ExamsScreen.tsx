import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExamRow } from '../components/exams/ExamRow';
import { FIELD_ICONS } from '../components/exams/fieldIcons';
import { ShelfHeading } from '../components/exams/ShelfHeading';
import { Announced } from '../components/ui/Announced';
import { Field } from '../components/ui/Field';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { EXAMS } from '../data/catalog';
import type { Exam } from '../data/types';
import { useRoom } from '../hooks/useRoom';
import { searchExams, shelveExams } from '../lib/search';
import { countText } from '../lib/wording';
import type { ScreenProps } from '../navigation/types';
import { rememberedYear, usePreferences } from '../store/preferences';
import { space } from '../theme/tokens';

export function ExamsScreen({ navigation }: ScreenProps<'Exams'>): ReactNode {
  const [query, setQuery] = useState('');
  const { isNarrow } = useRoom();
  const examPrefs = usePreferences((state) => state.examPrefs);
  const pick = useCallback(
    ({ id }: Exam) => navigation.navigate('Calculator', { examId: id }),
    [navigation]
  );

  const matches = searchExams(EXAMS, query);
  const found = matches?.length
    ? `${countText(matches.length, 'exam')} found`
    : `No exam matches that among the ${EXAMS.length} here. Try part of its name, like “bio”.`;
  const row = (exam: Exam, isRecent: boolean = false): ReactNode => (
    <ExamRow
      key={isRecent ? `recent ${exam.id}` : exam.id}
      exam={exam}
      year={rememberedYear({ examPrefs }, exam)}
      isRecent={isRecent}
      isNarrow={isNarrow}
      onPick={pick}
    />
  );
  // One flat list, so that a search reorders rows and redraws none.
  const rows =
    matches?.map((exam) => row(exam)) ??
    shelveExams(EXAMS, examPrefs).flatMap(({ title, exams, isRecent }) => [
      <ShelfHeading
        key={title}
        title={title}
        icon={exams[0] && !isRecent ? FIELD_ICONS[exams[0].group] : 'calendar'}
      />,
      ...exams.map((exam) => row(exam, isRecent))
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
        {rows}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
  found: { marginTop: space.sm }
});
