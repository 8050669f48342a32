import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title: string;
  testID?: string;
  onOpen?: (whole: RefObject<View | null>) => void;
  children: ReactNode;
};

export function Disclosure({ title, testID, onOpen, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const whole = useRef<View>(null);
  const toggle = (): void => {
    if (!isOpen) onOpen?.(whole);
    setIsOpen(!isOpen);
  };
  return (
    <View ref={whole} collapsable={false}>
      <Tappable aria-expanded={isOpen} testID={testID} onPress={toggle} style={styles.toggle}>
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
