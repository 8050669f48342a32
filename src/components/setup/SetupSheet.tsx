import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Exam, Setup } from '../../data/types';
import { useKeptInView } from '../../hooks/useKeptInView';
import { canTotal } from '../../lib/setup/format';
import {
  askedNumbers,
  formFor,
  partsOf,
  readForm,
  withOneTotal,
  WORKSHEET_NUMBERS,
  type NumberName
} from '../../lib/setup/setupForm';
import { setupText } from '../../lib/setup/setupWording';
import { lastSetupOf } from '../../store/drafts';
import { themedStyles } from '../../theme/theming';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DialogFrame } from '../ui/Dialog';
import { Group } from '../ui/Group';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';
import { RuledBox } from '../ui/RuledBox';
import { Text } from '../ui/Text';
import { TickRow } from '../ui/TickRow';
import { useFields } from '../ui/useFields';
import { NumberRow } from './NumberRow';
import { PartsDone } from './PartsDone';

const NUMBERS: Record<NumberName, { title: string; testID: string }> = {
  questions: { title: 'Multiple-choice questions', testID: 'question-count' },
  freeResponsePoints: { title: 'Free-response points', testID: 'total-points' },
  worksheetTotal: { title: 'Top composite', testID: 'worksheet-total' },
  cutoff2: { title: 'Lowest for a 2', testID: 'worksheet-2' },
  cutoff3: { title: 'Lowest for a 3', testID: 'worksheet-3' },
  cutoff4: { title: 'Lowest for a 4', testID: 'worksheet-4' },
  cutoff5: { title: 'Lowest for a 5', testID: 'worksheet-5' }
};

type Props = { exam: Exam; setup: Setup; onChoose: (setup: Setup) => void; onClose: () => void };

/** Nothing changes until Done, and then only if every entry is good. */
export function SetupSheet({ exam, setup, onChoose, onClose }: Props): ReactNode {
  const styles = useStyles();
  const view = useKeptInView();
  const fields = useFields();
  const [form, setForm] = useState(() => formFor(exam, setup));
  const [last] = useState(() => lastSetupOf(exam));
  // A number is not blamed while it is half typed, nor a blank before Done.
  const [typing, setTyping] = useState<NumberName>();
  const [hasTried, setHasTried] = useState(false);

  const asked = askedNumbers(form);
  const { setup: chosen, errors } = readForm(exam, form);
  const finish = (): void => {
    if (chosen) {
      onChoose(chosen);
      return onClose();
    }
    setHasTried(true);
    const firstBad = asked.find((name) => errors[name]);
    if (errors.parts || !firstBad) return view.scrollToTop();
    fields.enter(firstBad, form.texts[firstBad]);
    view.reveal(fields.get(firstBad));
  };

  const numberRow = (name: NumberName): ReactNode => {
    const next = asked[asked.indexOf(name) + 1];
    const isBlamed = hasTried || (typing !== name && form.texts[name] !== '');
    return (
      asked.includes(name) && (
        <NumberRow
          key={name}
          {...NUMBERS[name]}
          ref={fields.refFor(name)}
          value={form.texts[name]}
          error={isBlamed ? errors[name] : undefined}
          enterKeyHint={next ? 'next' : 'done'}
          onFocus={() => view.reveal(fields.get(name))}
          onBlur={() => setTyping(undefined)}
          onChangeText={(text) => {
            setTyping(name);
            setForm({ ...form, texts: { ...form.texts, [name]: text } });
          }}
          onSubmitEditing={() => (next ? fields.enter(next, form.texts[next]) : finish())}
        />
      )
    );
  };

  const isTotalOffered = canTotal(exam, form.year);
  return (
    <DialogFrame isTall name='This paper' onDismiss={finish}>
      <ScrollView {...view.scrollerProps}>
        <View {...view.contentProps} style={styles.content}>
          <Heading of='screen'>This paper</Heading>
          {last && (
            <ListRow
              testID='last-paper'
              title='Same as my last paper'
              detail={setupText(exam, last)}
              onPress={() => setForm(formFor(exam, last))}
            />
          )}
          <PartsDone
            parts={partsOf(exam, form)}
            leftOut={form.leftOut}
            error={errors.parts}
            onChange={(leftOut) => setForm({ ...form, leftOut })}
          />
          {(asked.includes('questions') || isTotalOffered) && (
            <Group title='Questions and points'>
              <RuledBox>
                {numberRow('questions')}
                {isTotalOffered && (
                  <TickRow
                    testID='one-total'
                    title='Free response as one total'
                    isTicked={form.isOneTotal}
                    onChange={(isOneTotal) => setForm(withOneTotal(exam, form, isOneTotal))}
                  />
                )}
                {numberRow('freeResponsePoints')}
              </RuledBox>
            </Group>
          )}
          <Group title='Cutoffs'>
            <Text variant='small' tone='inkMuted'>
              A released exam has a scoring worksheet, whose cutoffs can replace our estimates.
            </Text>
            <RuledBox>
              <TickRow
                testID='worksheet'
                title='Use its worksheet'
                isTicked={form.hasWorksheet}
                onChange={(hasWorksheet) => setForm({ ...form, hasWorksheet })}
              />
              {WORKSHEET_NUMBERS.map(numberRow)}
            </RuledBox>
          </Group>
        </View>
      </ScrollView>
      <View style={styles.answers}>
        <Button title='Cancel' look='secondary' onPress={onClose} style={styles.answer} />
        <Button testID='paper-done' title='Done' onPress={finish} style={styles.answer} />
      </View>
    </DialogFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.lg },
  answers: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline
  },
  answer: { flex: 1, paddingHorizontal: 0 }
}));
