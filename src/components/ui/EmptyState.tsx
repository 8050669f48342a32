import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  action: string;
  onAction: () => void;
};

export function EmptyState({ icon, title, detail, action, onAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.tile}>
        <Icon name={icon} color='onAccent' />
      </View>
      <Text variant='title' style={styles.centred}>
        {title}
      </Text>
      {detail ? (
        <Text tone='inkMuted' style={styles.centred}>
          {detail}
        </Text>
      ) : null}
      <Button title={action} onPress={onAction} style={styles.action} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xxl,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    backgroundColor: palette.panel
  },
  tile: {
    width: size.button,
    height: size.button,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.accent
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.md }
}));
