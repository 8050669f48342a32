import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  text: string;
  action: string;
  /** For something to consider, where nothing has gone wrong. */
  isCalm?: boolean;
  onAction: () => void;
};

export function Notice({ text, action, isCalm, onAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={isCalm ? undefined : 'alert'} style={[styles.notice, isCalm && styles.calm]}>
      <View style={styles.message}>
        {!isCalm && <Icon name='warning' color='danger' />}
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
  calm: { backgroundColor: palette.accentWash },
  message: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 }
}));
