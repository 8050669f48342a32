import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { briefSetupText } from '../../lib/setup/setupWording';
import { testName } from '../../lib/history/historyWording';
import { dotted } from '../../lib/wording';
import { corner } from '../../theme/tokens';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The Calculator's title and its setup, as one button that opens the sheet. */
export function SetupTitle({ onPress }: { onPress: () => void }): ReactNode {
  const { exam, isEdit, stored } = useDraftStore().getState();
  const setup = useDraft((draft) => briefSetupText(exam, draft.setup));
  const [title] = useState(isEdit && stored ? dotted('Edit', testName(stored.test)) : exam.name);
  return (
    <Tappable
      testID='paper'
      accessibilityHint='Opens the test setup'
      style={styles.button}
      onPress={onPress}
    >
      <Heading of='bar'>{title}</Heading>
      <View style={styles.setup}>
        <Text variant='small' tone='accentInk' style={styles.words}>
          {setup}
        </Text>
        <Icon name='down' color='accentInk' />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corner.sm },
  setup: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 }
});
