import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Text } from './Text';

type Fact = { name: string; value: string };

type Props = { facts: readonly Fact[] };

export function FactList({ facts }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {facts.map(({ name, value }, index) => (
        <View key={name} accessible style={[styles.fact, index > 0 && styles.ruled]}>
          <Text variant='smallStrong' style={styles.words}>
            {name}
          </Text>
          <Text variant='small' tone='inkMuted' tabular style={styles.words}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: {
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.md,
    backgroundColor: palette.panel
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    padding: space.md
  },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  words: { flexShrink: 1 }
}));
