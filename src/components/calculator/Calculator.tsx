import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraft } from '../../hooks/useDraft';
import { useKeptInView } from '../../hooks/useKeptInView';
import { useRoom } from '../../hooks/useRoom';
import { onShow } from '../../lib/draft/draft';
import { sectionKey } from '../../lib/setup/format';
import { size, space } from '../../theme/tokens';
import { SetupSheet, type SheetStart } from '../setup/SetupSheet';
import { SetupTitle } from '../setup/SetupTitle';
import { YearQuestion } from '../setup/YearQuestion';
import { Footer } from '../shell/Footer';
import { useToastPlace } from '../shell/toastPlace';
import { Disclosure } from '../ui/Disclosure';
import { TitleBar } from '../ui/TitleBar';
import { BlanksStrip } from './BlanksStrip';
import { DraftGoal } from './DraftGoal';
import { LabelAndDate } from './LabelAndDate';
import { LivePlan } from './LivePlan';
import { LiveOutlookCard, LiveScoreCard } from './LiveScoreCard';
import { RESET_WIDTH, ResetButton } from './ResetButton';
import { SaveButtons } from './SaveButtons';
import { SectionRow } from './SectionRow';
import { LABEL_FIELD, useRowFields } from './useRowFields';
import { Workings } from './Workings';

type Props = { onClose: () => void; onSaved?: () => void };

/** Decides what is pinned and what scrolls. Of the draft it follows only the format. */
export function Calculator({ onClose, onSaved }: Props): ReactNode {
  const { sections, table } = useDraft(onShow);
  const { top } = useSafeAreaInsets();
  const room = useRoom();
  const view = useKeptInView();
  const fields = useRowFields(view);
  const saveButton = useRef<View>(null);
  const [chosenPlanState, setChosenPlanState] = useState<boolean>();
  // Held here, because the sheet's keyboard can move the title into the scroll.
  const [sheet, setSheet] = useState<SheetStart>();
  const openSheet = (): void => setSheet('top');
  useEffect(
    () =>
      useToastPlace.subscribe(({ reach }, before) => {
        if (reach && reach !== before.reach) view.uncover(fields.get(LABEL_FIELD), reach.height);
      }),
    [fields, view]
  );

  const { isTight, isMinimal, isCramped, isNarrow } = room;
  const margins = isNarrow ? styles.thinMargins : styles.margins;
  const isPlanOpen = chosenPlanState ?? (isTight || !room.isCompact);
  const plan = <LivePlan isOpen={isPlanOpen} onToggle={() => setChosenPlanState(!isPlanOpen)} />;
  const titleBar = (
    <TitleBar onClose={onClose} trailingSpace={RESET_WIDTH * room.textScale}>
      {!isNarrow && <SetupTitle onPress={openSheet} />}
    </TitleBar>
  );
  const save = <SaveButtons ref={saveButton} fields={fields} onSaved={onSaved} />;
  const reset = (
    <ResetButton top={isCramped ? 0 : top} fields={fields} onReset={view.scrollToTop} />
  );

  return (
    <View role='main' style={[styles.screen, { paddingTop: top }]}>
      {!isCramped && titleBar}
      <View style={margins}>
        <LiveScoreCard table={table} room={room} />
      </View>
      <ScrollView {...view.scrollerProps} testID='rows' style={styles.screen}>
        <View {...view.contentProps}>
          {isCramped && titleBar}
          <View style={[styles.rows, margins]}>
            {isNarrow && <SetupTitle onPress={openSheet} />}
            {!sheet && <YearQuestion />}
            {isTight && <BlanksStrip isLoose isStacked={isNarrow} />}
            {sections.map((section) => (
              <SectionRow
                key={sectionKey(section)}
                section={section}
                fields={fields}
                isNarrow={isNarrow}
                onSetUp={setSheet}
              />
            ))}
            <LabelAndDate
              fields={fields}
              isNarrow={isNarrow}
              onDone={() => saveButton.current?.focus()}
            />
            {isTight && (
              <View style={styles.unpinned}>
                {isCramped && save}
                {isMinimal && <LiveOutlookCard table={table} />}
                <DraftGoal />
                {plan}
              </View>
            )}
            <Disclosure title='How this is worked out' onOpen={view.revealOnceOpen}>
              <Workings />
            </Disclosure>
          </View>
          {isCramped && reset}
        </View>
      </ScrollView>
      {!isCramped && (
        <Footer isFlush={!isTight}>
          {!isTight && plan}
          <View style={styles.actions}>
            {!isTight && <DraftGoal isBesideSave />}
            {save}
          </View>
        </Footer>
      )}
      {!isCramped && reset}
      {sheet && <SetupSheet start={sheet} onClose={() => setSheet(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  margins: { paddingHorizontal: space.lg },
  thinMargins: { paddingHorizontal: space.sm },
  // The foot leaves room to scroll the label clear of a toast.
  rows: { paddingTop: space.xs, paddingBottom: size.touch },
  unpinned: { gap: space.md, marginTop: space.lg },
  actions: { flexDirection: 'row', gap: space.sm }
});
