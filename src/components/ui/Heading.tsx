import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './Text';

const LOOKS = {
  screen: { variant: 'title', 'aria-level': 1 },
  bar: { variant: 'strong', 'aria-level': 1 },
  block: { variant: 'strong', 'aria-level': 2 },
  group: { variant: 'eyebrow', tone: 'inkMuted', 'aria-level': 2 }
} as const;

type Props = { of: keyof typeof LOOKS; children: string; style?: StyleProp<TextStyle> };

export function Heading({ of, children, style }: Props): ReactNode {
  return (
    <Text role='heading' {...LOOKS[of]} style={style}>
      {children}
    </Text>
  );
}
