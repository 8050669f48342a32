import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useKeptInView } from '../../hooks/useKeptInView';
import { useRoom } from '../../hooks/useRoom';
import { chooseSetup } from '../../store/drafts';
import { space } from '../../theme/tokens';
import { SetupSheet } from '../setup/SetupSheet';
import { SetupTitle } from '../setup/SetupTitle';
import { YearChoice } from '../setup/YearChoice';
import { Footer } from '../shell/Footer';
import { Disclosure } from '../ui/Disclosure';
import { TitleBar } from '../ui/TitleBar';
import { DraftGoal } from './DraftGoal';
import { LabelAndDate } from './LabelAndDate';
import { LivePlan } from './LivePlan';
import { LiveOutlookCard, LiveScoreCard } from './LiveScoreCard';
import { RESET_WIDTH, ResetButton } from './ResetButton';
import { Rows } from './Rows';
import { SaveButtons } from './SaveButtons';
import { useRowFields } from './useRowFields';
import { Workings } from './Workings';

type Props = { onClose: () => void; onSaved?: () => void };

/** Decides what is pinned and what scrolls. Of the draft it follows only the format. */
export function Calculator({ onClose, onSaved }: Props): ReactNode {
  const format = useDraft((draft) => draft.format);
  const { top } = useSafeAreaInsets();
  const room = useRoom();
  const view = useKeptInView();
  const fields = useRowFields(view);
  const saveButton = useRef<View>(null);
  const [chosenPlanState, setChosenPlanState] = useState<boolean>();
  const store = useDraftStore();
  // Held here, because the sheet's keyboard can move the title into the scroll.
  const [hasSheet, setHasSheet] = useState(false);
  const openSheet = (): void => setHasSheet(true);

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
        <LiveScoreCard format={format} room={room} />
      </View>
      <ScrollView {...view.scrollerProps} testID='rows' style={styles.screen}>
        <View {...view.contentProps}>
          {isCramped && titleBar}
          <View style={[styles.rows, margins]}>
            {isNarrow && <SetupTitle onPress={openSheet} />}
            <YearChoice />
            <Rows sections={format.sections} fields={fields} isNarrow={isNarrow}>
              <LabelAndDate
                fields={fields}
                isNarrow={isNarrow}
                onDone={() => saveButton.current?.focus()}
              />
              {isTight && (
                <View style={styles.unpinned}>
                  {isCramped && save}
                  {isMinimal && <LiveOutlookCard table={format.table} />}
                  <DraftGoal />
                  {plan}
                </View>
              )}
              <Disclosure title='How this is worked out'>
                <Workings />
              </Disclosure>
            </Rows>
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
      {hasSheet && (
        <SetupSheet
          exam={store.getState().exam}
          setup={store.getState().setup}
          onClose={() => setHasSheet(false)}
          onChoose={(chosen) => chooseSetup(store, chosen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  margins: { paddingHorizontal: space.lg },
  thinMargins: { paddingHorizontal: space.sm },
  rows: { paddingTop: space.sm },
  unpinned: { gap: space.md, marginTop: space.lg },
  actions: { flexDirection: 'row', gap: space.sm }
});
