import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAfterRedraw } from '../../hooks/useAfterRedraw';
import { useDraftStore } from '../../hooks/useDraft';
import { useKeptInView } from '../../hooks/useKeptInView';
import { dayText } from '../../lib/dates';
import { canTotal, yearsOf } from '../../lib/setup/format';
import {
  askedNumbers,
  formFor,
  readForm,
  textOf,
  usualMultipleChoice,
  WORKSHEET_NUMBERS,
  type NumberName
} from '../../lib/setup/setupForm';
import { settingsText } from '../../lib/setup/setupWording';
import { lastTestWithSettings, rememberYear } from '../../store/drafts';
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
import { YearChoice } from './YearChoice';

const NUMBERS: Record<NumberName, { title: string; testID: string }> = {
  questions: { title: 'Multiple-choice questions', testID: 'question-count' },
  freeResponsePoints: { title: 'Free-response points', testID: 'total-points' },
  worksheetTotal: { title: 'Top composite', testID: 'worksheet-total' },
  worksheetMultipleChoice: { title: 'Of that, multiple choice', testID: 'worksheet-mc' },
  cutoff2: { title: 'Lowest for a 2', testID: 'worksheet-2' },
  cutoff3: { title: 'Lowest for a 3', testID: 'worksheet-3' },
  cutoff4: { title: 'Lowest for a 4', testID: 'worksheet-4' },
  cutoff5: { title: 'Lowest for a 5', testID: 'worksheet-5' }
};

/** The sheet opens at its top, or ready to type one of its numbers. */
export type SheetStart = 'top' | NumberName;

type Props = { start: SheetStart; onClose: () => void };

/** Nothing changes until Done, and then only if every entry is good. */
export function SetupSheet({ start, onClose }: Props): ReactNode {
  const styles = useStyles();
  const view = useKeptInView();
  const fields = useFields();
  const afterRedraw = useAfterRedraw();
  const worksheetBox = useRef<View>(null);
  const store = useDraftStore();
  const draft = store.getState();
  const { exam } = draft;
  const [form, setForm] = useState(draft.form);
  const [last] = useState(() => lastTestWithSettings(exam));
  // A number is not blamed while it is half typed, nor a blank before Done.
  const [typing, setTyping] = useState<NumberName>();
  const [hasTried, setHasTried] = useState(false);

  const asked = askedNumbers(exam, form);
  const { errors } = readForm(exam, form);
  const enter = (name: NumberName): void => {
    fields.enter(name, textOf(exam, form, name));
    view.reveal(fields.get(name));
  };
  const finish = (): void => {
    const firstBad = asked.find((name) => errors[name]);
    setHasTried(true);
    if (firstBad) return enter(firstBad);
    if (form.year !== draft.form.year) rememberYear(draft, form.year);
    store.setState({ form });
    onClose();
  };

  const numberRow = (name: NumberName): ReactNode => {
    const next = asked[asked.indexOf(name) + 1];
    const isBlamed = hasTried || (typing !== name && Boolean(form.texts[name]));
    return (
      asked.includes(name) && (
        <NumberRow
          key={name}
          {...NUMBERS[name]}
          ref={fields.refFor(name)}
          value={textOf(exam, form, name)}
          placeholder={
            name === 'worksheetMultipleChoice' ? usualMultipleChoice(exam, form) : undefined
          }
          error={isBlamed ? errors[name] : undefined}
          enterKeyHint={next ? 'next' : 'done'}
          onFocus={() => view.reveal(fields.get(name))}
          onBlur={() => setTyping(undefined)}
          onChangeText={(text) => {
            setTyping(name);
            setForm({ ...form, texts: { ...form.texts, [name]: text } });
          }}
          onSubmitEditing={() => (next ? enter(next) : finish())}
        />
      )
    );
  };

  return (
    <DialogFrame
      isTall
      name='Test setup'
      onDismiss={finish}
      // A browser's dialog first gives the focus to its top control.
      onShow={() => start !== 'top' && afterRedraw(() => enter(start))}
    >
      <ScrollView {...view.scrollerProps}>
        <View {...view.contentProps} style={styles.content}>
          <Heading of='screen'>Test setup</Heading>
          {last?.paper && (
            <ListRow
              testID='last-paper'
              title={`Same as on ${dayText(last.takenOn)}`}
              detail={settingsText(last.paper)}
              onPress={() => setForm(formFor({ ...last.paper, year: form.year }))}
            />
          )}
          {yearsOf(exam).length > 1 && (
            <Group title='Exam format'>
              <YearChoice
                exam={exam}
                chosen={form.year}
                onChoose={(year) => setForm({ ...form, year })}
              />
            </Group>
          )}
          <Group title='Questions and points'>
            <RuledBox>
              {numberRow('questions')}
              {canTotal(exam, form.year) && (
                <TickRow
                  testID='one-total'
                  title='Free response as one total'
                  isTicked={form.isOneTotal}
                  onChange={(isOneTotal) => setForm({ ...form, isOneTotal })}
                />
              )}
              {numberRow('freeResponsePoints')}
            </RuledBox>
          </Group>
          <Group title='Cutoffs'>
            <Text variant='small' tone='inkMuted'>
              A released exam has a scoring worksheet, whose cutoffs can replace our estimates.
            </Text>
            <RuledBox ref={worksheetBox}>
              <TickRow
                testID='worksheet'
                title='Use its worksheet'
                isTicked={form.hasWorksheet}
                onChange={(hasWorksheet) => {
                  if (hasWorksheet) view.revealOnceOpen(worksheetBox);
                  setForm({ ...form, hasWorksheet });
                }}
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
