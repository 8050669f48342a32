import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTextScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/theming';
import { corner, fillsLine, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The width of "Macroeconomics". The row wraps before its words get less. */
const LONGEST_WORD = 136;
/** Below this, counting the text size, the icons give their room to the words. */
const ROOMY_WIDTH = 350;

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
  const scale = useTextScale();
  const isRoomy = useWindowDimensions().width / scale >= ROOMY_WIDTH;
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      testID={testID}
      {...(onPress && { onPress })}
      style={[styles.row, !isRoomy && styles.snug]}
    >
      {icon && isRoomy && (
        <View style={styles.tile}>
          <Icon name={icon} color='accentInk' />
        </View>
      )}
      <View style={[styles.words, { flexBasis: LONGEST_WORD * scale }]}>
        <Text variant='strong'>{title}</Text>
        {detail ? (
          <Text variant='small' tone='inkMuted'>
            {detail}
          </Text>
        ) : null}
      </View>
      {pill ? <Pill>{pill}</Pill> : null}
      {onPress && isRoomy && !pill && <Icon name='right' />}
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
  snug: { paddingHorizontal: space.sm },
  words: { ...fillsLine, gap: space.xs / 2 }
}));
