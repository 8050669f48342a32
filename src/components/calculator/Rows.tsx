import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Section } from '../../data/types';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { sectionKey } from '../../lib/setup/format';
import { SectionRow } from './SectionRow';
import type { RowFields } from './useRowFields';

type Props = {
  sections: readonly Section[];
  fields: RowFields;
  isNarrow: boolean;
  /** Whatever follows the last row. */
  children: ReactNode;
};

/** The first row comes with the screen, and the rest fill the space under it straight after. */
export function Rows({ sections, children, ...rest }: Props): ReactNode {
  const isFirstFrame = useIsFirstFrame();
  // Typing keeps putting off the rest, so each focus brings the field that Next will need.
  const [drawn, setDrawn] = useState(1);
  const count = isFirstFrame ? drawn : Infinity;
  return (
    <View onFocus={isFirstFrame ? () => setDrawn(drawn + 1) : undefined}>
      {sections.slice(0, count).map((section) => (
        <SectionRow key={sectionKey(section)} section={section} {...rest} />
      ))}
      {count > sections.length && children}
    </View>
  );
}
