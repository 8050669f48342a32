import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theming';
import { corner, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  /** A line under the whole row. */
  note?: { text: string; testID: string };
  icon?: IconName;
  pill?: string;
  testID?: string;
  onPress?: () => void;
};

export function ListRow({ title, detail, note, icon, pill, testID, onPress }: Props): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame testID={testID} {...(onPress && { onPress })} style={styles.row}>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} color='accentInk' />
        </View>
      )}
      <View style={styles.words}>
        <Text variant='strong'>{title}</Text>
        {detail ? (
          <Text variant='small' tone='inkMuted'>
            {detail}
          </Text>
        ) : null}
      </View>
      {pill ? <Pill>{pill}</Pill> : null}
      {onPress && <Icon name='right' />}
      {note && (
        <Text testID={note.testID} variant='small' tone='accentInk' style={styles.note}>
          {note.text}
        </Text>
      )}
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: space.md,
    rowGap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.md
  },
  tile: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
    backgroundColor: palette.accentWash
  },
  note: { width: '100%', marginTop: space.xs },
  // The basis wraps the row before a zoomed page squeezes its words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * size.touch, gap: space.xs / 2 }
}));
