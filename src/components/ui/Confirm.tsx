import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Heading } from './Heading';
import { Text } from './Text';

type Props = {
  question: string;
  consequence: string;
  verb: 'Delete' | 'Discard';
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is lost. */
export function Confirm({ question, consequence, verb, onConfirm, onCancel }: Props): ReactNode {
  return (
    <Dialog name={question} onDismiss={onCancel}>
      <View style={styles.content}>
        <Heading of='screen'>{question}</Heading>
        <Text tone='inkMuted'>{consequence}</Text>
        <View style={styles.answers}>
          <Button
            title={verb === 'Delete' ? 'Cancel' : 'Keep editing'}
            look='secondary'
            onPress={onCancel}
            style={styles.answer}
          />
          <Button
            testID={`confirm-${verb.toLowerCase()}`}
            title={verb}
            look='danger'
            style={styles.answer}
            onPress={onConfirm}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.xl, gap: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  answer: { flexGrow: 1, flexShrink: 1 }
});
