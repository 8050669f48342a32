import type { ReactNode } from 'react';
import { Text } from './Text';

const LOOKS = {
  screen: { variant: 'title', 'aria-level': 1 },
  bar: { variant: 'strong', 'aria-level': 1 },
  block: { variant: 'strong', 'aria-level': 2 },
  group: { variant: 'eyebrow', tone: 'inkMuted', 'aria-level': 2 }
} as const;

type Props = { of: keyof typeof LOOKS; children: string };

export function Heading({ of, children }: Props): ReactNode {
  return (
    <Text role='heading' {...LOOKS[of]}>
      {children}
    </Text>
  );
}
