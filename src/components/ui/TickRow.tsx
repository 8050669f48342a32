import type { KeyboardEvent, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title: string;
  isTicked: boolean;
  testID: string;
  onChange: (isTicked: boolean) => void;
};

export function TickRow({ title, isTicked, testID, onChange }: Props): ReactNode {
  const styles = useStyles();
  // In a browser a Pressable takes Space only as a button. React Native's types have no keys.
  const spaceBar = {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onChange(!isTicked);
    }
  };
  return (
    <Tappable
      {...spaceBar}
      testID={testID}
      role='checkbox'
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={styles.row}
    >
      <Text style={styles.words}>{title}</Text>
      <View style={[styles.box, isTicked && styles.ticked]}>
        {isTicked && <Icon name='tick' color='onAccent' />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm
  },
  words: { flex: 1 },
  box: {
    width: size.thumb,
    height: size.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: size.thumb / 4
  },
  ticked: { borderColor: palette.accent, backgroundColor: palette.accent }
}));
