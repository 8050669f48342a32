import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Heading } from './Heading';
import { Text } from './Text';

type Props = {
  title: string;
  question: string;
  consequence: string;
  testID: string;
  onDelete: () => void;
};

/** Asks first. */
export function DeleteButton({ title, question, consequence, testID, onDelete }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  return (
    <>
      <Button
        testID={testID}
        title={title}
        look='danger'
        icon='trash'
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog name={question} onDismiss={close}>
          <View style={styles.content}>
            <Heading of='screen'>{question}</Heading>
            <Text tone='inkMuted'>{consequence}</Text>
            <View style={styles.answers}>
              <Button title='Cancel' look='secondary' onPress={close} style={styles.answer} />
              <Button
                testID='confirm-delete'
                title='Delete'
                look='danger'
                style={styles.answer}
                onPress={() => {
                  close();
                  onDelete();
                }}
              />
            </View>
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.xl, gap: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  answer: { flexGrow: 1 }
});
