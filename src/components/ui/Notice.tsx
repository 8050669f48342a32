import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { text: string; action: string; onAction: () => void };

export function Notice({ text, action, onAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role='alert' style={styles.notice}>
      <View style={styles.message}>
        <Icon name='warning' color='danger' />
        <Text style={styles.words}>{text}</Text>
      </View>
      <Button title={action} look='secondary' onPress={onAction} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.md,
    backgroundColor: palette.dangerWash
  },
  message: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 }
}));
