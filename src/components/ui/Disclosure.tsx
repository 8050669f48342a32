import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { title: string; children: ReactNode };

export function Disclosure({ title, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant='smallStrong' tone='accentInk' style={styles.words}>
          {title}
        </Text>
        <Icon name={isOpen ? 'up' : 'down'} />
      </Tappable>
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: corner.sm },
  words: { flex: 1 }
});
