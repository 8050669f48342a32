import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { yearsOf } from '../../lib/format';
import { inYear } from '../../lib/paper';
import { yearChoiceText } from '../../lib/paperWording';
import { chooseSetup } from '../../store/drafts';
import { space } from '../../theme/tokens';
import { Choices } from '../ui/Choices';

/** Only for an exam with two formats. */
export function YearChoice(): ReactNode {
  const store = useDraftStore();
  const { exam } = store.getState();
  const setup = useDraft((draft) => draft.setup);
  const years = yearsOf(exam);
  if (years.length < 2) return null;
  return (
    <View style={styles.choice}>
      <Choices
        name='Exam format'
        isSmall
        choices={years.map((year) => ({
          value: year,
          title: yearChoiceText(exam, year),
          testID: `format-${year}`
        }))}
        chosen={setup.year}
        onChoose={(year) => chooseSetup(store, inYear(exam, setup, year))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { marginBottom: space.sm }
});
