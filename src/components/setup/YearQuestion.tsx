import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { yearsOf } from '../../lib/setup/format';
import { rememberYear } from '../../store/drafts';
import { prefOf, usePreferences } from '../../store/preferences';
import { useSavedTests } from '../../store/savedTests';
import { space } from '../../theme/tokens';
import { useShieldLastTap } from '../ui/TapShield';
import { YearChoice } from './YearChoice';

/** Stands above the rows of an exam with two formats, until a year is chosen or a test saved. */
export function YearQuestion(): ReactNode {
  const store = useDraftStore();
  const { exam } = store.getState();
  const form = useDraft((draft) => draft.form);
  const shieldLastTap = useShieldLastTap();
  const isChosen = usePreferences((preferences) =>
    Boolean(prefOf(preferences, exam.id)?.formatYear)
  );
  const hasTests = useSavedTests(({ tests }) => tests.some(({ examId }) => examId === exam.id));
  if (isChosen || hasTests || yearsOf(exam).length < 2) return null;
  return (
    <View style={styles.question}>
      <YearChoice
        exam={exam}
        chosen={form.year}
        onChoose={(year) => {
          shieldLastTap();
          store.setState({ form: { ...form, year } });
          rememberYear(store.getState(), year);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: space.xs }
});
