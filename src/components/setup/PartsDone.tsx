import type { ReactNode } from 'react';
import type { Section } from '../../data/types';
import { ofKind } from '../../lib/setup/format';
import { KIND_NAMES, WHOLE_EXAM } from '../../lib/setup/setupWording';
import { ErrorNote } from '../ui/ErrorNote';
import { Choices } from '../ui/Choices';
import { Group } from '../ui/Group';
import { RuledBox } from '../ui/RuledBox';
import { TickRow } from '../ui/TickRow';

type Props = {
  parts: readonly Section[];
  leftOut: readonly string[];
  error?: string;
  onChange: (leftOut: readonly string[]) => void;
};

export function PartsDone({ parts, leftOut, error, onChange }: Props): ReactNode {
  const idsOf = (kind: Section['kind']): string[] => ofKind(kind, parts).map(({ id }) => id);
  const presets = [
    { title: WHOLE_EXAM, value: [] },
    { title: `${KIND_NAMES.mc} only`, value: idsOf('fr') },
    { title: `${KIND_NAMES.fr} only`, value: idsOf('mc') }
  ];
  const chosen = presets.find(
    ({ value }) => value.length === leftOut.length && value.every((id) => leftOut.includes(id))
  );
  return (
    <Group title='Parts done'>
      <Choices
        name='Parts done'
        isSmall
        choices={presets}
        chosen={chosen?.value}
        onChoose={onChange}
      />
      <RuledBox>
        {parts.map(({ id, name }) => (
          <TickRow
            key={id}
            testID={`did-${id}`}
            title={name}
            isTicked={!leftOut.includes(id)}
            onChange={(isDone) =>
              onChange(isDone ? leftOut.filter((other) => other !== id) : [...leftOut, id])
            }
          />
        ))}
      </RuledBox>
      <ErrorNote error={error} />
    </Group>
  );
}
