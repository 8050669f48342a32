import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraftStore } from '../../hooks/useDraft';
import { useFieldOrder } from '../../hooks/useFieldOrder';
import { useRoom } from '../../hooks/useRoom';
import { touch } from '../../lib/draft';
import { themedStyles } from '../../theme/theming';
import { space } from '../../theme/tokens';
import { GoalChips } from '../plan/GoalChips';
import { PlanPanel } from '../plan/PlanPanel';
import { Disclosure } from '../ui/Disclosure';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { LabelAndDate } from './LabelAndDate';
import { LiveOutlookCard, LiveScoreCard } from './LiveScoreCard';
import { RESET_WIDTH, ResetButton } from './ResetButton';
import { SaveButton } from './SaveButton';
import { SectionRow } from './SectionRow';
import { Workings } from './Workings';

type Props = { onClose: () => void };

/** Decides what is pinned and what scrolls. It follows no value of the draft itself. */
export function Calculator({ onClose }: Props): ReactNode {
  const styles = useStyles();
  const store = useDraftStore();
  const { exam, format, original } = store.getState();
  const insets = useSafeAreaInsets();
  const room = useRoom();
  const order = useFieldOrder();
  const saveButton = useRef<View>(null);
  const [chosenPlanState, setChosenPlanState] = useState<boolean>();

  const { isTight, isMinimal, isNarrow } = room;
  const title = original ? `Edit · ${exam.name}` : exam.name;
  const isPlanOpen = chosenPlanState ?? (isTight || !room.isCompact);
  const plan = (
    <PlanPanel
      exam={exam}
      format={format}
      isOpen={isPlanOpen}
      onToggle={() => setChosenPlanState(!isPlanOpen)}
    />
  );
  const goals = <GoalChips examId={exam.id} onChoose={() => store.setState(touch)} />;

  return (
    <View role='main' style={[styles.screen, { paddingTop: insets.top }]}>
      <TitleBar
        title={isNarrow ? undefined : title}
        onClose={onClose}
        trailingSpace={RESET_WIDTH * room.fontScale}
      />
      <View style={isNarrow ? styles.thinMargins : styles.margins}>
        <LiveScoreCard table={format.table} room={room} />
      </View>
      <ScrollView
        {...order.scrollerProps}
        testID='rows'
        keyboardShouldPersistTaps='handled'
        style={styles.screen}
      >
        <View
          {...order.contentProps}
          style={[styles.rows, isNarrow ? styles.thinMargins : styles.margins]}
        >
          {isNarrow && <Heading of='bar'>{title}</Heading>}
          {exam.notice ? (
            <Text variant='caption' tone='inkMuted' style={styles.note}>
              May 2027 exam differs: {exam.notice}
            </Text>
          ) : null}
          {format.sections.map((section, place) => (
            <SectionRow
              key={section.id}
              section={section}
              place={place}
              order={order}
              isNarrow={isNarrow}
            />
          ))}
          <LabelAndDate
            place={format.sections.length}
            order={order}
            isNarrow={isNarrow}
            onDone={() => saveButton.current?.focus()}
          />
          {isTight && (
            <View style={styles.unpinned}>
              {isMinimal && <LiveOutlookCard table={format.table} />}
              {goals}
              {plan}
            </View>
          )}
          <Disclosure title='How this is worked out'>
            <Workings exam={exam} format={format} />
          </Disclosure>
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          styles.margins,
          { paddingBottom: space.sm + (room.hasKeyboard ? 0 : insets.bottom) }
        ]}
      >
        {!isTight && plan}
        <View style={styles.actions}>
          {!isTight && goals}
          <SaveButton ref={saveButton} />
        </View>
      </View>
      <ResetButton order={order} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1 },
  margins: { paddingHorizontal: space.lg },
  thinMargins: { paddingHorizontal: space.sm },
  rows: { paddingTop: space.sm },
  note: { marginBottom: space.sm },
  unpinned: { gap: space.md, marginTop: space.lg },
  footer: {
    gap: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel
  },
  actions: { flexDirection: 'row', gap: space.sm }
}));
