import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { corner } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  name: string;
  disabled?: boolean;
  testID?: string;
  onPress: () => void;
};

export function IconButton({ icon, name, disabled, testID, onPress }: Props): ReactNode {
  return (
    <Tappable
      testID={testID}
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={disabled ? 'track' : 'inkMuted'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: corner.sm }
});
