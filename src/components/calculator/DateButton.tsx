import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useToday';
import { briefDayText } from '../../lib/dates';
import { dayTaken } from '../../lib/draft/saveRules';
import { corner, size } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { MonthGrid } from './MonthGrid';

export function DateButton(): ReactNode {
  const store = useDraftStore();
  const today = useToday();
  const day = useDraft((draft) => dayTaken(draft, 'update', today));
  const [isPicking, setIsPicking] = useState(false);
  const close = (): void => setIsPicking(false);
  const title = day === today ? 'Today' : briefDayText(day, today);
  return (
    <>
      <Button
        testID='date'
        look='secondary'
        icon='calendar'
        title={title}
        aria-label={`Date taken: ${title}`}
        style={styles.button}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Dialog name='Date taken' onDismiss={close}>
          <MonthGrid
            chosen={day}
            today={today}
            onChoose={(picked) => {
              store.setState({ takenOn: picked });
              close();
            }}
          />
          <Button title='Cancel' look='plain' onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touch, borderRadius: corner.sm }
});
