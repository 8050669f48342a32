import type { ReactNode } from 'react';
import { Announced } from './Announced';
import { Text } from './Text';

type Props = { error: string | undefined; id?: string };

/** Stands beside the entry that is wrong, and takes no room while nothing is. */
export function ErrorNote({ error = '', id }: Props): ReactNode {
  return (
    <Announced words={error}>
      {error ? (
        <Text id={id} variant='small' tone='danger'>
          {error}
        </Text>
      ) : null}
    </Announced>
  );
}
