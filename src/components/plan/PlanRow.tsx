import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

type Props = { isFirst: boolean; advice: ReactNode; target: ReactNode; testID?: string };

export function PlanRow({ isFirst, advice, target, testID }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.row}>
      <Text
        variant={isFirst ? 'strong' : 'small'}
        tone={isFirst ? 'ink' : 'inkMuted'}
        style={styles.advice}
      >
        {advice}
      </Text>
      <Text variant='small' tone='inkMuted'>
        {' '}
        {target}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, marginTop: space.xs / 2 },
  advice: { flex: 1 }
});
