import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { briefPaperText } from '../../lib/paperWording';
import { testName } from '../../lib/testWording';
import { dotted } from '../../lib/wording';
import { chooseSetup } from '../../store/drafts';
import { corner, space, typeScale } from '../../theme/tokens';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PaperSheet } from './PaperSheet';

/** The Calculator's title, and under it the paper, which opens the "This paper" sheet. */
export function PaperTitle(): ReactNode {
  const store = useDraftStore();
  const { exam, isEdit, stored } = store.getState();
  const setup = useDraft((draft) => draft.setup);
  const [isOpen, setIsOpen] = useState(false);
  const [title] = useState(isEdit && stored ? dotted('Edit', testName(stored.test)) : exam.name);
  const paper = briefPaperText(exam, setup);
  return (
    <View>
      <Heading of='bar' style={styles.title}>
        {title}
      </Heading>
      <Tappable
        testID='paper'
        aria-label={`This paper: ${paper}`}
        style={styles.paper}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text variant='small' tone='accentInk' style={styles.words}>
          {paper}
        </Text>
        {/* In a view, which long words cannot squeeze. */}
        <View>
          <Icon name='down' color='accentInk' />
        </View>
      </Tappable>
      {isOpen && (
        <PaperSheet
          exam={exam}
          setup={setup}
          onClose={() => setIsOpen(false)}
          onChoose={(chosen) => chooseSetup(store, chosen)}
        />
      )}
    </View>
  );
}

const UNDER_TITLE = typeScale.md.lineHeight + space.xs / 2;

const styles = StyleSheet.create({
  title: { marginTop: space.xs, zIndex: 1, pointerEvents: 'none' },
  // Reaches up behind the title's last line, to be a full touch target in a bar of two lines.
  paper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginTop: -UNDER_TITLE,
    paddingTop: UNDER_TITLE - space.xs / 2,
    paddingBottom: space.xs,
    borderRadius: corner.sm
  },
  words: { flexShrink: 1 }
});
