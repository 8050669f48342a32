import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Section } from '../../data/types';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { taskOf } from '../../lib/format';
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
  // Typing would keep putting off the rest, and Next would find no field to go to.
  const [isEntered, setIsEntered] = useState(false);
  const isWhole = !useIsFirstFrame() || isEntered;
  return (
    <View onFocus={isWhole ? undefined : () => setIsEntered(true)}>
      {(isWhole ? sections : sections.slice(0, 1)).map((section) => (
        <SectionRow key={taskOf(section)} section={section} {...rest} />
      ))}
      {isWhole && children}
    </View>
  );
}
