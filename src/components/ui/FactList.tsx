import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Pill } from './Pill';
import { RuledBox } from './RuledBox';
import { Text } from './Text';

type Fact = { name: string; value: string; detail?: string; badge?: string; testID?: string };

type Props = { facts: readonly Fact[] };

export function FactList({ facts }: Props): ReactNode {
  return (
    <RuledBox>
      {facts.map(({ name, value, detail, badge, testID }) => (
        <View key={name} testID={testID} accessible style={styles.fact}>
          <Text variant='smallStrong' style={styles.name}>
            {`${name} `}
          </Text>
          {badge ? <Pill small>{badge}</Pill> : null}
          <Text variant='small' tone='inkMuted' tabular style={styles.value}>
            {value}
          </Text>
          {detail ? (
            <Text variant='small' tone='inkMuted' style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </RuledBox>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    padding: space.md
  },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  detail: { width: '100%' }
});
