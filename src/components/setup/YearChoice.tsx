import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { setupInYear } from '../../lib/draft/changeSetup';
import { yearsOf } from '../../lib/setup/format';
import { yearChoiceText } from '../../lib/setup/setupWording';
import { chooseSetup } from '../../store/drafts';
import { space } from '../../theme/tokens';
import { Choices } from '../ui/Choices';

/** Only for an exam with two formats. */
export function YearChoice(): ReactNode {
  const store = useDraftStore();
  const { exam } = store.getState();
  const chosen = useDraft(({ setup }) => setup.year);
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
        chosen={chosen}
        onChoose={(year) => chooseSetup(store, setupInYear(store.getState(), year))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { marginBottom: space.sm }
});
