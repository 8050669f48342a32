import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { onShow } from '../../lib/draft/draft';
import { setupText } from '../../lib/setup/setupWording';
import { testName } from '../../lib/history/historyWording';
import { dotted } from '../../lib/wording';
import { corner } from '../../theme/tokens';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The Calculator's title and its setup, as one button that opens the sheet. */
export function SetupTitle({ onPress }: { onPress: () => void }): ReactNode {
  const { exam, tie } = useDraftStore().getState();
  const setup = useDraft((draft) => setupText(onShow(draft).setup) || 'Test setup');
  const [title] = useState(tie.kind === 'editing' ? dotted('Edit', testName(tie.test)) : exam.name);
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
