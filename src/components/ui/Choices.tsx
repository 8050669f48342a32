import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theming';
import { corner, space } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Choice<Value> = { value: Value; title: string; name?: string; testID?: string };

type Props<Value> = {
  name: string;
  choices: readonly Choice<Value>[];
  chosen: Value | undefined;
  /** For titles of several words. */
  isSmall?: boolean;
  /** As wide as its choices. On a phone, a child that grows makes it take the whole row. */
  isSnug?: boolean;
  onChoose: (value: Value) => void;
};

export function Choices<Value>({
  name,
  choices,
  chosen,
  isSmall,
  isSnug,
  onChoose
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role='group' aria-label={name} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === chosen;
        return (
          <Tappable
            key={choice.title}
            testID={choice.testID}
            aria-label={choice.name}
            isSelected={isSelected}
            onPress={() => onChoose(choice.value)}
            style={[styles.choice, !isSnug && styles.growing, isSelected && styles.chosen]}
          >
            <Text
              variant={isSmall ? 'smallStrong' : 'strong'}
              tone={isSelected ? 'accentInk' : 'ink'}
              style={styles.words}
            >
              {choice.title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Choices that do not fit side by side stack.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    padding: 1,
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: corner.md,
    backgroundColor: palette.page
  },
  growing: { flexGrow: 1 },
  choice: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: corner.md - 2
  },
  words: { textAlign: 'center' },
  chosen: { borderColor: palette.accentInk, backgroundColor: palette.accentWash }
}));
